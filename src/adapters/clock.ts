import type { Clock } from '../types/device';

export function createSystemClock(): Clock {
  return {
    getTimestampMs: () => Date.now(),
    getUtcOffsetMin: (timestampMs) => -new Date(timestampMs).getTimezoneOffset(),
  };
}
