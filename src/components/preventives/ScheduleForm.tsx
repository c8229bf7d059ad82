import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLaterDate } from '../../domain/dates';
import { resizeReminderTimes } from '../../domain/treatments/schedules';
import { validateScheduleDraft } from '../../domain/treatments/validation';
import { useToday } from '../../hooks/useNow';
import { useTreatmentForm } from '../../hooks/useTreatmentForm';
import {
  deleteSchedule,
  saveSchedule,
  type ScheduleFormData,
} from '../../services/treatments/scheduleForm';
import { Card } from '../common/Card';
import { DateField } from '../common/DateField';
import { Field } from '../common/Field';
import { FieldError } from '../common/FieldError';
import { HintText } from '../common/HintText';
import { SegmentedControl } from '../common/SegmentedControl';
import { SwitchRow } from '../common/SwitchRow';
import { TextField } from '../common/TextField';
import { DeleteRecordButton } from '../treatments/DeleteRecordButton';
import { MedicationField } from '../treatments/MedicationField';
import { TreatmentFormLayout } from '../treatments/TreatmentFormLayout';
import type { TreatmentFormProps } from '../treatments/TreatmentFormLoader';
import { DoseRemindersCard } from './DoseRemindersCard';

const DOSES_PER_DAY_OPTIONS = [1, 2, 3, 4].map((value) => ({ value, label: String(value) }));

export function ScheduleForm({ title, data }: TreatmentFormProps<ScheduleFormData>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const form = useTreatmentForm({
    initialDraft: data.initialDraft,
    validateDraft: (draft) => validateScheduleDraft(draft, data.schedules),
    saveDraft: saveSchedule,
  });
  const { draft, updateDraft, getFieldError } = form;
  // Doses refer to the medication, so only a first schedule chooses it.
  const fixedMedication = data.initialDraft.medication;

  function selectDosesPerDay(dosesPerDay: number): void {
    const hasReminders = draft.reminderTimes.length > 0;
    const reminderTimes = hasReminders ? resizeReminderTimes(draft.reminderTimes, dosesPerDay) : [];
    updateDraft({ dosesPerDay, reminderTimes });
  }

  return (
    <TreatmentFormLayout title={title} form={form}>
      {!data.isNew && <HintText>{t('treatments.schedule.editHint')}</HintText>}
      <Card title={fixedMedication?.name}>
        {fixedMedication ? (
          <FieldError message={getFieldError('medication')} />
        ) : (
          <MedicationField
            isPreventive
            value={draft.medication}
            medications={data.medications}
            error={getFieldError('medication')}
            onChange={(medication) => updateDraft({ medication })}
          />
        )}
        <TextField
          label={t('treatments.schedule.dose')}
          value={draft.dose}
          onChangeText={(dose) => updateDraft({ dose })}
        />
        <Field label={t('treatments.schedule.dosesPerDay')}>
          <SegmentedControl
            label={t('treatments.schedule.dosesPerDay')}
            options={DOSES_PER_DAY_OPTIONS}
            value={draft.dosesPerDay}
            onChange={selectDosesPerDay}
          />
        </Field>
      </Card>
      <Card>
        <DateField
          label={t('treatments.schedule.startDate')}
          value={draft.startDate}
          error={getFieldError('startDate')}
          onChange={(startDate) => updateDraft({ startDate })}
        />
        {draft.previousScheduleId !== null && (
          <HintText>{t('treatments.schedule.successorHint')}</HintText>
        )}
        <SwitchRow
          label={t('treatments.schedule.hasEnd')}
          value={draft.endDate !== null}
          onChange={(hasEnd) =>
            updateDraft({ endDate: hasEnd ? getLaterDate(draft.startDate, today) : null })
          }
        />
        {draft.endDate !== null && (
          <DateField
            label={t('treatments.schedule.endDate')}
            value={draft.endDate}
            error={getFieldError('endDate')}
            onChange={(endDate) => updateDraft({ endDate })}
          />
        )}
      </Card>
      <DoseRemindersCard
        value={draft.reminderTimes}
        dosesPerDay={draft.dosesPerDay}
        onChange={(reminderTimes) => updateDraft({ reminderTimes })}
      />
      {!data.isNew && (
        <DeleteRecordButton
          label={t('treatments.schedule.delete')}
          message={t('treatments.schedule.deleteMessage')}
          recordId={draft.id}
          deleteRecord={deleteSchedule}
        />
      )}
    </TreatmentFormLayout>
  );
}
