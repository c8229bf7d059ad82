import { create } from 'zustand';
import type { JobName } from '../services/jobs/runJobs';

export type FailureSource = JobName | 'flags' | 'backgroundTask';

/** The latest error of each operation that runs without the user. Home shows them. */
export const useFailureStore = create<Partial<Record<FailureSource, Error | null>>>(() => ({}));

export function recordOutcome(source: FailureSource, error: Error | null): void {
  if (error !== (useFailureStore.getState()[source] ?? null)) {
    useFailureStore.setState({ [source]: error });
  }
}
