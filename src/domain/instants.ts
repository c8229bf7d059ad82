import type { Clock } from '../types/device';
import type { CalendarDate, Instant, TimeOfDay } from '../types/primitives';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;

function formatUtcOffset(utcOffsetMin: number): string {
  const hours = String(Math.floor(Math.abs(utcOffsetMin) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(utcOffsetMin) % 60).padStart(2, '0');
  return `${utcOffsetMin < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Returns `timestampMs`, truncated to seconds, at `utcOffsetMin` minutes east of UTC. */
export function toInstant(timestampMs: number, utcOffsetMin: number): Instant {
  const wallTime = new Date(timestampMs + utcOffsetMin * MS_PER_MINUTE).toISOString().slice(0, 19);
  return wallTime + formatUtcOffset(utcOffsetMin);
}

/** Instants with different offsets do not sort as strings: compare their timestamps. */
export function toTimestampMs(instant: Instant): number {
  return Date.parse(instant);
}

/** Returns the calendar date at the instant's own offset, so travel never moves a record. */
export function getInstantDate(instant: Instant): CalendarDate {
  return instant.slice(0, 10);
}

/** Returns the wall time at the instant's own offset. */
export function getInstantTime(instant: Instant): TimeOfDay {
  return instant.slice(11, 16);
}

export function getInstantOffsetMin(instant: Instant): number {
  const wallTimeMs = Date.parse(instant.replace(/[+-]\d\d:\d\d$/, 'Z'));
  return (wallTimeMs - toTimestampMs(instant)) / MS_PER_MINUTE;
}

/** Returns `endAt` minus `startAt` as elapsed time. */
export function getElapsedMs(startAt: Instant, endAt: Instant): number {
  return toTimestampMs(endAt) - toTimestampMs(startAt);
}

export function isSameMinute(first: Instant, second: Instant): boolean {
  const toMinuteNumber = (instant: Instant): number =>
    Math.floor(toTimestampMs(instant) / MS_PER_MINUTE);
  return toMinuteNumber(first) === toMinuteNumber(second);
}

/** Adds elapsed time to `instant` and keeps its offset. */
export function addElapsedMs(instant: Instant, durationMs: number): Instant {
  return toInstant(toTimestampMs(instant) + durationMs, getInstantOffsetMin(instant));
}

/** Returns `timestampMs` in the device's time zone. */
export function toLocalInstant(clock: Clock, timestampMs: number): Instant {
  return toInstant(timestampMs, clock.getUtcOffsetMin(timestampMs));
}

export function getNow(clock: Clock): Instant {
  return toLocalInstant(clock, clock.getTimestampMs());
}

export function getToday(clock: Clock): CalendarDate {
  return getInstantDate(getNow(clock));
}

/**
 * Returns the instant at which the device's clock reads `time` on `date`. A wall time repeated by a
 * daylight saving change resolves to its first occurrence, and a skipped one moves forward.
 */
export function resolveLocalTime(clock: Clock, date: CalendarDate, time: TimeOfDay): Instant {
  const wallTimeMs = Date.parse(`${date}T${time}:00Z`);
  const earlierOffsetMin = clock.getUtcOffsetMin(wallTimeMs - 24 * MS_PER_HOUR);
  const laterOffsetMin = clock.getUtcOffsetMin(wallTimeMs + 24 * MS_PER_HOUR);
  if (earlierOffsetMin === laterOffsetMin) {
    return `${date}T${time}:00${formatUtcOffset(earlierOffsetMin)}`;
  }

  const withEarlierOffset = toLocalInstant(clock, wallTimeMs - earlierOffsetMin * MS_PER_MINUTE);
  const withLaterOffset = toLocalInstant(clock, wallTimeMs - laterOffsetMin * MS_PER_MINUTE);
  const candidates = [withEarlierOffset, withLaterOffset];
  return candidates.find((instant) => getInstantTime(instant) === time) ?? withEarlierOffset;
}

/**
 * Returns `instant` with another wall time. An instant that was logged in another time zone keeps
 * its offset; any other takes the device's offset on `date`.
 */
export function replaceWallTime(
  clock: Clock,
  instant: Instant,
  date: CalendarDate,
  time: TimeOfDay,
): Instant {
  const utcOffsetMin = getInstantOffsetMin(instant);
  return utcOffsetMin === clock.getUtcOffsetMin(toTimestampMs(instant))
    ? resolveLocalTime(clock, date, time)
    : `${date}T${time}:00${formatUtcOffset(utcOffsetMin)}`;
}
