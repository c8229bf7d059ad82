import Papa from 'papaparse';
import { createFakeClock } from '../dev/fakeClock';
import { readCsvTable } from '../src/domain/csvImport/csvTable';
import { parseRow, type RowOptions } from '../src/domain/csvImport/parseRow';
import { joinMedications } from '../src/domain/medications/intakes';
import { previewImport } from '../src/services/csvImport/previewImport';
import { type ImportRequest, saveImport } from '../src/services/csvImport/saveImport';
import type { CellFormats, ImportedAttack } from '../src/types/csvImport';
import type { Dependencies } from '../src/types/dependencies';
import { readStoredJournal, TEST_NOW } from './createTestDependencies';

export function readCsvText(text: string) {
  return readCsvTable(new TextEncoder().encode(text));
}

/** Returns a table whose headers are the keys of `rows`. */
export function buildCsvTable(...rows: Record<string, string>[]) {
  return readCsvText(Papa.unparse(rows));
}

/** Parses one row. It starts on 14 March 2026 at 08:00 in Paris, unless `cells` has a Date or a Time. */
export function parseCells(cells: Record<string, string>, options: Partial<RowOptions> = {}) {
  const { columns, rows } = buildCsvTable({ Date: '2026-03-14', Time: '08:00', ...cells });
  return parseRow(rows[0], {
    columns,
    clock: createFakeClock({ timeZone: 'Europe/Paris' }),
    now: TEST_NOW,
    language: 'en',
    dateOrder: 'dmy',
    durationUnit: 'hours',
    isDailyDiary: false,
    ...options,
  }) as ImportedAttack;
}

export async function previewCsvText(
  dependencies: Dependencies,
  text: string,
  formatAnswers: Partial<CellFormats> = {},
) {
  return (await previewImport(dependencies, readCsvText(text), formatAnswers)).preview;
}

/** Imports `text` and returns the stored journal, with each intake joined to its medication. */
export async function importCsvText(
  dependencies: Dependencies,
  text: string,
  answers: Partial<CellFormats & ImportRequest> = {},
) {
  const preview = await previewCsvText(dependencies, text, answers);
  await saveImport(dependencies, {
    attacks: preview!.attacks,
    medicationAnswers: new Map(),
    shouldTrackRange: false,
    ...answers,
  });
  const journal = await readStoredJournal(dependencies);
  return { ...journal, intakes: joinMedications(journal.medicationIntakes, journal.medications) };
}
