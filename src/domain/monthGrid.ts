import type { CalendarDate, CalendarMonth } from '../types/primitives';
import { getMonthRange, getWeekdayIndex, listDates } from './dates';

/** Any week serves to format weekday names; this one runs from Monday to Sunday. */
export const REFERENCE_WEEK = listDates({ startDate: '2024-01-01', endDate: '2024-01-07' });

/** Returns the Monday-first weeks of `month`, with null for the days of adjacent months. */
export function listMonthWeeks(month: CalendarMonth): (CalendarDate | null)[][] {
  const range = getMonthRange(month);
  const dates = listDates(range);
  const leadingCellCount = getWeekdayIndex(range.startDate);
  const weekCount = Math.ceil((leadingCellCount + dates.length) / 7);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    REFERENCE_WEEK.map(
      (_day, dayIndex) => dates[weekIndex * 7 + dayIndex - leadingCellCount] ?? null,
    ),
  );
}
