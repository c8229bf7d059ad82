import type { Frequency } from '../analysis/frequency';

/** Returns null for a `count` of 0 over no tracked day, which would claim that nothing happened. */
export function getKnownCount({ trackedDayCount }: Frequency, count: number): number | null {
  return trackedDayCount === 0 && count === 0 ? null : count;
}
