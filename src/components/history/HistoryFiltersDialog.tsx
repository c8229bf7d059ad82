import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SYMPTOM_CODES } from '../../constants/symptoms';
import { isPreventiveClass } from '../../domain/medications/catalog';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { loadMedications } from '../../services/medications/loadMedications';
import { HEADACHE_TYPES } from '../../types/attack';
import { type HistoryFilters, INTENSITY_BANDS, NO_HISTORY_FILTERS } from '../../types/history';
import { Button } from '../common/Button';
import { ChipSelect } from '../common/ChipSelect';
import { Dialog } from '../common/Dialog';
import { QueryView } from '../common/QueryView';

const BAND_NAMES = ['mild', 'moderate', 'severe'] as const;
const STATUSES = ['open', 'closed'] as const;

interface HistoryFiltersDialogProps {
  filters: HistoryFilters;
  onChange(filters: HistoryFilters): void;
  onClose(): void;
}

export function HistoryFiltersDialog({
  filters,
  onChange,
  onClose,
}: HistoryFiltersDialogProps): ReactNode {
  const { t } = useTranslation();
  const medicationsQuery = useJournalQuery(loadMedications);
  const medicationOptions = (medicationsQuery.data ?? [])
    .filter((medication) => !isPreventiveClass(medication.class))
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <Dialog
      title={t('history.filters.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.done')} onPress={onClose} />
          <Button
            variant="plain"
            label={t('history.filters.clear')}
            onPress={() => onChange(NO_HISTORY_FILTERS)}
          />
        </>
      }
    >
      <ChipSelect
        label={t('history.filters.intensity')}
        options={BAND_NAMES.map((value) => ({
          value,
          label: t(`history.filters.${value}`, INTENSITY_BANDS[value]),
        }))}
        value={filters.intensityBand}
        onChange={(intensityBand) => onChange({ ...filters, intensityBand })}
      />
      <ChipSelect
        label={t('attack.headacheType')}
        options={HEADACHE_TYPES.map((value) => ({
          value,
          label: t(`catalog.headacheTypes.${value}`),
        }))}
        value={filters.headacheType}
        onChange={(headacheType) => onChange({ ...filters, headacheType })}
      />
      <ChipSelect
        label={t('history.filters.status')}
        options={STATUSES.map((value) => ({ value, label: t(`attack.statuses.${value}`) }))}
        value={filters.status}
        onChange={(status) => onChange({ ...filters, status })}
      />
      <QueryView query={medicationsQuery} isLoadingHidden />
      {medicationOptions.length > 0 && (
        <ChipSelect
          label={t('history.filters.medication')}
          options={medicationOptions}
          value={filters.medicationId}
          onChange={(medicationId) => onChange({ ...filters, medicationId })}
        />
      )}
      <ChipSelect
        label={t('history.filters.symptom')}
        options={SYMPTOM_CODES.map((value) => ({ value, label: t(`catalog.symptoms.${value}`) }))}
        value={filters.symptomCode}
        onChange={(symptomCode) => onChange({ ...filters, symptomCode })}
      />
    </Dialog>
  );
}
