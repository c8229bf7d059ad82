import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-svg';
import { HEAD_VIEW_NAMES, HEAD_VIEWS, type HeadZone } from '../../constants/headGeometry';
import type { PainZoneId } from '../../constants/painZones';
import { type ColorName, FONT_FAMILIES } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { LocationCounts } from '../../domain/analysis/attackStatistics';
import {
  findHeatLevel,
  formatHeatBand,
  type HeatLevel,
  listHeatBands,
} from '../../domain/analysis/heatScale';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { ChartLegend } from './ChartLegend';
import { HeadDiagram } from './HeadDiagram';

const COUNT_FONT_SIZE = 16;

/** The accent's opacity, and a text colour with a contrast of 4.5 on it in both themes. */
const LEVEL_STYLES: Record<HeatLevel, { alpha: string; textColor: ColorName }> = {
  1: { alpha: '38', textColor: 'text' },
  2: { alpha: '70', textColor: 'text' },
  3: { alpha: 'B8', textColor: 'textOnAccent' },
  4: { alpha: 'FF', textColor: 'textOnAccent' },
};

interface PainHeatmapProps {
  locationCounts: LocationCounts;
}

/** Both views of the head. A shaded zone also shows its count, so colour is not the only cue. */
export function PainHeatmap({ locationCounts }: PainHeatmapProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bands = listHeatBands(locationCounts);
  const getLevelFill = (level: HeatLevel): string => colors.accent + LEVEL_STYLES[level].alpha;

  function getZoneFill(zoneId: PainZoneId): string | null {
    const level = findHeatLevel(bands, locationCounts[zoneId]);
    return level && getLevelFill(level);
  }

  function renderCount({ id, anchor }: HeadZone): ReactNode {
    const level = findHeatLevel(bands, locationCounts[id]);
    return (
      level && (
        <Text
          key={id}
          x={anchor.x}
          y={anchor.y + COUNT_FONT_SIZE / 3}
          fill={colors[LEVEL_STYLES[level].textColor]}
          fontFamily={FONT_FAMILIES.semiBold}
          fontSize={COUNT_FONT_SIZE}
          textAnchor="middle"
        >
          {locationCounts[id]}
        </Text>
      )
    );
  }

  return (
    <Column gap="md">
      <Row>
        {HEAD_VIEW_NAMES.map((viewName) => (
          <Column key={viewName} isFlexible gap="xs">
            <HeadDiagram viewName={viewName} getZoneFill={getZoneFill}>
              {HEAD_VIEWS[viewName].zones.map(renderCount)}
            </HeadDiagram>
            <AppText variant="caption" color="mutedText" align="center">
              {t(`catalog.headViews.${viewName}`)}
            </AppText>
          </Column>
        ))}
      </Row>
      <ChartLegend
        title={t('analyses.kpis.attacks')}
        items={bands.map((band) => ({
          label: formatHeatBand(band),
          fill: getLevelFill(band.level),
        }))}
      />
    </Column>
  );
}
