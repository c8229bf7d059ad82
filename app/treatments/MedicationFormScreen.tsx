import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MedicationForm } from '../../src/components/medications/MedicationForm';
import { TreatmentFormLoader } from '../../src/components/treatments/TreatmentFormLoader';
import { useRouteParams } from '../../src/hooks/useAppNavigation';
import { useJournalQuery } from '../../src/hooks/useJournalQuery';
import { loadMedicationForm } from '../../src/services/medications/medicationForm';

export function MedicationFormScreen(): ReactNode {
  const { t } = useTranslation();
  const { medicationId } = useRouteParams<'MedicationForm'>();
  const query = useJournalQuery(loadMedicationForm, medicationId);
  const title = t(medicationId === undefined ? 'medications.new' : 'medications.edit');
  return <TreatmentFormLoader title={title} query={query} form={MedicationForm} />;
}
