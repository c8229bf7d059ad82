import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  findOveruseAlert,
  OVERUSE_PERIODS,
  type OveruseByPeriod,
} from '../../domain/overuse/alerts';
import { OVERUSE_GROUPS } from '../../domain/overuse/summary';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';
import { StatGrid } from '../common/StatGrid';
import { OveruseGroupRow } from './OveruseGroupRow';
import { OveruseNotice } from './OveruseNotice';

interface OveruseDetailProps {
  overuse: OveruseByPeriod;
}

/** Opens on the period that the alert is about, if there is one. */
export function OveruseDetail({ overuse }: OveruseDetailProps): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(findOveruseAlert(overuse)?.usages[0]?.period ?? 'month');
  const { datesByGroup, acuteMedicationDates, mohDates } = overuse[period];
  // An empty `multipleClasses` means that the group does not apply, and not 0 days.
  const groups = OVERUSE_GROUPS.filter(
    (group) => group !== 'multipleClasses' || datesByGroup[group].size > 0,
  );

  return (
    <>
      <OveruseNotice overuse={overuse} />
      <SegmentedControl
        label={t('overuse.period')}
        options={OVERUSE_PERIODS.map((value) => ({ value, label: t(`overuse.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <Card>
        <StatGrid
          stats={[
            {
              label: t('overuse.acuteDays', { count: acuteMedicationDates.size }),
              value: String(acuteMedicationDates.size),
            },
            { label: t('overuse.mohDays', { count: mohDates.size }), value: String(mohDates.size) },
          ]}
        />
      </Card>
      <Card title={t('overuse.byGroup')}>
        {groups.map((group) => (
          <OveruseGroupRow key={group} group={group} dayCount={datesByGroup[group].size} />
        ))}
      </Card>
    </>
  );
}
