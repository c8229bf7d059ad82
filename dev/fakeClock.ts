import { createOffsetLookup, getEngineOffsetMin } from '../src/domain/timeZones';
import type { Clock } from '../src/types/device';
import type { Instant } from '../src/types/primitives';

export interface FakeClock extends Clock {
  setNow(instant: Instant): void;
  advanceTime(durationMs: number): void;
  setTimeZone(timeZone: string): void;
}

interface FakeClockOptions {
  /** Stops the clock at this instant. Without it, the clock follows the system time. */
  now?: Instant;
  /** An IANA name. Defaults to the system's time zone. */
  timeZone?: string;
}

export function createFakeClock({ now, timeZone }: FakeClockOptions = {}): FakeClock {
  const getBaseTimestampMs = now === undefined ? Date.now : (): number => Date.parse(now);
  let getOffsetMin = timeZone === undefined ? getEngineOffsetMin : createOffsetLookup(timeZone);
  let shiftMs = 0;

  return {
    getTimestampMs: () => getBaseTimestampMs() + shiftMs,
    getUtcOffsetMin: (timestampMs) => getOffsetMin(timestampMs),
    setNow(instant) {
      shiftMs = Date.parse(instant) - getBaseTimestampMs();
    },
    advanceTime(durationMs) {
      shiftMs += durationMs;
    },
    setTimeZone(newTimeZone) {
      getOffsetMin = createOffsetLookup(newTimeZone);
    },
  };
}
