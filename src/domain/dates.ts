// Calendar arithmetic runs on UTC day numbers, so no result depends on the device's time zone.
import type { CalendarDate, CalendarMonth, DateRange } from '../types/primitives';

export const MS_PER_DAY = 86_400_000;

/** Returns the number of days from 1970-01-01 to `date`. */
export function toDayNumber(date: CalendarDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

function fromDayNumber(dayNumber: number): CalendarDate {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns `endDate` minus `startDate` in days: 0 for equal dates, negative if reversed. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

export function countRangeDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function getEarlierDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first < second ? first : second;
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** Returns the `dayCount` days that end on `endDate` and include it. */
export function getTrailingRange(endDate: CalendarDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function isDateInRange(date: CalendarDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

/** Returns every date of `range` in order, or none if the range is reversed. */
export function listDates(range: DateRange): CalendarDate[] {
  const dates: CalendarDate[] = [];
  const lastDayNumber = toDayNumber(range.endDate);
  for (let dayNumber = toDayNumber(range.startDate); dayNumber <= lastDayNumber; dayNumber++) {
    dates.push(fromDayNumber(dayNumber));
  }
  return dates;
}

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function addMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

export function getMonthRange(month: CalendarMonth): DateRange {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Returns every month that `range` overlaps, in order. */
export function listMonths(range: DateRange): CalendarMonth[] {
  const months: CalendarMonth[] = [];
  const lastMonth = getMonth(range.endDate);
  for (let month = getMonth(range.startDate); month <= lastMonth; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}
