import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { PressurePoint, PressureTrend } from '../../domain/context/pressureTrend';
import { getInstantDate, toLocalInstant } from '../../domain/instants';
import { useContextFormatter } from '../../hooks/useContextFormatter';
import { useFormatter } from '../../hooks/useFormatter';
import { capitalizeText } from '../../i18n/formatter';
import { ChartCard } from '../charts/ChartCard';
import { HintText } from '../common/HintText';
import { PressureChart } from './PressureChart';
import { WeatherAttribution } from './WeatherAttribution';

const TABLE_INTERVAL_HOURS = 6;

interface PressureTrendCardProps {
  trend: PressureTrend;
  /** True when the latest update failed, so the trend comes from an earlier forecast. */
  isStale: boolean;
}

export function PressureTrendCard({ trend, isStale }: PressureTrendCardProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { formatDate, formatTime } = useFormatter();
  const formatValue = useContextFormatter();

  function formatRow({ hourOffset, timestampMs, pressureHpa }: PressurePoint): string[] {
    const instant = toLocalInstant(clock, timestampMs);
    const dateTime = t('format.dateTime', {
      date: capitalizeText(formatDate(getInstantDate(instant), 'weekday')),
      time: formatTime(instant),
    });
    const label = hourOffset === 0 ? t('context.pressure.now') : dateTime;
    return [label, formatValue('pressureHpa', pressureHpa)];
  }

  return (
    <ChartCard
      title={t('context.pressure.title')}
      summary={t('context.pressure.summary', {
        current: formatValue('pressureHpa', trend.currentHpa),
        past: formatValue('pressureDelta24h', trend.pastDeltaHpa),
        forecast: formatValue('pressureDelta24h', trend.forecastDeltaHpa),
      })}
      table={{
        headers: [t('context.pressure.time'), t('context.pressure.title')],
        rows: trend.points
          .filter(({ hourOffset }) => hourOffset % TABLE_INTERVAL_HOURS === 0)
          .map(formatRow),
      }}
      footer={
        <>
          {isStale && <HintText>{t('context.pressure.stale')}</HintText>}
          <WeatherAttribution />
        </>
      }
    >
      <PressureChart trend={trend} />
    </ChartCard>
  );
}
