import type { Instant } from '../../types/primitives';
import { getElapsedMs } from '../instants';
import type { AttackTimes } from './coverage';

export interface AttackTimeErrors {
  startAt?: 'startInFuture';
  endAt?: 'endBeforeStart' | 'endInFuture';
}

export function isInFuture(instant: Instant, now: Instant): boolean {
  return getElapsedMs(now, instant) > 0;
}

/** Returns null if the times are valid. */
export function validateAttackTimes(
  { startAt, endAt }: Omit<AttackTimes, 'status'>,
  now: Instant,
): AttackTimeErrors | null {
  if (isInFuture(startAt, now)) {
    return { startAt: 'startInFuture' };
  }
  if (endAt !== null && getElapsedMs(startAt, endAt) < 0) {
    return { endAt: 'endBeforeStart' };
  }
  if (endAt !== null && isInFuture(endAt, now)) {
    return { endAt: 'endInFuture' };
  }
  return null;
}

export function assertValidAttackTimes(times: Omit<AttackTimes, 'status'>, now: Instant): void {
  if (validateAttackTimes(times, now) !== null) {
    throw new RangeError(
      `expected startAt <= endAt <= ${now}, got startAt ${times.startAt} and endAt ${times.endAt}`,
    );
  }
}
