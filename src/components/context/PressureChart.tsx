import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import {
  type PressurePoint,
  type PressureTrend,
  TREND_HOUR_COUNT,
} from '../../domain/context/pressureTrend';
import { useContextFormatter } from '../../hooks/useContextFormatter';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { Row } from '../common/Row';

const HEIGHT = 64;
const MARKER_RADIUS = 4;

/** Keeps steady weather flat: the vertical axis spans at least this much. */
const MIN_AXIS_SPAN_HPA = 12;

interface PressureChartProps {
  trend: PressureTrend;
}

/** The past as a solid line and the forecast as a dotted one, above their figures. */
export function PressureChart({ trend }: PressureChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatValue = useContextFormatter();
  const [width, setWidth] = useState(0);
  const pressuresHpa = trend.points.map(({ pressureHpa }) => pressureHpa);
  const minHpa = Math.min(...pressuresHpa);
  const maxHpa = Math.max(...pressuresHpa);
  const heightPerHpa = (HEIGHT - 2 * MARKER_RADIUS) / Math.max(maxHpa - minHpa, MIN_AXIS_SPAN_HPA);

  const getX = (hourOffset: number): number => (width / 2) * (1 + hourOffset / TREND_HOUR_COUNT);
  const getY = (pressureHpa: number): number =>
    HEIGHT / 2 - (pressureHpa - (minHpa + maxHpa) / 2) * heightPerHpa;

  function renderLine(points: PressurePoint[], strokeDasharray?: string): ReactNode {
    return (
      <Polyline
        points={points
          .map(({ hourOffset, pressureHpa }) => `${getX(hourOffset)},${getY(pressureHpa)}`)
          .join(' ')}
        fill="none"
        stroke={colors.accentText}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={strokeDasharray}
      />
    );
  }

  function renderFigure(label: string, value: string, align?: 'center' | 'right'): ReactNode {
    return (
      <Column>
        <AppText variant="small" isStrong align={align}>
          {value}
        </AppText>
        <AppText variant="caption" color="mutedText" align={align}>
          {label}
        </AppText>
      </Column>
    );
  }

  return (
    <Column gap="xs" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={HEIGHT}>
        <Line x1={getX(0)} x2={getX(0)} y1={0} y2={HEIGHT} stroke={colors.divider} />
        {renderLine(trend.points.filter(({ hourOffset }) => hourOffset <= 0))}
        {renderLine(
          trend.points.filter(({ hourOffset }) => hourOffset >= 0),
          '1 5',
        )}
        <Circle
          cx={getX(0)}
          cy={getY(trend.currentHpa)}
          r={MARKER_RADIUS}
          fill={colors.accentText}
        />
      </Svg>
      <Row isWrapping style={styles.figures}>
        {renderFigure(
          t('context.pressure.past'),
          formatValue('pressureDelta24h', trend.pastDeltaHpa),
        )}
        {renderFigure(
          t('context.pressure.now'),
          formatValue('pressureHpa', trend.currentHpa),
          'center',
        )}
        {renderFigure(
          t('context.pressure.forecast'),
          formatValue('pressureDelta24h', trend.forecastDeltaHpa),
          'right',
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-between' },
});
