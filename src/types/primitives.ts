import { z } from 'zod';

export const idSchema = z.string().min(1);
export const instantSchema = z.iso.datetime({ offset: true });
export const calendarDateSchema = z.iso.date();
export const timeOfDaySchema = z.iso.time({ precision: -1 });

/** ISO 8601 with the UTC offset in force where it was logged: `2026-03-01T08:30:00+01:00`. */
export type Instant = string;

/** `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

/** `YYYY-MM`. */
export type CalendarMonth = string;

/** `HH:MM` on a 24-hour clock. */
export type TimeOfDay = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export type Unsubscribe = () => void;
