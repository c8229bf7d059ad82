import type { Attack } from '../../types/attack';
import type { CalendarDate, DateRange, Instant } from '../../types/primitives';
import { collectAttackDates } from '../attacks/coverage';
import { isDateInRange } from '../dates';
import { getInstantDate } from '../instants';
import { isMigraine, type TimelineDay } from './timeline';

/** Records on untracked days count, but only tracked days can be attack-free. */
export interface Frequency {
  trackedDayCount: number;
  /** Migraines that start in the range. */
  attackCount: number;
  attackDayCount: number;
  /** Days with a migraine or another headache. */
  headacheDayCount: number;
  attackFreeDayCount: number;
  /** Days with a headache of either type that stopped the user's activity. */
  stoppedDayCount: number;
}

export function selectAttacksStartingIn(attacks: Attack[], range: DateRange): Attack[] {
  return attacks.filter(({ startAt }) => isDateInRange(getInstantDate(startAt), range));
}

export function countDatesInRange(dates: Iterable<CalendarDate>, range: DateRange): number {
  return [...dates].filter((date) => isDateInRange(date, range)).length;
}

/** Returns a function that counts the attacks and days of any range within `timeline`. */
export function createFrequencyCounter(
  timeline: TimelineDay[],
  attacks: Attack[],
  now: Instant,
): (range: DateRange) => Frequency {
  const migraines = attacks.filter(isMigraine);
  const otherHeadaches = attacks.filter((attack) => !isMigraine(attack));
  const stoppingAttacks = attacks.filter(({ functionalImpact }) => functionalImpact === 'stopped');
  const otherHeadacheDates = collectAttackDates(otherHeadaches, now);
  const stoppedDates = collectAttackDates(stoppingAttacks, now);

  return (range) => {
    const days = timeline.filter(({ date }) => isDateInRange(date, range));
    const countDays = (isCounted: (day: TimelineDay) => boolean): number =>
      days.filter(isCounted).length;
    return {
      trackedDayCount: countDays((day) => day.isTracked),
      attackCount: selectAttacksStartingIn(migraines, range).length,
      attackDayCount: countDays((day) => day.isAttackDay),
      headacheDayCount: countDays((day) => day.isAttackDay || otherHeadacheDates.has(day.date)),
      attackFreeDayCount: countDays((day) => day.isTracked && !day.isAttackDay),
      stoppedDayCount: countDays((day) => stoppedDates.has(day.date)),
    };
  };
}
