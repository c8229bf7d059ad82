import type { CellFormats } from '../../types/csvImport';
import type { Clock } from '../../types/device';
import type { CalendarDate, Instant, TimeOfDay } from '../../types/primitives';
import { addDays } from '../dates';
import {
  getInstantDate,
  getInstantTime,
  MS_PER_MINUTE,
  resolveLocalTime,
  toLocalInstant,
  toTimestampMs,
} from '../instants';
import { type Cell, type Reading, selectCells } from './cells/cell';
import { type DateTimeParts, readDateTime } from './cells/dateTime';
import { MINUTES_PER_UNIT, readDurationMin } from './cells/duration';
import { parseNumber } from './cells/number';
import { END_OF_DAY } from './cells/time';

const MAX_UTC_OFFSET_MIN = 14 * 60;
const MIDNIGHT = '00:00';
const NOON = '12:00';

export interface RowTimes {
  startAt: Instant;
  endAt: Instant | null;
  hasStartTime: boolean;
  /** Keeps the start's time zone, which also applies to intakes. */
  startClock: Clock;
}

export interface TimeOptions extends CellFormats {
  clock: Clock;
  now: Instant;
}

function readUtcOffsetMin(cells: Cell[]): Reading<number | null> {
  const value = parseNumber(cells[0]?.value ?? '');
  return value !== null && Number.isInteger(value) && Math.abs(value) <= MAX_UTC_OFFSET_MIN
    ? { value, unreadCells: cells.slice(1) }
    : { value: null, unreadCells: cells };
}

/** Returns a clock in the file's time zone, or `clock` if the file gives none. */
export function applyUtcOffset(clock: Clock, utcOffsetMin: number | null): Clock {
  return utcOffsetMin === null ? clock : { ...clock, getUtcOffsetMin: () => utcOffsetMin };
}

export function resolveCellTime(clock: Clock, date: CalendarDate, time: TimeOfDay): Instant {
  return time === END_OF_DAY
    ? resolveLocalTime(clock, addDays(date, 1), MIDNIGHT)
    : resolveLocalTime(clock, date, time);
}

/** Noon, unless that could add an attack day or lie in the future. */
function getDefaultStartTime(
  date: CalendarDate,
  durationMin: number | null,
  now: Instant,
): TimeOfDay {
  const passesMidnight = durationMin !== null && durationMin > MINUTES_PER_UNIT.days / 2;
  return passesMidnight || date === getInstantDate(now) ? MIDNIGHT : NOON;
}

/** Returns the end that the end columns give, or null where it would make up a duration. */
function resolveStatedEnd(
  { date, time }: DateTimeParts,
  { startAt, hasStartTime }: Pick<RowTimes, 'startAt' | 'hasStartTime'>,
  clock: Clock,
): Instant | null {
  const startDate = getInstantDate(startAt);
  if (date !== null && date !== startDate) {
    return resolveCellTime(clock, date, time ?? NOON);
  }
  // Equal times mean either no time at all or a whole day.
  if (time === null || !hasStartTime || time === getInstantTime(startAt)) {
    return null;
  }
  const isNextDay = date === null && time < getInstantTime(startAt);
  return resolveCellTime(clock, isNextDay ? addDays(startDate, 1) : startDate, time);
}

function matchesInstant({ date, time }: DateTimeParts, instant: Instant | null): boolean {
  return (
    instant !== null &&
    (date === null || date === getInstantDate(instant)) &&
    (time === null || time === getInstantTime(instant))
  );
}

/** Returns null if the row has no valid start date. */
export function readRowTimes(
  cells: Cell[],
  { clock, now, dateOrder, durationUnit }: TimeOptions,
): Reading<RowTimes> | null {
  const start = readDateTime(selectCells(cells, 'start'), dateOrder, clock);
  const { date, time, rangeEndTime } = start.value;
  if (date === null) {
    return null;
  }
  const endCells = selectCells(cells, 'end');
  const durationCells = selectCells(cells, 'duration');
  const end = readDateTime(endCells, dateOrder, clock);
  const endParts = { ...end.value, time: end.value.time ?? rangeEndTime };
  const duration = readDurationMin(durationCells, durationUnit);
  const startOffset = readUtcOffsetMin(selectCells(cells, 'startOffset'));
  const endOffset = readUtcOffsetMin(selectCells(cells, 'endOffset'));
  const startClock = applyUtcOffset(clock, start.value.utcOffsetMin ?? startOffset.value);
  const endClock = applyUtcOffset(startClock, end.value.utcOffsetMin ?? endOffset.value);

  const hasStartTime = time !== null;
  const startTime = time ?? getDefaultStartTime(date, duration.value, now);
  const startAt = resolveCellTime(startClock, date, startTime);
  const statedEndAt = resolveStatedEnd(endParts, { startAt, hasStartTime }, endClock);
  const computedEndAt =
    duration.value === null
      ? null
      : toLocalInstant(endClock, toTimestampMs(startAt) + duration.value * MS_PER_MINUTE);

  // A duration that agrees with the end also supplies its missing date or time.
  const isConsistent = matchesInstant(endParts, computedEndAt);
  const endAt = isConsistent ? computedEndAt : (statedEndAt ?? computedEndAt);
  const isEndRead = isConsistent || (statedEndAt !== null && endParts.time !== null);
  return {
    value: { startAt, endAt, hasStartTime, startClock },
    unreadCells: [
      ...start.unreadCells,
      ...(isEndRead ? end.unreadCells : endCells),
      ...(endAt === computedEndAt ? duration.unreadCells : durationCells),
      ...startOffset.unreadCells,
      ...endOffset.unreadCells,
    ],
  };
}
