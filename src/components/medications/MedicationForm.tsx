import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../contexts/SettingsContext';
import { isPreventiveClass } from '../../domain/medications/catalog';
import { searchMedications } from '../../domain/medications/search';
import { isCountedForOveruse } from '../../domain/overuse/summary';
import { validateMedicationDraft } from '../../domain/treatments/validation';
import { useTreatmentForm } from '../../hooks/useTreatmentForm';
import { type MedicationFormData, saveMedication } from '../../services/medications/medicationForm';
import type { MedicationClass } from '../../types/medication';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { HintText } from '../common/HintText';
import { Row } from '../common/Row';
import { SwitchRow } from '../common/SwitchRow';
import { TextField } from '../common/TextField';
import { TreatmentFormLayout } from '../treatments/TreatmentFormLayout';
import type { TreatmentFormProps } from '../treatments/TreatmentFormLoader';
import { MedicationClassPicker } from './MedicationClassPicker';

export function MedicationForm({ title, data }: TreatmentFormProps<MedicationFormData>): ReactNode {
  const { t } = useTranslation();
  const { language } = useSettings();
  const form = useTreatmentForm({
    initialDraft: data.initialDraft,
    validateDraft: (draft) => validateMedicationDraft(draft, data.medications),
    saveDraft: saveMedication,
  });
  const { draft, updateDraft, getFieldError } = form;
  const { catalogMatches } = searchMedications(data.medications, draft.name, language);
  const isArchiveLocked = data.hasOngoingTreatment && !data.initialDraft.archived;

  function selectClass(medicationClass: MedicationClass, name: string = draft.name): void {
    updateDraft({ name, class: medicationClass, isPreventive: isPreventiveClass(medicationClass) });
  }

  return (
    <TreatmentFormLayout title={title} form={form}>
      <Card>
        <TextField
          label={t('medicationSearch.name')}
          value={draft.name}
          error={getFieldError('name')}
          autoCorrect={false}
          onChangeText={(name) => updateDraft({ name })}
        />
        {draft.class === null && catalogMatches.length > 0 && (
          <Row isWrapping>
            {catalogMatches.map(({ entry }) => (
              <Chip
                key={entry.id}
                role="button"
                label={entry[language]}
                onPress={() => selectClass(entry.class, entry[language])}
              />
            ))}
          </Row>
        )}
        <MedicationClassPicker
          value={draft.class}
          error={getFieldError('class')}
          onChange={selectClass}
        />
        <HintText>{t('medicationSearch.classHint')}</HintText>
        {draft.class !== null && !isCountedForOveruse(draft.class) && (
          <SwitchRow
            label={t('medications.isPreventive')}
            description={t('medications.isPreventiveHint')}
            value={draft.isPreventive}
            onChange={(isPreventive) => updateDraft({ isPreventive })}
          />
        )}
      </Card>
      {isArchiveLocked && <HintText>{t('medications.archiveLocked')}</HintText>}
      {!data.isNew && !isArchiveLocked && (
        <Card>
          <SwitchRow
            label={t('medications.archived')}
            description={t('medications.archivedHint')}
            value={draft.archived}
            onChange={(archived) => updateDraft({ archived })}
          />
        </Card>
      )}
    </TreatmentFormLayout>
  );
}
