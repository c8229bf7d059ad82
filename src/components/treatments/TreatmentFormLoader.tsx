import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryResult } from '../../hooks/useJournalQuery';
import { FormLoader } from '../common/FormLoader';
import { UnavailableScreen } from '../common/UnavailableScreen';

export interface TreatmentFormProps<Data> {
  title: string;
  data: Data;
}

interface TreatmentFormLoaderProps<Data> {
  title: string;
  /** Resolves to null for a deleted record. */
  query: QueryResult<Data | null>;
  form: ComponentType<TreatmentFormProps<Data>>;
}

export function TreatmentFormLoader<Data>({
  title,
  query,
  form: Form,
}: TreatmentFormLoaderProps<Data>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormLoader title={title} query={query}>
      {(data) =>
        data === null ? (
          <UnavailableScreen title={title} message={t('treatments.unavailable')} />
        ) : (
          <Form title={title} data={data} />
        )
      }
    </FormLoader>
  );
}
