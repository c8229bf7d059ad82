import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  computeDueDate,
  findLatestInjection,
  getDefaultIntervalDays,
} from '../../domain/treatments/injections';
import { isIntervalValid, validateInjectionDraft } from '../../domain/treatments/validation';
import { useFormatter } from '../../hooks/useFormatter';
import { useTreatmentForm } from '../../hooks/useTreatmentForm';
import {
  deleteInjection,
  type InjectionFormData,
  saveInjection,
} from '../../services/treatments/injectionForm';
import type { Medication } from '../../types/medication';
import { Card } from '../common/Card';
import { ChipSelect } from '../common/ChipSelect';
import { HintText } from '../common/HintText';
import { InstantField } from '../common/InstantField';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextField } from '../common/TextField';
import { ValueRow } from '../common/ValueRow';
import { DeleteRecordButton } from '../treatments/DeleteRecordButton';
import { MedicationField } from '../treatments/MedicationField';
import { TreatmentFormLayout } from '../treatments/TreatmentFormLayout';
import type { TreatmentFormProps } from '../treatments/TreatmentFormLoader';

const INTERVAL_OPTIONS = ['28', '30', '84', '91'].map((value) => ({ value, label: value }));
const SITE_KEYS = [
  'leftThigh',
  'rightThigh',
  'leftArm',
  'rightArm',
  'abdomen',
  'headAndNeck',
  'infusion',
] as const;

export function InjectionForm({ title, data }: TreatmentFormProps<InjectionFormData>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const form = useTreatmentForm({
    initialDraft: data.initialDraft,
    validateDraft: validateInjectionDraft,
    saveDraft: saveInjection,
  });
  const { draft, updateDraft, getFieldError } = form;
  const { givenAt, intervalText } = draft;
  const previousSite = findLatestInjection(data.latestInjections, draft.medication?.id)?.site ?? '';
  const siteLabels = SITE_KEYS.map((siteKey) => t(`injections.sites.${siteKey}`));

  function getDefaultIntervalText(medication: Medication | null): string {
    return String(getDefaultIntervalDays(data.latestInjections, medication?.id));
  }

  function selectMedication(medication: Medication): void {
    const isIntervalChosen = intervalText !== getDefaultIntervalText(draft.medication);
    updateDraft({
      medication,
      intervalText: isIntervalChosen ? intervalText : getDefaultIntervalText(medication),
    });
  }

  return (
    <TreatmentFormLayout title={title} form={form}>
      <Card>
        <MedicationField
          isPreventive
          value={draft.medication}
          medications={data.medications}
          error={getFieldError('medication')}
          onChange={selectMedication}
        />
        <InstantField
          label={t('injections.givenAt')}
          value={givenAt}
          error={getFieldError('givenAt')}
          onChange={(value) => updateDraft({ givenAt: value })}
        />
      </Card>
      <Card>
        <TextField
          label={t('injections.intervalDays')}
          value={intervalText}
          error={getFieldError('intervalText')}
          inputMode="numeric"
          onChangeText={(value) => updateDraft({ intervalText: value })}
        />
        <SegmentedControl
          label={t('injections.commonIntervals')}
          options={INTERVAL_OPTIONS}
          value={intervalText}
          onChange={(value) => updateDraft({ intervalText: value })}
        />
        <HintText>{t('injections.intervalHint')}</HintText>
        {isIntervalValid(intervalText) && (
          <ValueRow
            label={t('injections.next')}
            value={formatDate(computeDueDate({ givenAt, intervalDays: Number(intervalText) }))}
          />
        )}
      </Card>
      <Card>
        <TextField
          label={t('injections.site')}
          value={draft.site}
          onChangeText={(site) => updateDraft({ site })}
        />
        <ChipSelect
          label={t('injections.commonSites')}
          options={siteLabels.map((label) => ({ value: label, label }))}
          value={draft.site}
          onChange={(site) => updateDraft({ site: site ?? '' })}
        />
        {data.isNew && previousSite !== '' && (
          <ValueRow label={t('injections.previousSite')} value={previousSite} />
        )}
      </Card>
      {!data.isNew && (
        <DeleteRecordButton
          label={t('injections.delete')}
          message={t('injections.deleteMessage')}
          recordId={draft.id}
          deleteRecord={deleteInjection}
        />
      )}
    </TreatmentFormLayout>
  );
}
