import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IntakeWithMedication } from '../../domain/medications/intakes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { LinkRow } from '../common/LinkRow';
import { joinDetails } from '../treatments/joinDetails';

interface IntakeRowProps {
  intake: IntakeWithMedication;
}

/** An attack's intake is edited with its attack, whose triptan efficacy depends on it. */
export function IntakeRow({ intake }: IntakeRowProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { formatDateTime } = useFormatter();
  const { id, attackId, medication, dose, takenAt } = intake;

  return (
    <LinkRow
      label={joinDetails(medication.name, dose)}
      description={joinDetails(
        formatDateTime(takenAt),
        attackId !== null && t('medications.intakes.withAttack'),
      )}
      onPress={() =>
        attackId === null
          ? navigate('IntakeForm', { intakeId: id })
          : navigate('AttackDetail', { attackId })
      }
    />
  );
}
