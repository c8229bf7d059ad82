// Decides which rows a capture reads its sources for, and the time that each row describes.
import type { ContextSnapshot, ContextValues } from '../../types/context';
import type { Clock } from '../../types/device';
import type { CalendarDate, DateRange, Instant } from '../../types/primitives';
import type { TimeRange } from '../../types/timeRange';
import { addDays, getEarlierDate, getLaterDate, getTrailingRange } from '../dates';
import {
  addElapsedMs,
  getElapsedMs,
  getInstantDate,
  MS_PER_HOUR,
  resolveLocalTime,
  toTimestampMs,
} from '../instants';
import { type FieldScope, listMissingFields, SOURCE_FIELDS } from './fields';
import { type ContextRow, getRowKey, isAttackSnapshot } from './rows';

const MAX_CAPTURE_DAY_COUNT = 90;
const DAILY_CONTEXT_TIME = '23:00';
const WEATHER_RETRY_MS = 6 * MS_PER_HOUR;

/** A night ends on the next day, and a watch may take another day to deliver its samples. */
const PROVISIONAL_DAY_COUNT = 2;

export const BACKFILL_SOURCES = ['weather', 'health'] as const;

export type BackfillSource = (typeof BACKFILL_SOURCES)[number];

export interface ContextTarget {
  rowKey: string;
  kind: 'day' | 'attack';
  date: CalendarDate;
  /** The time that the values describe. */
  timestampMs: number;
  /** Whether new values replace the stored ones, or only fill the missing fields. */
  isProvisional: boolean;
}

export type ValueLookup = (target: ContextTarget) => Partial<ContextValues>;

export interface BackfillState {
  rows: ContextRow[];
  scope: FieldScope;
  now: Instant;
  /** The date of the latest complete back-fill of each source. */
  backfillDates: Partial<Record<BackfillSource, CalendarDate>>;
}

/** Returns the earliest date that a capture ending on `endDate` reads its sources for. */
export function getCaptureStartDate(endDate: CalendarDate): CalendarDate {
  return getTrailingRange(endDate, MAX_CAPTURE_DAY_COUNT).startDate;
}

/** Includes the day before `journalStartDate`, which holds the night before the first tracked day. */
export function getDailyContextRange(
  journalStartDate: CalendarDate,
  today: CalendarDate,
): DateRange {
  const startDate = getLaterDate(addDays(journalStartDate, -1), getCaptureStartDate(today));
  return { startDate, endDate: today };
}

export function getWeatherRetryDeadline({ capturedAt }: ContextSnapshot): Instant {
  return addElapsedMs(capturedAt, WEATHER_RETRY_MS);
}

export function canRetryWeather(snapshot: ContextSnapshot, now: Instant): boolean {
  return getElapsedMs(now, getWeatherRetryDeadline(snapshot)) >= 0;
}

/** A day is described as of 23:00, or as of `now` until then. */
export function createTarget(
  clock: Clock,
  row: ContextRow,
  { now, isProvisional }: { now: Instant; isProvisional: boolean },
): ContextTarget {
  const instant = isAttackSnapshot(row)
    ? row.startAt
    : resolveLocalTime(clock, row.date, DAILY_CONTEXT_TIME);
  return {
    rowKey: getRowKey(row),
    kind: isAttackSnapshot(row) ? 'attack' : 'day',
    date: row.date,
    timestampMs: Math.min(toTimestampMs(instant), toTimestampMs(now)),
    isProvisional,
  };
}

/**
 * Selects the provisional rows and, once a day, the older rows that miss a field of `source`. Many
 * fields stay missing for good, and would otherwise cost a 90-day read on every foreground.
 */
export function listBackfillTargets(
  clock: Clock,
  source: BackfillSource,
  { rows, scope, now, backfillDates }: BackfillState,
): ContextTarget[] {
  const today = getInstantDate(now);
  const isFirstBackfillToday = backfillDates[source] !== today;
  const latestBackfillDate = getEarlierDate(backfillDates[source] ?? today, today);
  const firstProvisionalDate = addDays(latestBackfillDate, -PROVISIONAL_DAY_COUNT);

  function hasMissingField(row: ContextRow): boolean {
    return listMissingFields(row, scope).some((field) => SOURCE_FIELDS[source].includes(field));
  }

  function isDue(row: ContextRow): boolean {
    if (source === 'weather' && isAttackSnapshot(row)) {
      return hasMissingField(row) && canRetryWeather(row, now);
    }
    return row.date >= firstProvisionalDate || (isFirstBackfillToday && hasMissingField(row));
  }

  return rows
    .filter(isDue)
    .map((row) =>
      createTarget(clock, row, { now, isProvisional: row.date >= firstProvisionalDate }),
    );
}

/** Returns the span of the times that `targets` describe. `targets` must not be empty. */
export function getTargetSpan(targets: ContextTarget[]): TimeRange {
  const timestampsMs = targets.map(({ timestampMs }) => timestampMs);
  return { startMs: Math.min(...timestampsMs), endMs: Math.max(...timestampsMs) };
}
