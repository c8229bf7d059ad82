import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Path } from 'react-native-svg';
import {
  HEAD_HEIGHT,
  HEAD_VIEW_NAMES,
  HEAD_VIEWS,
  HEAD_WIDTH,
  type HeadViewName,
  type HeadZone,
} from '../../constants/headGeometry';
import { PAIN_ZONE_IDS, type PainZoneId } from '../../constants/painZones';
import { useTheme } from '../../contexts/ThemeContext';
import { toggleItem } from '../../domain/collections';
import { HeadDiagram } from '../charts/HeadDiagram';
import { Chip } from '../common/Chip';
import { HintText } from '../common/HintText';
import { Row } from '../common/Row';
import { SegmentedControl } from '../common/SegmentedControl';
import { Touchable } from '../common/Touchable';

interface BodyMapProps {
  value: PainZoneId[];
  onChange(value: PainZoneId[]): void;
}

function getTouchTargetStyle({ x, y, width, height }: HeadZone['bounds']): ViewStyle {
  return {
    position: 'absolute',
    left: `${(100 * x) / HEAD_WIDTH}%`,
    top: `${(100 * y) / HEAD_HEIGHT}%`,
    width: `${(100 * width) / HEAD_WIDTH}%`,
    height: `${(100 * height) / HEAD_HEIGHT}%`,
  };
}

/** Selects pain zones on the front or back of the head, or from a list of all of them. */
export function BodyMap({ value, onChange }: BodyMapProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [mode, setMode] = useState<HeadViewName | 'list'>('front');
  const getZoneLabel = (zoneId: PainZoneId): string => t(`catalog.painZones.${zoneId}`);

  return (
    <>
      <SegmentedControl<HeadViewName | 'list'>
        label={t('attack.locations.view')}
        options={[
          ...HEAD_VIEW_NAMES.map((name) => ({
            value: name,
            label: t(`catalog.headViews.${name}`),
          })),
          { value: 'list', label: t('attack.locations.list') },
        ]}
        value={mode}
        onChange={setMode}
      />
      {mode === 'list' ? (
        <Row isWrapping>
          {PAIN_ZONE_IDS.map((zoneId) => (
            <Chip
              key={zoneId}
              label={getZoneLabel(zoneId)}
              isSelected={value.includes(zoneId)}
              onPress={() => onChange(toggleItem(value, zoneId))}
            />
          ))}
        </Row>
      ) : (
        <>
          <View style={styles.map}>
            <HeadDiagram
              viewName={mode}
              getZoneFill={(zoneId) => (value.includes(zoneId) ? colors.accent : null)}
            >
              {HEAD_VIEWS[mode].zones
                .filter(({ id }) => value.includes(id))
                .map(({ id, anchor }) => (
                  <Path
                    key={id}
                    d={`M${anchor.x - 5},${anchor.y} l3.5,4 l7,-8`}
                    fill="none"
                    stroke={colors.textOnAccent}
                    strokeWidth={2}
                    strokeLinecap="round"
                  />
                ))}
            </HeadDiagram>
            {HEAD_VIEWS[mode].zones.map(({ id, bounds }) => (
              <Touchable
                key={id}
                role="checkbox"
                aria-label={getZoneLabel(id)}
                aria-checked={value.includes(id)}
                onPress={() => onChange(toggleItem(value, id))}
                style={getTouchTargetStyle(bounds)}
              />
            ))}
          </View>
          <HintText>{value.map(getZoneLabel).join(' · ') || t('attack.locations.hint')}</HintText>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { width: '100%', maxWidth: 290, alignSelf: 'center' },
});
