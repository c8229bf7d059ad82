import type { Journal } from '../../types/journal';
import type { CalendarDate, DateRange } from '../../types/primitives';
import { addDays, getLaterDate } from '../dates';
import { getInstantDate } from '../instants';

/** Returns the whole days between the latest record of `journal` and `today`, or null for none. */
export function findRestoreGap(journal: Journal, today: CalendarDate): DateRange | null {
  const latestDate = [
    ...journal.attacks.map(({ startAt, endAt }) => getInstantDate(endAt ?? startAt)),
    ...journal.medicationIntakes.map(({ takenAt }) => getInstantDate(takenAt)),
    ...journal.dailyContexts.map(({ date }) => date),
    ...journal.habitEntries.map(({ date }) => date),
    ...journal.preventiveDoses.map(({ date }) => date),
  ].reduce(getLaterDate, journal.settings.journalStartDate);
  const gap = { startDate: addDays(latestDate, 1), endDate: addDays(today, -1) };
  return gap.startDate <= gap.endDate ? gap : null;
}
