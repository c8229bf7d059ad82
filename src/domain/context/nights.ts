// A night is identified by the day number of the date on which its evening falls.
import type { Clock } from '../../types/device';
import type { TimeRange } from '../../types/timeRange';
import { groupByKey } from '../collections';
import { MS_PER_DAY, toDayNumber } from '../dates';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../instants';
import type { ContextTarget } from './targets';

const NIGHT_START_MS = 22 * MS_PER_HOUR;
const NIGHT_END_MS = 6 * MS_PER_HOUR;

function toWallTimeMs(clock: Clock, timestampMs: number): number {
  return timestampMs + clock.getUtcOffsetMin(timestampMs) * MS_PER_MINUTE;
}

/** Returns the night in progress at `timestampMs`, or the coming night during the day. */
function getNightNumber(clock: Clock, timestampMs: number): number {
  return Math.floor((toWallTimeMs(clock, timestampMs) - NIGHT_END_MS) / MS_PER_DAY);
}

/** Returns the wall time from 00:00 on the night's date, so 00:10 is 20 minutes after 23:50. */
export function getTimeInNightMs(clock: Clock, nightNumber: number, timestampMs: number): number {
  return toWallTimeMs(clock, timestampMs) - nightNumber * MS_PER_DAY;
}

/** Groups the `items` that overlap 22:00-06:00 by night, and drops the others. */
export function groupByNight<Item extends TimeRange>(
  clock: Clock,
  items: Item[],
): Map<number, Item[]> {
  const nightItems = items.filter(
    ({ startMs, endMs }) =>
      getTimeInNightMs(clock, getNightNumber(clock, startMs), endMs) > NIGHT_START_MS,
  );
  return groupByKey(nightItems, ({ startMs }) => getNightNumber(clock, startMs));
}

/** Returns a day's own night, or the last night that began before an attack. */
export function getTargetNight(
  clock: Clock,
  { kind, date, timestampMs }: ContextTarget,
  listNightRanges: (nightNumber: number) => TimeRange[],
): number {
  if (kind === 'day') {
    return toDayNumber(date);
  }
  const nightNumber = getNightNumber(clock, timestampMs);
  const hasBegun = listNightRanges(nightNumber).some(({ startMs }) => startMs < timestampMs);
  return hasBegun ? nightNumber : nightNumber - 1;
}

/** Returns the values of the `nightCount` nights before `nightNumber`, where there are any. */
export function listPreviousValues(
  valuesByNight: Map<number, number | null>,
  nightNumber: number,
  nightCount: number,
): number[] {
  return Array.from(
    { length: nightCount },
    (_, index) => valuesByNight.get(nightNumber - 1 - index) ?? null,
  ).filter((value) => value !== null);
}
