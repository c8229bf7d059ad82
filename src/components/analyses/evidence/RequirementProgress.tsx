import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Requirement } from '../../../domain/evidence/requirements';
import { SampleProgress } from '../SampleProgress';

interface RequirementProgressProps {
  label?: string;
  requirement: Requirement | null;
}

export function RequirementProgress({ label, requirement }: RequirementProgressProps): ReactNode {
  const { t } = useTranslation();
  if (requirement === null) {
    return null;
  }
  const { kind, count, minCount } = requirement;
  return (
    <SampleProgress
      label={label}
      description={t(`evidence.requirements.${kind}`, { count, minCount })}
      ratio={count / minCount}
    />
  );
}
