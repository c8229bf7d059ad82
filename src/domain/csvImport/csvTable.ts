import type { CsvRow, CsvTable } from '../../types/csvImport';
import { isDateText } from './cells/dateTime';
import { matchColumns } from './columns';
import { CsvFileError } from './csvFileError';
import { parseCsvRows } from './csvRows';
import { matchHeader } from './headers';
import { isMigraineBuddyHeader, matchMigraineBuddyColumns } from './migraineBuddy';

const MAX_TITLE_ROW_COUNT = 30;

function hasDate({ texts }: CsvRow): boolean {
  return texts.some(isDateText);
}

/** Known headers count first, and filled cells break a tie. */
function scoreHeaderRow({ texts }: CsvRow): number {
  return texts.filter(matchHeader).length * 1_000 + texts.filter(Boolean).length;
}

/** Returns -1 for a file with no header. */
function findHeaderIndex(rows: CsvRow[]): number {
  const migraineBuddyIndex = rows.findIndex(isMigraineBuddyHeader);
  if (migraineBuddyIndex !== -1) {
    return migraineBuddyIndex;
  }
  const firstRows = rows.slice(0, MAX_TITLE_ROW_COUNT);
  const lastDatedIndex = firstRows.findLastIndex(hasDate);
  const candidates = lastDatedIndex === -1 ? firstRows : firstRows.slice(0, lastDatedIndex);
  const scores = candidates.map((row) => (hasDate(row) ? 0 : scoreHeaderRow(row)));
  return scores.indexOf(Math.max(1, ...scores));
}

function repeatsHeader({ texts }: CsvRow, headers: string[]): boolean {
  return texts.every((text, index) => text.toLowerCase() === (headers[index] ?? '').toLowerCase());
}

/** Finds the attack table in a CSV file and matches its columns. Throws `CsvFileError`. */
export function readCsvTable(bytes: Uint8Array): CsvTable {
  const fileRows = parseCsvRows(bytes);
  const headerIndex = findHeaderIndex(fileRows);
  const namedHeaders = fileRows[headerIndex]?.texts ?? [];
  const rows = fileRows.slice(headerIndex + 1).filter((row) => !repeatsHeader(row, namedHeaders));
  if (rows.length === 0) {
    throw new CsvFileError('noRows', 'the file has no data rows');
  }

  // A column needs no header if every row has it.
  const minCellCount = rows.reduce((count, { texts }) => Math.min(count, texts.length), Infinity);
  const headers = Array.from(
    { length: Math.max(namedHeaders.length, minCellCount) },
    (_, index) => namedHeaders[index] ?? '',
  );
  return {
    columns: matchMigraineBuddyColumns(headers, rows) ?? matchColumns(headers, rows),
    rows,
    datedRowsAboveHeader: fileRows.slice(0, headerIndex + 1).filter(hasDate),
  };
}
