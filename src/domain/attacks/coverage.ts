import type { Attack } from '../../types/attack';
import type { CalendarDate, DateRange, Instant } from '../../types/primitives';
import { getLaterDate, listDates } from '../dates';
import {
  addElapsedMs,
  getElapsedMs,
  getInstantDate,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from '../instants';

export type AttackTimes = Pick<Attack, 'startAt' | 'endAt' | 'status'>;

/** Caps an open attack, so that a forgotten close does not fill every later day. */
const MAX_OPEN_DURATION_MS = 72 * MS_PER_HOUR;

/** Returns whether `attack` is still open 72 h or more after its start. */
export function isAttackUnclosed(attack: AttackTimes, now: Instant): boolean {
  return attack.status === 'open' && getElapsedMs(attack.startAt, now) >= MAX_OPEN_DURATION_MS;
}

/** Returns the elapsed minutes, or null if the attack is open or its end is unknown. */
export function getAttackDurationMin(attack: AttackTimes): number | null {
  return attack.endAt === null ? null : getElapsedMs(attack.startAt, attack.endAt) / MS_PER_MINUTE;
}

/** The end bound is exclusive: an attack that ends at midnight does not cover the new day. */
function getLastCoveredInstant(attack: AttackTimes, now: Instant): Instant {
  if (attack.status === 'closed') {
    return attack.endAt === null ? attack.startAt : addElapsedMs(attack.endAt, -1);
  }
  return isAttackUnclosed(attack, now)
    ? addElapsedMs(attack.startAt, MAX_OPEN_DURATION_MS - 1)
    : now;
}

/** Returns the dates that `[startAt, endAt)` overlaps. They always include the start date. */
export function getAttackDateRange(attack: AttackTimes, now: Instant): DateRange {
  const startDate = getInstantDate(attack.startAt);
  const lastDate = getInstantDate(getLastCoveredInstant(attack, now));
  return { startDate, endDate: getLaterDate(startDate, lastDate) };
}

/** Returns every date that one of `attacks` covers. */
export function collectAttackDates(attacks: AttackTimes[], now: Instant): Set<CalendarDate> {
  return new Set(attacks.flatMap((attack) => listDates(getAttackDateRange(attack, now))));
}
