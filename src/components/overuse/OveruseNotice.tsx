import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findOveruseAlert, type OveruseByPeriod } from '../../domain/overuse/alerts';
import { OVERUSE_THRESHOLD_DAYS } from '../../domain/overuse/summary';
import { Notice } from '../common/Notice';
import { OVERUSE_TONES } from './overuseTones';

interface OveruseNoticeProps {
  overuse: OveruseByPeriod;
}

export function OveruseNotice({ overuse }: OveruseNoticeProps): ReactNode {
  const { t } = useTranslation();
  const alert = findOveruseAlert(overuse);
  if (alert === null) {
    return null;
  }
  const usageLines = alert.usages.map(({ group, period, dayCount }) =>
    t(`overuse.usage.${period}`, {
      group: t(`overuse.groups.${group}`),
      dayCount,
      threshold: OVERUSE_THRESHOLD_DAYS[group],
    }),
  );
  return (
    <Notice
      tone={OVERUSE_TONES[alert.level]}
      title={t(`overuse.${alert.level}.title`)}
      message={[...usageLines, t(`overuse.${alert.level}.advice`)].join('\n')}
    />
  );
}
