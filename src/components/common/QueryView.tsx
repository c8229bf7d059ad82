import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryResult } from '../../hooks/useJournalQuery';
import { Button } from './Button';
import { HintText } from './HintText';
import { Notice } from './Notice';

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  /** Shows nothing during the first load, for a card that may turn out to be absent. */
  isLoadingHidden?: boolean;
  children?(data: Data): ReactNode;
}

/** Renders a query's data, its loading state, or its error with a retry. */
export function QueryView<Data>({
  query,
  isLoadingHidden = false,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error, reload } = query;

  return (
    <>
      {error && (
        <Notice tone="danger" title={t('common.loadFailed')} message={error.message}>
          <Button variant="plain" label={t('common.retry')} onPress={reload} />
        </Notice>
      )}
      {data === undefined && !error && !isLoadingHidden && (
        <HintText>{t('common.loading')}</HintText>
      )}
      {data !== undefined && children?.(data)}
    </>
  );
}
