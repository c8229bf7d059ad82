import Papa from 'papaparse';
import type { Symptom } from '../../types/attack';
import type { Journal } from '../../types/journal';
import { type Language, settingsSchema } from '../../types/settings';
import { TABLE_SCHEMAS } from './tableSchemas';

const ROWS_PER_STEP = 200;
const LINE_BREAK = '\r\n';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** Excel splits a CSV by the conventions of its language, and would garble any other. */
const DIALECTS: Record<Language, { delimiter: string; decimalSeparator: string }> = {
  en: { delimiter: ',', decimalSeparator: '.' },
  fr: { delimiter: ';', decimalSeparator: ',' },
};

/**
 * Text that a spreadsheet would evaluate, negative numbers aside. Papa Parse's default pattern
 * misses text of several lines.
 */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)\s*[=+\-@]/;

type Row = Record<string, unknown>;

interface Column {
  header: string;
  getValue(row: Row): unknown;
}

function formatListItem(item: string | Symptom): string {
  return typeof item === 'string' ? item : `${item.phase}:${item.code}`;
}

function formatCell(value: unknown, decimalSeparator: string): unknown {
  if (typeof value === 'number') {
    return String(value).replace('.', decimalSeparator);
  }
  return Array.isArray(value) ? value.map(formatListItem).join(' ') : value;
}

/** Returns a column per field, then the name behind a medication or habit id. */
function listColumns({ medications, habits }: Journal, fieldNames: string[]): Column[] {
  const columns = fieldNames.map((header): Column => ({ header, getValue: (row) => row[header] }));
  const references = [
    { idField: 'medicationId', header: 'medicationName', entities: medications },
    { idField: 'habitId', header: 'habitName', entities: habits },
  ];
  for (const { idField, header, entities } of references) {
    if (fieldNames.includes(idField)) {
      const namesById = new Map<unknown, string>(entities.map(({ id, name }) => [id, name]));
      columns.push({ header, getValue: (row) => namesById.get(row[idField]) });
    }
  }
  return columns;
}

function* formatTable(columns: Column[], rows: Row[], language: Language): Generator<void, string> {
  const { delimiter, decimalSeparator } = DIALECTS[language];
  const options = { delimiter, newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN };
  const blocks = [columns.map(({ header }) => header).join(delimiter)];
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STEP) {
    const records = rows
      .slice(startIndex, startIndex + ROWS_PER_STEP)
      .map((row) => columns.map(({ getValue }) => formatCell(getValue(row), decimalSeparator)));
    blocks.push(Papa.unparse(records, options));
    yield;
  }
  return BYTE_ORDER_MARK + blocks.join(LINE_BREAK) + LINE_BREAK;
}

/** Returns the text of one CSV per table, by file name. It yields so that the UI can run. */
export function* formatCsvTables(journal: Journal): Generator<void, Record<string, string>> {
  const tables = [
    { tableName: 'settings', rowSchema: settingsSchema, rows: [journal.settings] },
    ...TABLE_SCHEMAS.map((table) => ({ ...table, rows: journal[table.tableName] })),
  ];
  const textsByFileName: Record<string, string> = {};
  for (const { tableName, rowSchema, rows } of tables) {
    const columns = listColumns(journal, Object.keys(rowSchema.shape));
    const text = yield* formatTable(columns, rows, journal.settings.language);
    textsByFileName[`${tableName}.csv`] = text;
  }
  return textsByFileName;
}
