import { listAttackSpans } from '../../data/importQueries';
import { listMedications } from '../../data/medicationRepository';
import { getSettings } from '../../data/settingsRepository';
import { getTracking } from '../../data/trackingRepository';
import { excludeDuplicates } from '../../domain/csvImport/duplicates';
import { analyzeFormats, type FormatQuestions } from '../../domain/csvImport/formats';
import { listUnknownMedicationNames } from '../../domain/csvImport/medicationRecords';
import { parseRow, type RowOptions, summarizeRow } from '../../domain/csvImport/parseRow';
import { getImportedRange } from '../../domain/csvImport/tracking';
import { getInstantDate, getNow } from '../../domain/instants';
import { isTrackedDay } from '../../domain/trackedDays';
import type { CellFormats, CsvTable, ImportedAttack, SkippedRow } from '../../types/csvImport';
import type { SqlConnection } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { DateRange, Instant } from '../../types/primitives';
import { yieldToEventLoop } from '../yieldToEventLoop';

const BATCH_SIZE = 250;

interface ParsedRows {
  attacks: ImportedAttack[];
  skippedRows: SkippedRow[];
}

export interface ImportPreview extends ParsedRows {
  /** The dates that `attacks` span. Null if there is nothing to import. */
  range: DateRange | null;
  /** True if `range` starts before the journal or in an untracked range. */
  startsOnUntrackedDay: boolean;
  unknownMedicationNames: string[];
}

export interface ImportAnalysis {
  questions: FormatQuestions;
  /** Null until each of `questions` has its answer. */
  preview: ImportPreview | null;
}

async function parseRows(
  { rows, datedRowsAboveHeader }: CsvTable,
  options: RowOptions,
  onProgress?: (ratio: number) => void,
): Promise<ParsedRows> {
  const attacks: ImportedAttack[] = [];
  const skippedRows = datedRowsAboveHeader.map((row): SkippedRow => ({
    ...summarizeRow(row),
    reason: 'aboveHeader',
  }));
  for (const [index, row] of rows.entries()) {
    if (index % BATCH_SIZE === 0) {
      onProgress?.(index / rows.length);
      await yieldToEventLoop();
    }
    const result = parseRow(row, options);
    if ('reason' in result) {
      skippedRows.push(result);
    } else {
      attacks.push(result);
    }
  }
  return { attacks, skippedRows };
}

async function compareWithJournal(
  connection: SqlConnection,
  { attacks, skippedRows }: ParsedRows,
  now: Instant,
): Promise<ImportPreview> {
  const { newAttacks, duplicateRows } = excludeDuplicates(
    attacks,
    await listAttackSpans(connection),
  );
  const range = getImportedRange(newAttacks, now);
  const tracking = await getTracking(connection, getInstantDate(now));
  return {
    attacks: newAttacks,
    skippedRows: [...skippedRows, ...duplicateRows].sort((a, b) => a.rowNumber - b.rowNumber),
    range,
    startsOnUntrackedDay: range !== null && !isTrackedDay(range.startDate, tracking),
    unknownMedicationNames: listUnknownMedicationNames(
      newAttacks,
      await listMedications(connection),
    ),
  };
}

/** Returns what importing `table` would add and skip. It writes nothing. */
export async function previewImport(
  { database, clock }: Dependencies,
  table: CsvTable,
  formatAnswers: Partial<CellFormats>,
  onProgress?: (ratio: number) => void,
): Promise<ImportAnalysis> {
  const { questions, formats } = analyzeFormats(table, formatAnswers);
  if (formats === null) {
    return { questions, preview: null };
  }
  const now = getNow(clock);
  const { language } = await database.runQuery(getSettings);
  const options = { ...formats, columns: table.columns, clock, now, language };
  const parsedRows = await parseRows(table, options, onProgress);
  const preview = await database.runQuery((connection) =>
    compareWithJournal(connection, parsedRows, now),
  );
  return { questions, preview };
}
