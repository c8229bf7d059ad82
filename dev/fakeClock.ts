import { MS_PER_MINUTE } from '../src/domain/instants';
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

/** The sv-SE locale formats as `2026-03-01 08:30:00`, which is nearly ISO 8601. */
function createWallTimeFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
}

export function createFakeClock({ now, timeZone }: FakeClockOptions = {}): FakeClock {
  const getBaseTimestampMs = now === undefined ? Date.now : (): number => Date.parse(now);
  let wallTimeFormat = timeZone === undefined ? null : createWallTimeFormat(timeZone);
  let shiftMs = 0;

  return {
    getTimestampMs: () => getBaseTimestampMs() + shiftMs,
    getUtcOffsetMin(timestampMs) {
      if (wallTimeFormat === null) {
        return -new Date(timestampMs).getTimezoneOffset();
      }
      const wallTimeMs = Date.parse(`${wallTimeFormat.format(timestampMs).replace(' ', 'T')}Z`);
      return Math.round((wallTimeMs - timestampMs) / MS_PER_MINUTE);
    },
    setNow(instant) {
      shiftMs = Date.parse(instant) - getBaseTimestampMs();
    },
    advanceTime(durationMs) {
      shiftMs += durationMs;
    },
    setTimeZone(newTimeZone) {
      wallTimeFormat = createWallTimeFormat(newTimeZone);
    },
  };
}
