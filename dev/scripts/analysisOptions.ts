import { DEFAULT_PERIOD_DAY_COUNT } from '../../src/domain/analysis/ranges';
import { getNow } from '../../src/domain/instants';
import { type Instant, instantSchema } from '../../src/types/primitives';
import { createFakeClock } from '../fakeClock';

const MAX_PERIOD_DAY_COUNT = 3660;

/** The `parseArgs` options that `analyze` and `report` share. */
export const ANALYSIS_OPTIONS = {
  days: { type: 'string', default: String(DEFAULT_PERIOD_DAY_COUNT) },
  now: { type: 'string' },
} as const;

export function parseDaysOption(days: string): number {
  const dayCount = Number(days);
  if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > MAX_PERIOD_DAY_COUNT) {
    throw new RangeError(`--days must be an integer in [1, ${MAX_PERIOD_DAY_COUNT}], got ${days}`);
  }
  return dayCount;
}

/** Returns `now`, or else the current time, in the time zone of the `TZ` variable. */
export function parseNowOption(now: string | undefined): Instant {
  if (now !== undefined && !instantSchema.safeParse(now).success) {
    throw new RangeError(`--now must be an instant like 2026-06-30T15:00:00+02:00, got ${now}`);
  }
  return getNow(createFakeClock({ now }));
}
