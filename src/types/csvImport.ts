import type { CatalogEntry } from '../constants/medicationCatalog';
import type { Attack } from './attack';
import { MEDICATION_CLASSES } from './medication';
import type { Instant } from './primitives';

/** What a column can hold. Several columns may share a field, like a start's date and its time. */
export const COLUMN_FIELDS = [
  'start',
  'end',
  'duration',
  'intensity',
  'headacheType',
  'painZones',
  'symptoms',
  'premonitorySymptoms',
  'medication',
  'ratedMedication',
  'dose',
  'intakeTime',
  'startOffset',
  'endOffset',
  'notes',
  'labelledNote',
  'ignored',
] as const;

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export const DURATION_UNITS = ['minutes', 'hours'] as const;

export type ColumnField = (typeof COLUMN_FIELDS)[number];
export type DateOrder = (typeof DATE_ORDERS)[number];
export type DurationUnit = (typeof DURATION_UNITS)[number];

export interface CsvRow {
  /** Counts from 1, as a spreadsheet does. */
  rowNumber: number;
  texts: string[];
}

export interface CsvColumn {
  header: string;
  field: ColumnField;
}

export interface CsvTable {
  columns: CsvColumn[];
  rows: CsvRow[];
  /** Such as Migraine Buddy's health events. They are reported, not imported. */
  datedRowsAboveHeader: CsvRow[];
}

export interface CellFormats {
  dateOrder: DateOrder;
  /** Applies to a duration that has no unit in its cell or its header. */
  durationUnit: DurationUnit;
}

export interface RowSummary {
  rowNumber: number;
  /** The row's values on one line. */
  content: string;
}

export interface SkippedRow extends RowSummary {
  reason:
    | 'aboveHeader'
    | 'tooManyCells'
    | 'missingDate'
    | 'invalidDate'
    | 'startInFuture'
    | 'endBeforeStart'
    | 'endInFuture'
    | 'noAttack'
    | 'repeatedInFile'
    | 'alreadyInJournal';
}

export interface ImportedIntake {
  medicationName: string;
  catalogEntry: CatalogEntry | null;
  dose: string;
  /** Null if the file gives no time. */
  takenAt: Instant | null;
  /** The line that replaces the intake in the notes if its name is not a medication. */
  noteLine: string;
}

export interface ImportedAttack extends Pick<
  Attack,
  'startAt' | 'endAt' | 'headacheType' | 'intensity' | 'locations' | 'symptoms'
> {
  row: RowSummary;
  hasStartTime: boolean;
  intakes: ImportedIntake[];
  noteLines: string[];
  /** Those of `noteLines` that hold a time, an intensity or an intake that was not fully read. */
  unreadLines: string[];
}

/** The user's possible answers for a name that is neither in the journal nor in the catalogue. */
export const MEDICATION_ANSWERS = [...MEDICATION_CLASSES, 'notMedication'] as const;

export type MedicationAnswer = (typeof MEDICATION_ANSWERS)[number];
