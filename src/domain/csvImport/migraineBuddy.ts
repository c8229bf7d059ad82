// Migraine Buddy translates its headers but keeps "#" and the column order.
import type { ColumnField, CsvColumn, CsvRow } from '../../types/csvImport';

const LEADING_FIELDS: ColumnField[] = [
  'ignored', // #
  'start', // Started
  'duration', // Lasted
];

/** Absent from older exports. */
const RECENT_FIELDS: ColumnField[] = [
  'startOffset',
  'endOffset',
  'ignored', // Geohash
  'headacheType', // Attack Types
  'ignored', // Attack Location, such as home or work
];

const TRAILING_FIELDS: ColumnField[] = [
  'intensity', // Pain Level
  'labelledNote', // Affected Activities
  'labelledNote', // Potential Triggers
  'symptoms',
  'labelledNote', // Most Bothersome Symptom
  'premonitorySymptoms',
  'painZones', // Pain Positions
  ...Array<ColumnField>(4).fill('ratedMedication'), // Helpful, Somewhat Helpful, Unhelpful, Unsure
  ...Array<ColumnField>(4).fill('labelledNote'), // Non Drug Relief Methods, with the same ratings
  'notes',
];

const OLDER_LAYOUT = [...LEADING_FIELDS, ...TRAILING_FIELDS];
const LAYOUTS = [OLDER_LAYOUT, [...LEADING_FIELDS, ...RECENT_FIELDS, ...TRAILING_FIELDS]];

const DURATION_INDEX = LEADING_FIELDS.indexOf('duration');
const DURATION_PATTERN = /^\d+h \d+m/;

export function isMigraineBuddyHeader({ texts }: CsvRow): boolean {
  return texts[0] === '#' && texts.length >= OLDER_LAYOUT.length;
}

/** Matches columns by position. Returns null for any other table, even one that starts with "#". */
export function matchMigraineBuddyColumns(headers: string[], rows: CsvRow[]): CsvColumn[] | null {
  const layout = LAYOUTS.find(({ length }) => length === headers.filter(Boolean).length);
  const hasDurations = rows.some(({ texts }) => DURATION_PATTERN.test(texts[DURATION_INDEX] ?? ''));
  return headers[0] === '#' && layout && hasDurations
    ? headers.map((header, index) => ({ header, field: layout[index] ?? 'labelledNote' }))
    : null;
}
