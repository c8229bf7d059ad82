import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IntakeForm } from '../../src/components/intakes/IntakeForm';
import { TreatmentFormLoader } from '../../src/components/treatments/TreatmentFormLoader';
import { useRouteParams } from '../../src/hooks/useAppNavigation';
import { useJournalQuery } from '../../src/hooks/useJournalQuery';
import { loadIntakeForm } from '../../src/services/medications/intakes';

export function IntakeFormScreen(): ReactNode {
  const { t } = useTranslation();
  const { intakeId } = useRouteParams<'IntakeForm'>();
  const query = useJournalQuery(loadIntakeForm, intakeId);
  const title = t(intakeId === undefined ? 'medications.intakes.new' : 'medications.intakes.edit');
  return <TreatmentFormLoader title={title} query={query} form={IntakeForm} />;
}
