import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getOveruseLevel } from '../../domain/overuse/alerts';
import { OVERUSE_THRESHOLD_DAYS, type OveruseGroup } from '../../domain/overuse/summary';
import { Badge } from '../common/Badge';
import { Column } from '../common/Column';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Row';
import { ValueRow } from '../common/ValueRow';
import { OVERUSE_TONES } from './overuseTones';

interface OveruseGroupRowProps {
  group: OveruseGroup;
  dayCount: number;
}

export function OveruseGroupRow({ group, dayCount }: OveruseGroupRowProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`overuse.groups.${group}`);
  const threshold = OVERUSE_THRESHOLD_DAYS[group];
  const level = getOveruseLevel(group, dayCount);

  return (
    <Column gap="xs">
      <ValueRow label={label} value={t('overuse.againstThreshold', { dayCount, threshold })} />
      <ProgressBar
        label={label}
        ratio={dayCount / threshold}
        color={level === 'reached' ? 'dangerText' : 'accent'}
      />
      {level && (
        <Row>
          <Badge tone={OVERUSE_TONES[level]} label={t(`overuse.${level}.badge`)} />
        </Row>
      )}
    </Column>
  );
}
