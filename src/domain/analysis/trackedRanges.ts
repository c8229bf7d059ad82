import type { DateRange } from '../../types/primitives';
import { countRangeDays, getEarlierDate, getLaterDate, getTrailingRange } from '../dates';
import { mergeDateRanges, subtractDateRange, type Tracking } from '../trackedDays';

/** Returns the last `maxDayCount` tracked days of `ranges`, as disjoint ranges in order. */
export function selectLastTrackedDays(
  ranges: DateRange[],
  maxDayCount: number,
  { journalStartDate, untrackedRanges, today }: Tracking,
): DateRange[] {
  const journalRanges = mergeDateRanges(ranges)
    .map(({ startDate, endDate }) => ({
      startDate: getLaterDate(startDate, journalStartDate),
      endDate: getEarlierDate(endDate, today),
    }))
    .filter(({ startDate, endDate }) => startDate <= endDate);
  const trackedRanges = untrackedRanges.reduce(subtractDateRange, journalRanges);

  const selectedRanges: DateRange[] = [];
  let remainingDayCount = maxDayCount;
  for (const range of trackedRanges.reverse()) {
    const dayCount = Math.min(countRangeDays(range), remainingDayCount);
    if (dayCount > 0) {
      selectedRanges.unshift(getTrailingRange(range.endDate, dayCount));
    }
    remainingDayCount -= dayCount;
  }
  return selectedRanges;
}
