import type { Clock } from '../types/device';
import { MS_PER_MINUTE } from './instants';

/** Returns the offset of the JavaScript engine's own time zone, in minutes east of UTC. */
export function getEngineOffsetMin(timestampMs: number): number {
  return -new Date(timestampMs).getTimezoneOffset();
}

/** Returns the offset function of the IANA zone `timeZone`. */
export function createOffsetLookup(timeZone: string): Clock['getUtcOffsetMin'] {
  const wallTimeFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });

  return (timestampMs) => {
    // formatToParts is unreliable on iOS, so the numbers are read from "6/30/2026, 15:00".
    const numbers = wallTimeFormat.format(timestampMs).split(/\D+/).map(Number);
    const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = numbers;
    // Some engines format midnight as 24:00.
    const wallTimeMs = Date.UTC(year, month - 1, day, hour % 24, minute);
    return wallTimeMs / MS_PER_MINUTE - Math.floor(timestampMs / MS_PER_MINUTE);
  };
}
