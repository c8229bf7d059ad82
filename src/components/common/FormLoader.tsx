import type { ReactNode } from 'react';
import type { QueryResult } from '../../hooks/useJournalQuery';
import { DetailScreen } from './DetailScreen';
import { QueryView } from './QueryView';

interface FormLoaderProps<Data> {
  title: string;
  query: QueryResult<Data>;
  /** Returns the form, which renders its own `DetailScreen` with its footer and its guard. */
  children(data: Data): ReactNode;
}

/** Mounts a form only once the data for its initial draft is loaded. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <DetailScreen title={title}>
      <QueryView query={query} />
    </DetailScreen>
  );
}
