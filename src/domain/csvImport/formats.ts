import {
  type CellFormats,
  type ColumnField,
  type CsvTable,
  DATE_ORDERS,
  type DateOrder,
} from '../../types/csvImport';
import type { CalendarDate } from '../../types/primitives';
import { hasRowPerDay } from './attackFreeRows';
import { toCellValue } from './cells/cell';
import { parseDateTime } from './cells/dateTime';
import { findHeaderUnit, parseBareAmount } from './cells/duration';
import { listColumnTexts } from './columns';

const MAX_IMPLICIT_HOURS = 24;

/** A cell's text and its date in each order. */
type DateReadings<Date> = { text: string } & Record<DateOrder, Date>;

/** What the file leaves open, each with a cell to show to the user. */
export interface FormatQuestions {
  ambiguousDate: DateReadings<CalendarDate> | null;
  ambiguousDuration: string | null;
}

interface FormatAnalysis {
  questions: FormatQuestions;
  /** Null until every question has its answer. */
  formats: (CellFormats & { isDailyDiary: boolean }) | null;
}

function listDateReadings(
  { columns, rows }: CsvTable,
  dateField: ColumnField,
): DateReadings<CalendarDate | null>[] {
  return columns
    .flatMap(({ field }, index) => (field === dateField ? listColumnTexts(rows, index) : []))
    .map((text) => {
      const value = toCellValue(text);
      return { text, dmy: parseDateTime(value, 'dmy').date, mdy: parseDateTime(value, 'mdy').date };
    });
}

function isAmbiguousDate(
  readings: DateReadings<CalendarDate | null>,
): readings is DateReadings<CalendarDate> {
  return readings.dmy !== null && readings.mdy !== null && readings.dmy !== readings.mdy;
}

function findAmbiguousDuration({ columns, rows }: CsvTable): string | null {
  const texts = columns.flatMap(({ field, header }, index) =>
    field === 'duration' && findHeaderUnit(header) === null ? listColumnTexts(rows, index) : [],
  );
  return (
    texts.find((text) => (parseBareAmount(toCellValue(text)) ?? 0) > MAX_IMPLICIT_HOURS) ?? null
  );
}

/**
 * Settles the formats that apply to the whole table. The date order is known if exactly one order
 * reads every date. Durations without a unit are hours if none exceeds 24. `answers` prevail.
 */
export function analyzeFormats(table: CsvTable, answers: Partial<CellFormats>): FormatAnalysis {
  const startDates = listDateReadings(table, 'start');
  const dates = [...startDates, ...listDateReadings(table, 'end')].filter(
    ({ dmy, mdy }) => dmy ?? mdy,
  );
  const validOrders = DATE_ORDERS.filter((order) => dates.every((readings) => readings[order]));
  const questions = {
    ambiguousDate: validOrders.length === 1 ? null : (dates.find(isAmbiguousDate) ?? null),
    ambiguousDuration: findAmbiguousDuration(table),
  };
  if (
    (questions.ambiguousDate && !answers.dateOrder) ||
    (questions.ambiguousDuration && !answers.durationUnit)
  ) {
    return { questions, formats: null };
  }

  const countDates = (order: DateOrder): number =>
    dates.filter((readings) => readings[order]).length;
  const dateOrder = answers.dateOrder ?? (countDates('mdy') > countDates('dmy') ? 'mdy' : 'dmy');
  const isDailyDiary = hasRowPerDay(startDates.flatMap((readings) => readings[dateOrder] ?? []));
  return {
    questions,
    formats: { dateOrder, durationUnit: answers.durationUnit ?? 'hours', isDailyDiary },
  };
}
