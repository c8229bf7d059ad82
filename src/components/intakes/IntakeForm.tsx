import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { validateIntakeDraft } from '../../domain/treatments/validation';
import { useTreatmentForm } from '../../hooks/useTreatmentForm';
import { deleteIntake } from '../../services/attacks/attackCard';
import { type IntakeFormData, saveIntake } from '../../services/medications/intakes';
import type { Medication } from '../../types/medication';
import { Card } from '../common/Card';
import { HintText } from '../common/HintText';
import { InstantField } from '../common/InstantField';
import { TextField } from '../common/TextField';
import { DeleteRecordButton } from '../treatments/DeleteRecordButton';
import { MedicationField } from '../treatments/MedicationField';
import { TreatmentFormLayout } from '../treatments/TreatmentFormLayout';
import type { TreatmentFormProps } from '../treatments/TreatmentFormLoader';

export function IntakeForm({ title, data }: TreatmentFormProps<IntakeFormData>): ReactNode {
  const { t } = useTranslation();
  const form = useTreatmentForm({
    initialDraft: data.initialDraft,
    validateDraft: validateIntakeDraft,
    saveDraft: saveIntake,
  });
  const { draft, updateDraft, getFieldError } = form;

  function getLatestDose(medication: Medication | null): string {
    return (
      data.latestIntakes.find(({ medicationId }) => medicationId === medication?.id)?.dose ?? ''
    );
  }

  function selectMedication(medication: Medication): void {
    const isDoseTyped = draft.dose !== getLatestDose(draft.medication);
    updateDraft({ medication, dose: isDoseTyped ? draft.dose : getLatestDose(medication) });
  }

  return (
    <TreatmentFormLayout title={title} form={form}>
      <Card>
        <MedicationField
          value={draft.medication}
          medications={data.medications}
          error={getFieldError('medication')}
          onChange={selectMedication}
        />
        <InstantField
          label={t('attack.intakes.takenAt')}
          value={draft.takenAt}
          error={getFieldError('takenAt')}
          onChange={(takenAt) => updateDraft({ takenAt })}
        />
        <TextField
          label={t('attack.intakes.dose')}
          value={draft.dose}
          onChangeText={(dose) => updateDraft({ dose })}
        />
      </Card>
      {data.isNew ? (
        <HintText>{t('medications.intakes.hint')}</HintText>
      ) : (
        <DeleteRecordButton
          label={t('medications.intakes.delete')}
          message={t('medications.intakes.deleteMessage')}
          recordId={draft.id}
          deleteRecord={deleteIntake}
        />
      )}
    </TreatmentFormLayout>
  );
}
