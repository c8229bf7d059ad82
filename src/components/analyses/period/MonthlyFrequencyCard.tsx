import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../contexts/ThemeContext';
import type { Analysis, MonthSummary } from '../../../domain/analysis/analysisTypes';
import { useFormatter } from '../../../hooks/useFormatter';
import { ChartCard } from '../../charts/ChartCard';
import { ChartLegend } from '../../charts/ChartLegend';
import { CountBarChart } from '../../charts/CountBarChart';
import { Column } from '../../common/Column';
import { Footnote } from '../../common/Footnote';
import { HintText } from '../../common/HintText';
import { joinLabels } from '../../common/joinLabels';

/** A month without a tracked day or a record is unknown, and must not be drawn as 0. */
function hasData({ trackedDayCount, headacheDayCount, overuse }: MonthSummary): boolean {
  return trackedDayCount > 0 || headacheDayCount > 0 || overuse.acuteMedicationDates.size > 0;
}

export function MonthlyFrequencyCard({ months }: Pick<Analysis, 'months'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMonth } = useFormatter();
  const shownMonths = months.filter(hasData);
  if (shownMonths.length === 0) {
    return null;
  }

  const formatLabel = ({ month, isPartial }: MonthSummary): string =>
    formatMonth(month, 'short') + (isPartial ? '*' : '');

  const describeMonth = (summary: MonthSummary): string =>
    joinLabels(
      formatMonth(summary.month),
      summary.isPartial ? t('analyses.months.partial') : undefined,
      t('common.attackCount', { count: summary.attackCount }),
      t('analyses.months.attackDayCount', { count: summary.attackDayCount }),
    );

  const series = [
    {
      label: t('analyses.kpis.attacks'),
      color: 'accent' as const,
      counts: shownMonths.map(({ attackCount }) => attackCount),
    },
    {
      label: t('analyses.kpis.attackDays'),
      color: 'controlBorder' as const,
      counts: shownMonths.map(({ attackDayCount }) => attackDayCount),
    },
  ];

  const table = {
    headers: [
      t('analyses.months.month'),
      t('analyses.kpis.attacks'),
      t('analyses.kpis.attackDays'),
      t('analyses.kpis.attackFreeDays'),
      t('analyses.kpis.mohDays'),
    ],
    rows: shownMonths.map((summary) => [
      formatLabel(summary),
      String(summary.attackCount),
      String(summary.attackDayCount),
      String(summary.attackFreeDayCount),
      String(summary.overuse.mohDates.size),
    ]),
  };

  return (
    <ChartCard
      title={t('analyses.months.title')}
      summary={shownMonths.map(describeMonth).join('. ')}
      table={table}
      footer={
        shownMonths.some(({ isPartial }) => isPartial) && (
          <Footnote>* {t('analyses.months.partial')}</Footnote>
        )
      }
    >
      {shownMonths.some(({ attackDayCount }) => attackDayCount > 0) ? (
        <Column gap="md">
          <CountBarChart labels={shownMonths.map(formatLabel)} series={series} />
          <ChartLegend items={series.map(({ label, color }) => ({ label, fill: colors[color] }))} />
        </Column>
      ) : (
        <HintText>{t('analyses.months.empty')}</HintText>
      )}
    </ChartCard>
  );
}
