import { useDependencies } from '../contexts/DependenciesContext';
import { getInstantDate, getNow, getToday } from '../domain/instants';
import { useJournalStore } from '../stores/journalStore';
import type { CalendarDate, Instant } from '../types/primitives';

/** For display; updated every minute. A service that stores a time reads the clock itself. */
export function useNow(): Instant {
  const { clock } = useDependencies();
  return useJournalStore((state) => state.now) ?? getNow(clock);
}

export function useToday(): CalendarDate {
  const { clock } = useDependencies();
  return useJournalStore(({ now }) => now && getInstantDate(now)) ?? getToday(clock);
}
