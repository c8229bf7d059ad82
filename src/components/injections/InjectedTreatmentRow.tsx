import type { ReactNode } from 'react';
import type { InjectedTreatment } from '../../domain/treatments/injections';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useInjectionStatus } from '../../hooks/useInjectionStatus';
import { LinkRow } from '../common/LinkRow';

interface InjectedTreatmentRowProps {
  treatment: InjectedTreatment;
}

export function InjectedTreatmentRow({ treatment }: InjectedTreatmentRowProps): ReactNode {
  const { navigate } = useAppNavigation();
  const { label, tone } = useInjectionStatus(treatment);
  const isOverdue = tone === 'danger';
  return (
    <LinkRow
      icon={isOverdue ? 'alert-circle-outline' : 'calendar-outline'}
      color={isOverdue ? 'dangerText' : undefined}
      label={treatment.medication.name}
      description={label}
      onPress={() => navigate('Injections')}
    />
  );
}
