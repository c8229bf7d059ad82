import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InjectionForm } from '../../src/components/injections/InjectionForm';
import { TreatmentFormLoader } from '../../src/components/treatments/TreatmentFormLoader';
import { useRouteParams } from '../../src/hooks/useAppNavigation';
import { useJournalQuery } from '../../src/hooks/useJournalQuery';
import { loadInjectionForm } from '../../src/services/treatments/injectionForm';

export function InjectionFormScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useRouteParams<'InjectionForm'>();
  const query = useJournalQuery(loadInjectionForm, params);
  const title = t(params.injectionId === undefined ? 'injections.new' : 'injections.edit');
  return <TreatmentFormLoader title={title} query={query} form={InjectionForm} />;
}
