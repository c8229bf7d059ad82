import type { CalendarDate, DateRange } from '../types/primitives';
import type { UntrackedRange } from '../types/settings';
import { addDays, countDaysBetween, getEarlierDate, getLaterDate, isDateInRange } from './dates';

const MIN_LAUNCH_GAP_DAYS = 30;

/** Defines the days on which the absence of a logged attack means that there was none. */
export interface Tracking {
  journalStartDate: CalendarDate;
  untrackedRanges: UntrackedRange[];
  today: CalendarDate;
}

export function isTrackedDay(date: CalendarDate, tracking: Tracking): boolean {
  return (
    date >= tracking.journalStartDate &&
    date <= tracking.today &&
    !tracking.untrackedRanges.some((range) => isDateInRange(date, range))
  );
}

/** Returns `ranges` in order, with overlapping and adjacent ones joined. */
export function mergeDateRanges(ranges: DateRange[]): DateRange[] {
  const sortedRanges = [...ranges].sort((a, b) => a.startDate.localeCompare(b.startDate));
  const mergedRanges: DateRange[] = [];
  for (const range of sortedRanges) {
    const previous = mergedRanges.at(-1);
    if (previous && range.startDate <= addDays(previous.endDate, 1)) {
      previous.endDate = getLaterDate(previous.endDate, range.endDate);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}

/** Returns the parts of `ranges` that lie outside `removedRange`. */
export function subtractDateRange(ranges: DateRange[], removedRange: DateRange): DateRange[] {
  const dayBefore = addDays(removedRange.startDate, -1);
  const dayAfter = addDays(removedRange.endDate, 1);
  return ranges
    .flatMap(({ startDate, endDate }) => [
      { startDate, endDate: getEarlierDate(endDate, dayBefore) },
      { startDate: getLaterDate(startDate, dayAfter), endDate },
    ])
    .filter(({ startDate, endDate }) => startDate <= endDate);
}

/** Returns the journal's days between `lastLaunchDate` and today, if there are 30 or more. */
export function findLaunchGap(
  lastLaunchDate: CalendarDate | null,
  tracking: Tracking,
): DateRange | null {
  if (lastLaunchDate === null) {
    return null;
  }
  const startDate = getLaterDate(addDays(lastLaunchDate, 1), tracking.journalStartDate);
  return countDaysBetween(startDate, tracking.today) >= MIN_LAUNCH_GAP_DAYS
    ? { startDate, endDate: addDays(tracking.today, -1) }
    : null;
}
