import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type InjectedTreatment, isTreatmentOngoing } from '../../domain/treatments/injections';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../common/Button';

interface LogInjectionButtonProps {
  treatments: InjectedTreatment[];
  variant: 'primary' | 'secondary';
}

/** Preselects the medication when exactly one treatment is ongoing. */
export function LogInjectionButton({ treatments, variant }: LogInjectionButtonProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const medicationIds = treatments
    .filter(isTreatmentOngoing)
    .map(({ medication }) => medication.id);
  const medicationId = medicationIds.length === 1 ? medicationIds[0] : undefined;
  return (
    <Button
      variant={variant}
      icon="add"
      label={t('injections.add')}
      onPress={() => navigate('InjectionForm', { medicationId })}
    />
  );
}
