import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  computeMedianCycleLength,
  createCycleLookup,
  type CycleSettings,
} from '../../domain/cycle/cycleValues';
import { useToday } from '../../hooks/useNow';
import type { PeriodStart } from '../../types/context';
import { Card } from '../common/Card';
import { HintText } from '../common/HintText';
import { type Stat, StatGrid } from '../common/StatGrid';

interface CycleTodayCardProps {
  settings: CycleSettings;
  periodStarts: PeriodStart[];
}

/** Absent when today has no cycle day. */
export function CycleTodayCard({ settings, periodStarts }: CycleTodayCardProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { cycleDay, cyclePhase } = createCycleLookup(settings, periodStarts)(today);
  if (cycleDay === null || cyclePhase === null) {
    return null;
  }
  const isMenstrual = settings.cycleMode === 'health';
  const medianLength = isMenstrual ? computeMedianCycleLength(periodStarts) : null;
  const stats: Stat[] = [
    { value: t('cycle.today.day', { cycleDay }), label: t(`catalog.cyclePhases.${cyclePhase}`) },
  ];
  if (medianLength !== null) {
    const value = t('common.dayCount', { count: medianLength });
    stats.push({ value, label: t('cycle.today.usualLength') });
  }

  return (
    <Card title={t('cycle.today.title')}>
      <StatGrid stats={stats} />
      {isMenstrual && <HintText>{t('cycle.today.estimate')}</HintText>}
    </Card>
  );
}
