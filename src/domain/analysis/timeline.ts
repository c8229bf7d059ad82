import type { Attack } from '../../types/attack';
import type { CalendarDate, DateRange } from '../../types/primitives';
import { isDateInRange, listDates } from '../dates';
import { isTrackedDay, type Tracking } from '../trackedDays';

/** One of a run of consecutive days. */
export interface TimelineDay {
  /** The day's index in its timeline, and in every `DailySeries` of that timeline. */
  index: number;
  date: CalendarDate;
  isTracked: boolean;
  isAttackDay: boolean;
}

/** One value per timeline day: null if it is missing, 1 or 0 for Yes or No. */
export type DailySeries = (number | null)[];

/** Days and their values, in the same order. */
export interface Sample {
  days: TimelineDay[];
  values: number[];
}

/** Attack figures, correlations and evidence use migraines only. */
export function isMigraine({ headacheType }: Attack): boolean {
  return headacheType === 'migraine';
}

export function buildTimeline(
  range: DateRange,
  tracking: Tracking,
  attackDates: Set<CalendarDate>,
): TimelineDay[] {
  return listDates(range).map((date, index) => ({
    index,
    date,
    isTracked: isTrackedDay(date, tracking),
    isAttackDay: attackDates.has(date),
  }));
}

export function selectTrackedDays(timeline: TimelineDay[], range: DateRange): TimelineDay[] {
  return timeline.filter(({ date, isTracked }) => isTracked && isDateInRange(date, range));
}

/** Pairs each of `days` with the value `lagDays` before it, and omits the days without one. */
export function collectSample(days: TimelineDay[], series: DailySeries, lagDays: number): Sample {
  const sample: Sample = { days: [], values: [] };
  for (const day of days) {
    const value = series[day.index - lagDays] ?? null;
    if (value !== null) {
      sample.days.push(day);
      sample.values.push(value);
    }
  }
  return sample;
}
