import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import {
  HEAD_HEIGHT,
  HEAD_VIEWS,
  HEAD_WIDTH,
  type HeadViewName,
} from '../../constants/headGeometry';
import type { PainZoneId } from '../../constants/painZones';
import { FONT_FAMILIES } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

interface HeadDiagramProps {
  viewName: HeadViewName;
  /** Returns null for a zone that is not shaded. */
  getZoneFill(zoneId: PainZoneId): string | null;
  /** SVG elements drawn on top, in the geometry's coordinates. */
  children?: ReactNode;
}

/** Hidden from the screen reader: the caller supplies the text alternative. */
export function HeadDiagram({ viewName, getZoneFill, children }: HeadDiagramProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { backgroundPaths, zones, featurePaths, sideLabels } = HEAD_VIEWS[viewName];

  return (
    <View aria-hidden style={styles.diagram}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${HEAD_WIDTH} ${HEAD_HEIGHT}`}>
        <G stroke={colors.controlBorder} strokeLinecap="round" strokeLinejoin="round">
          {backgroundPaths.map((path) => (
            <Path key={path} d={path} fill={colors.surface} />
          ))}
          {zones.map(({ id, path }) => (
            <Path key={id} d={path} fill={getZoneFill(id) ?? colors.raisedSurface} />
          ))}
          {featurePaths.map((path) => (
            <Path key={path} d={path} fill="none" strokeWidth={2} />
          ))}
        </G>
        {sideLabels.map(({ side, x, y }) => (
          <Text
            key={side}
            x={x}
            y={y}
            fill={colors.mutedText}
            fontFamily={FONT_FAMILIES.semiBold}
            fontSize={16}
            textAnchor="middle"
          >
            {t(`catalog.sideLetters.${side}`)}
          </Text>
        ))}
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { width: '100%', aspectRatio: HEAD_WIDTH / HEAD_HEIGHT },
});
