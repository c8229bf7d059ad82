import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Evidence } from '../../../domain/evidence/computeEvidence';
import { findNearestRequirement } from '../../../domain/evidence/requirements';
import { Card } from '../../common/Card';
import { EmptyState } from '../../common/EmptyState';
import { DailyDataLinks } from '../DailyDataLinks';
import { RequirementProgress } from './RequirementProgress';

interface NoFindingCardProps {
  /** No item is `supported` or `possible`. */
  evidence: Evidence[];
}

export function NoFindingCard({ evidence }: NoFindingCardProps): ReactNode {
  const { t } = useTranslation();

  if (evidence.some(({ level }) => level === 'none')) {
    return (
      <Card>
        <EmptyState
          icon="search-outline"
          title={t('evidence.noFinding.title')}
          message={t('evidence.noFinding.message')}
        />
      </Card>
    );
  }
  const requirements = evidence.flatMap(({ unmetRequirement }) => unmetRequirement ?? []);
  return (
    <Card>
      <EmptyState
        icon="hourglass-outline"
        title={t('evidence.untested.title')}
        message={t('evidence.untested.message')}
      >
        <RequirementProgress requirement={findNearestRequirement(requirements)} />
      </EmptyState>
      <DailyDataLinks />
    </Card>
  );
}
