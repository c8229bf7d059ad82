import { create } from 'zustand';
import { getNow } from '../domain/instants';
import type { Clock } from '../types/device';
import type { Instant } from '../types/primitives';

interface JournalState {
  /** Increases whenever loaded data may be out of date. */
  revision: number;
  /** Updated with `revision` and every minute. Null until the app has started. */
  now: Instant | null;
}

export const useJournalStore = create<JournalState>(() => ({ revision: 0, now: null }));

/** Makes every focused `useJournalQuery` load again. */
export function invalidateQueries(clock: Clock): void {
  useJournalStore.setState(({ revision }) => ({ revision: revision + 1, now: getNow(clock) }));
}
