import { DATE_ORDERS, type DateOrder } from '../../../types/csvImport';
import type { Clock } from '../../../types/device';
import type { CalendarDate, TimeOfDay } from '../../../types/primitives';
import {
  addElapsedMs,
  getInstantDate,
  getInstantOffsetMin,
  getInstantTime,
  MS_PER_MINUTE,
  toLocalInstant,
  toTimestampMs,
} from '../../instants';
import { type Cell, type Reading, toCellValue } from './cell';
import { parseLeadingDate } from './date';
import { MINUTES_PER_UNIT } from './duration';
import { parseNumber } from './number';
import { parseTime, parseTimeRange } from './time';

/** Each part is null if the file does not give it. */
export interface DateTimeParts {
  date: CalendarDate | null;
  time: TimeOfDay | null;
  /** The second time of a range such as "14h-18h". */
  rangeEndTime: TimeOfDay | null;
  utcOffsetMin: number | null;
}

interface ParsedDateTime extends DateTimeParts {
  isFullyRead: boolean;
}

const NO_DATE_TIME: DateTimeParts = {
  date: null,
  time: null,
  rangeEndTime: null,
  utcOffsetMin: null,
};

/** Spreadsheets store a date as days since this instant. The pattern covers 1982 to 2064. */
const SERIAL_EPOCH = '1899-12-30T00:00:00+00:00';
const SERIAL_PATTERN = /^[345]\d{4}([.,]\d+)?$/;

/** A negative offset needs a "T" or seconds, because "09:00-12:00" is a range. */
const OFFSET_PATTERN = / ?(?:z|utc|gmt|(\+|(?<=^t.*|:\d\d:[\d.]+ ?)-)(0\d|1[0-4]):?([0-5]\d))$/;
const DATE_TIME_SEPARATOR = /^(t|[-, ]+)/;

function parseSerialDate(value: string): ParsedDateTime {
  const dayCount = parseNumber(value) ?? 0;
  const elapsedMs = Math.round(dayCount * MINUTES_PER_UNIT.days) * MS_PER_MINUTE;
  const wallTime = addElapsedMs(SERIAL_EPOCH, elapsedMs);
  const time = Number.isInteger(dayCount) ? null : getInstantTime(wallTime);
  return { ...NO_DATE_TIME, date: getInstantDate(wallTime), time, isFullyRead: true };
}

function parseUtcOffsetMin(timeText: string): number | null {
  const match = OFFSET_PATTERN.exec(timeText);
  if (match === null) {
    return null;
  }
  const [, sign, hours = 0, minutes = 0] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Reads a normalized date, time, or date followed by a time. */
export function parseDateTime(value: string, dateOrder: DateOrder): ParsedDateTime {
  if (SERIAL_PATTERN.test(value)) {
    return parseSerialDate(value);
  }
  const { date = null, remainder = value } = parseLeadingDate(value, dateOrder) ?? {};
  const timeText = remainder.replace(OFFSET_PATTERN, '').replace(DATE_TIME_SEPARATOR, '');
  const [time, rangeEndTime] = parseTimeRange(timeText) ?? [parseTime(timeText), null];
  const utcOffsetMin = time === null ? null : parseUtcOffsetMin(remainder);
  return { date, time, rangeEndTime, utcOffsetMin, isFullyRead: time !== null || remainder === '' };
}

export function isDateText(text: string): boolean {
  const value = toCellValue(text);
  return DATE_ORDERS.some((dateOrder) => {
    const { date, isFullyRead } = parseDateTime(value, dateOrder);
    return date !== null && isFullyRead;
  });
}

/** Apps export UTC wherever the user was, so the device's time zone gives the likelier date. */
function convertUtcToLocal(parts: DateTimeParts, clock: Clock): DateTimeParts {
  if (parts.utcOffsetMin !== 0 || parts.date === null) {
    return parts;
  }
  const instant = toLocalInstant(clock, toTimestampMs(`${parts.date}T${parts.time}:00Z`));
  return {
    ...parts,
    date: getInstantDate(instant),
    time: getInstantTime(instant),
    utcOffsetMin: getInstantOffsetMin(instant),
  };
}

/** Combines the first date and the first time in `cells`. A cell that disagrees is unread. */
export function readDateTime(
  cells: Cell[],
  dateOrder: DateOrder,
  clock: Clock,
): Reading<DateTimeParts> {
  const parts = { ...NO_DATE_TIME };
  const unreadCells: Cell[] = [];
  for (const cell of cells) {
    const { date, time, rangeEndTime, utcOffsetMin, isFullyRead } = parseDateTime(
      cell.value,
      dateOrder,
    );
    parts.date ??= date;
    if (parts.time === null) {
      Object.assign(parts, { time, rangeEndTime, utcOffsetMin });
    }
    const isConflicting =
      (date !== null && date !== parts.date) || (time !== null && time !== parts.time);
    if (!isFullyRead || isConflicting || (rangeEndTime !== null && cell.field !== 'start')) {
      unreadCells.push(cell);
    }
  }
  return { value: convertUtcToLocal(parts, clock), unreadCells };
}
