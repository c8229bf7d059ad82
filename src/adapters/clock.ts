import { getCalendars } from 'expo-localization';
import { createOffsetLookup, getEngineOffsetMin } from '../domain/timeZones';
import type { Clock } from '../types/device';

/**
 * Hermes keeps the time zone in which the app was launched (facebook/hermes#1751). So each reading
 * of the time also asks the system for its zone, and after a change the offsets come from Intl.
 */
export function createSystemClock(): Clock {
  let knownTimeZone = getCalendars()[0].timeZone;
  let getOffsetMin = getEngineOffsetMin;

  return {
    getTimestampMs() {
      const { timeZone } = getCalendars()[0];
      if (timeZone !== null && timeZone !== knownTimeZone) {
        knownTimeZone = timeZone;
        getOffsetMin = createOffsetLookup(timeZone);
      }
      return Date.now();
    },
    getUtcOffsetMin: (timestampMs) => getOffsetMin(timestampMs),
  };
}
