import { isExists } from 'date-fns/isExists';
import type { DateOrder } from '../../../types/csvImport';
import type { CalendarDate } from '../../../types/primitives';

const MONTH_NAMES = [
  'january|janvier|janv|jan',
  'february|fevrier|fevr|feb|fev',
  'march|mars|mar',
  'april|avril|apr|avr',
  'may|mai',
  'june|juin|jun',
  'july|juillet|juill|juil|jul',
  'august|aout|aug|aou',
  'september|septembre|sept|sep',
  'october|octobre|oct',
  'november|novembre|nov',
  'december|decembre|dec',
];

const MONTH_NUMBERS = new Map(
  MONTH_NAMES.flatMap((names, index) => names.split('|').map((name) => [name, index + 1])),
);

const WEEKDAY =
  '(?:le )?(?:(?:mon|tue|wed|thu|fri|sat|sun|lun|mar|mer|jeu|ven|sam|dim)[a-z]*[., ]+)?';
const DAY = '(\\d{1,2})(?:st|nd|rd|th|er)?';
const MONTH_NAME = `(${MONTH_NAMES.join('|')})`;
const FULL_YEAR = '19[5-9]\\d|20\\d\\d';
/** The lookahead keeps the hour of "3 feb 14:30" from being read as a year. */
const YEAR = `(${FULL_YEAR}|\\d\\d(?![:.]\\d| ?(?:h|[ap]\\.?m)))`;

function createDatePattern(source: string): RegExp {
  return new RegExp(`^${WEEKDAY}${source}(?!\\d)`);
}

/** `order` gives the meaning of the three groups. Without it, the file's date order applies. */
const DATE_FORMATS: { pattern: RegExp; order?: DateOrder | 'ymd' }[] = [
  { pattern: createDatePattern(`(${FULL_YEAR})[-/.](\\d{1,2})[-/.](\\d{1,2})`), order: 'ymd' },
  { pattern: createDatePattern(`(\\d{1,2}) ?[-/.] ?(\\d{1,2}) ?[-/.] ?${YEAR}`) },
  { pattern: createDatePattern(`(\\d{1,2}) (\\d{1,2}) (${FULL_YEAR})`) },
  { pattern: createDatePattern(`${DAY}(?: of)?[-/. ]*${MONTH_NAME}[-/., ]*${YEAR}`), order: 'dmy' },
  { pattern: createDatePattern(`${MONTH_NAME}[-/. ]*${DAY}[-/., ]+${YEAR}`), order: 'mdy' },
  { pattern: createDatePattern(`(${FULL_YEAR})(\\d\\d)(\\d\\d)`), order: 'ymd' },
];

function toCalendarDate(yearText = '', monthText = '', dayText = ''): CalendarDate | null {
  const century = Number(yearText) < 70 ? '20' : '19';
  const year = yearText.length === 2 ? century + yearText : yearText;
  const month = MONTH_NUMBERS.get(monthText) ?? Number(monthText);
  return isExists(Number(year), month - 1, Number(dayText))
    ? `${year}-${String(month).padStart(2, '0')}-${dayText.padStart(2, '0')}`
    : null;
}

/** Reads the date that starts a normalized `value`, and returns it with the text that follows. */
export function parseLeadingDate(
  value: string,
  dateOrder: DateOrder,
): { date: CalendarDate; remainder: string } | null {
  for (const { pattern, order = dateOrder } of DATE_FORMATS) {
    const match = pattern.exec(value);
    if (match) {
      const getPart = (letter: string): string | undefined => match[order.indexOf(letter) + 1];
      const date = toCalendarDate(getPart('y'), getPart('m'), getPart('d'));
      return date === null ? null : { date, remainder: value.slice(match[0].length) };
    }
  }
  return null;
}
