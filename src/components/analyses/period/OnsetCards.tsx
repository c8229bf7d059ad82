import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Analysis } from '../../../domain/analysis/analysisTypes';
import { REFERENCE_WEEK } from '../../../domain/monthGrid';
import { useFormatter } from '../../../hooks/useFormatter';
import { capitalizeText } from '../../../i18n/formatter';
import { CountBarChart } from '../../charts/CountBarChart';
import { Footnote } from '../../common/Footnote';
import { AttackCountCard } from './AttackCountCard';

export function OnsetCards({ onsets }: Pick<Analysis, 'onsets'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTimeOfDay } = useFormatter();

  const dayParts = onsets.byDayPart.map(({ name, startTime, onsetCount }) => {
    const shortLabel = t(`analyses.onsets.dayParts.${name}`);
    const label = t('analyses.onsets.dayPartFrom', {
      name: shortLabel,
      time: formatTimeOfDay(startTime),
    });
    return { label, shortLabel, count: onsetCount };
  });

  const weekdays = REFERENCE_WEEK.map((date, weekdayIndex) => {
    const count = onsets.byWeekday[weekdayIndex] ?? 0;
    const label = capitalizeText(formatDate(date, 'weekday'));
    return { label, shortLabel: formatDate(date, 'weekdayShort'), count };
  });

  const untimedNote = onsets.untimedCount > 0 && (
    <Footnote>{t('analyses.onsets.untimed', { count: onsets.untimedCount })}</Footnote>
  );

  const charts = [
    { name: 'timeOfDay', categories: dayParts, footer: untimedNote },
    { name: 'weekday', categories: weekdays, footer: null },
  ] as const;

  return charts.map(({ name, categories, footer }) => (
    <AttackCountCard
      key={name}
      title={t(`analyses.onsets.${name}.title`)}
      categoryHeader={t(`analyses.onsets.${name}.header`)}
      categories={categories}
      footer={footer}
    >
      <CountBarChart
        labels={categories.map(({ shortLabel }) => shortLabel)}
        series={[{ color: 'accent', counts: categories.map(({ count }) => count) }]}
      />
    </AttackCountCard>
  ));
}
