import type { DurationUnit } from '../../../types/csvImport';
import { type Cell, type Reading, toCellValue } from './cell';
import { parseNumber } from './number';

export const MINUTES_PER_UNIT = { minutes: 1, hours: 60, days: 1_440 };

const MAX_DURATION_MIN = 366 * MINUTES_PER_UNIT.days;

type Unit = keyof typeof MINUTES_PER_UNIT;

const HEADER_UNITS: [Unit, RegExp][] = [
  ['hours', /(^|[^a-z])(h|hrs?)\b|hours?|heures?/i],
  ['minutes', /\bmn\b|mins?\b|minutes?/i],
  ['days', /\b[dj]\)|days?|jours?/i],
];

const AMOUNT = '(\\d*[.,]?\\d+) ?';
const UNITS_PATTERN = new RegExp(
  `^(?:${AMOUNT}(?:d|days?|j|jours?|journees?) ?)?` +
    `(?:${AMOUNT}(?:h|hrs?|hours?|heures?) ?)?` +
    `(?:${AMOUNT}(?:m|mn|mins?|minutes?|'))?$`,
);
const CLOCK_PATTERN = /^(\d+) ?(?::|h|hrs?|heures?) ?([0-5]\d)(?::\d\d)?$/;
const FILLER_WORDS = /^(~|about|around|approx\.?|environ|env\.?) ?| environ$|(,| and| et)(?= )/g;

/** "1,440" is a decimal in French and a thousands group in English. */
const AMBIGUOUS_NUMBER = /^[1-9],\d{3}$/;

export function findHeaderUnit(header: string): Unit | null {
  return HEADER_UNITS.find(([, pattern]) => pattern.test(header))?.[0] ?? null;
}

/** Reads a normalized duration that has no unit. */
export function parseBareAmount(value: string): number | null {
  return parseNumber(value.replace(FILLER_WORDS, ''));
}

/** Reads a normalized "4h", "1h30", "4:30", "90 min" or "2 jours", or a bare number of `unit`. */
function parseDurationMin(value: string, unit: Unit): number | null {
  const bareValue = value.replace(FILLER_WORDS, '');
  const amount = parseBareAmount(value);
  if (amount !== null) {
    return AMBIGUOUS_NUMBER.test(bareValue) ? null : Math.round(amount * MINUTES_PER_UNIT[unit]);
  }
  const match = UNITS_PATTERN.exec(bareValue.replace(CLOCK_PATTERN, '$1h$2m'));
  if (!match?.[0]) {
    return null;
  }
  const [days = 0, hours = 0, minutes = 0] = match
    .slice(1)
    .map((text = '') => parseNumber(text) ?? 0);
  return Math.round(days * MINUTES_PER_UNIT.days + hours * MINUTES_PER_UNIT.hours + minutes);
}

/** Reads the first line of the first cell: Migraine Buddy may add a second line. */
export function readDurationMin(cells: Cell[], defaultUnit: DurationUnit): Reading<number | null> {
  const [cell, ...otherCells] = cells;
  if (cell === undefined) {
    return { value: null, unreadCells: [] };
  }
  const [firstLine = '', ...otherLines] = cell.text.split('\n');
  const value = parseDurationMin(
    toCellValue(firstLine),
    findHeaderUnit(cell.header) ?? defaultUnit,
  );
  if (value === null || value <= 0 || value > MAX_DURATION_MIN) {
    return { value: null, unreadCells: cells };
  }
  return { value, unreadCells: otherLines.length > 0 ? cells : otherCells };
}
