import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Analysis } from '../../../domain/analysis/analysisTypes';
import { useFormatter } from '../../../hooks/useFormatter';
import { MAX_INTENSITY } from '../../../types/attack';
import { Card } from '../../common/Card';
import { Footnote } from '../../common/Footnote';
import { StatGrid } from '../../common/StatGrid';
import { formatNullable } from '../formatNullable';

export function KpiCard({ period, kpis }: Pick<Analysis, 'period' | 'kpis'>): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatDuration, formatNumber, formatPercent } = useFormatter();
  const { reliefRatio, ratedCount } = kpis.triptanEfficacy;
  const formatIntensity = (intensity: number): string =>
    `${formatNumber(intensity, 1)}/${MAX_INTENSITY}`;

  const stats = [
    { label: t('analyses.kpis.attacks'), value: String(kpis.attackCount) },
    { label: t('analyses.kpis.attackDays'), value: String(kpis.attackDayCount) },
    { label: t('analyses.kpis.headacheDays'), value: String(kpis.headacheDayCount) },
    { label: t('analyses.kpis.attackFreeDays'), value: String(kpis.attackFreeDayCount) },
    {
      label: t('analyses.kpis.medianDuration'),
      value: formatNullable(kpis.medianDurationMin, formatDuration),
    },
    {
      label: t('analyses.kpis.meanIntensity'),
      value: formatNullable(kpis.meanIntensity, formatIntensity),
    },
    { label: t('analyses.kpis.acuteMedicationDays'), value: String(kpis.acuteMedicationDayCount) },
    { label: t('analyses.kpis.mohDays'), value: String(kpis.mohDayCount) },
    {
      label: t('analyses.kpis.triptanEfficacy', { count: ratedCount }),
      value: formatNullable(reliefRatio, formatPercent),
    },
  ];

  return (
    <Card title={formatDateRange(period)}>
      <StatGrid stats={stats} />
      <Footnote>
        {t('analyses.kpis.trackedDays', { count: kpis.trackedDayCount })} {t('overuse.mohHint')}
      </Footnote>
    </Card>
  );
}
