import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PERIOD_DAY_COUNTS } from '../../domain/analysis/ranges';
import { SegmentedControl } from '../common/SegmentedControl';

interface PeriodSelectorProps {
  value: number;
  onChange(dayCount: number): void;
}

export function PeriodSelector({ value, onChange }: PeriodSelectorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl<number>
      label={t('analyses.period')}
      options={PERIOD_DAY_COUNTS.map((count) => ({
        value: count,
        label: t('common.dayCount', { count }),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
