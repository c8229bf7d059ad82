// Prints the journal JSON that importing a CSV file into an empty journal gives. See docs/import.md.
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { readCsvTable } from '../../src/domain/csvImport/csvTable';
import type { FormatQuestions } from '../../src/domain/csvImport/formats';
import {
  addMedicationAnswer,
  getMedicationAnswer,
  type MedicationAnswers,
} from '../../src/domain/csvImport/medicationRecords';
import { getTranslator } from '../../src/i18n';
import { type ImportPreview, previewImport } from '../../src/services/csvImport/previewImport';
import { saveImport } from '../../src/services/csvImport/saveImport';
import { readJournalSnapshot } from '../../src/services/journal/readSnapshot';
import {
  type CellFormats,
  type CsvTable,
  DATE_ORDERS,
  DURATION_UNITS,
  MEDICATION_ANSWERS,
} from '../../src/types/csvImport';
import { createNodeDependencies } from '../node/createNodeDependencies';
import { runScript } from './runScript';

const USAGE =
  'Usage: npm run -s import-csv -- [--date-order dmy|mdy] [--duration-unit minutes|hours] ' +
  '[--medication-class NAME=CLASS ...] diary.csv';

function parseChoice<Choice extends string>(
  optionName: string,
  value: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find((candidate) => candidate === value);
  if (choice === undefined) {
    throw new RangeError(`--${optionName} must be one of ${choices.join(', ')}, got ${value}`);
  }
  return choice;
}

function parseMedicationAnswers(assignments: string[]): MedicationAnswers {
  let answers: MedicationAnswers = new Map();
  for (const assignment of assignments) {
    const separatorIndex = assignment.lastIndexOf('=');
    const answer = parseChoice(
      'medication-class',
      assignment.slice(separatorIndex + 1),
      MEDICATION_ANSWERS,
    );
    answers = addMedicationAnswer(answers, assignment.slice(0, separatorIndex), answer);
  }
  return answers;
}

function parseFormatAnswers(dateOrder?: string, durationUnit?: string): Partial<CellFormats> {
  return {
    dateOrder: dateOrder ? parseChoice('date-order', dateOrder, DATE_ORDERS) : undefined,
    durationUnit: durationUnit
      ? parseChoice('duration-unit', durationUnit, DURATION_UNITS)
      : undefined,
  };
}

function describeOpenQuestion(
  { ambiguousDate, ambiguousDuration }: FormatQuestions,
  { dateOrder }: Partial<CellFormats>,
): string {
  return ambiguousDate && !dateOrder
    ? `the date order of "${ambiguousDate.text}" is ambiguous: pass --date-order dmy or mdy`
    : `the duration "${ambiguousDuration}" has no unit: pass --duration-unit minutes or hours`;
}

function printColumnReport({ columns, rows }: CsvTable): void {
  columns.forEach(({ header, field }, index) => {
    if (
      (field === 'labelledNote' || field === 'ignored') &&
      rows.some(({ texts }) => texts[index])
    ) {
      const outcome = field === 'ignored' ? 'not imported' : 'kept in notes';
      console.error(`column ${index + 1} ${JSON.stringify(header)}: ${outcome}`);
    }
  });
}

function printRowReport({ attacks, skippedRows }: ImportPreview): void {
  const t = getTranslator('en');
  for (const { rowNumber, reason, content } of skippedRows) {
    const cause = t(`csvImport.skipReasons.${reason}`);
    console.error(`row ${rowNumber} skipped (${cause}): ${content}`);
  }
  for (const { row, unreadLines } of attacks) {
    for (const line of unreadLines) {
      console.error(
        `row ${row.rowNumber}: ${JSON.stringify(line)} is not fully read; kept in notes`,
      );
    }
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: {
      'date-order': { type: 'string' },
      'duration-unit': { type: 'string' },
      'medication-class': { type: 'string', multiple: true, default: [] },
    },
    allowPositionals: true,
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const formatAnswers = parseFormatAnswers(values['date-order'], values['duration-unit']);
  const medicationAnswers = parseMedicationAnswers(values['medication-class']);

  const table = readCsvTable(await readFile(filePath));
  if (!table.columns.some(({ field }) => field === 'start')) {
    const headers = table.columns.map(({ header }) => header);
    throw new Error(`no column holds start dates; the headers are ${JSON.stringify(headers)}`);
  }

  const dependencies = await createNodeDependencies();
  // Sequential ids make two outputs comparable with diff.
  let idCount = 0;
  dependencies.random.createId = () => `import-${++idCount}`;

  const { questions, preview } = await previewImport(dependencies, table, formatAnswers);
  if (preview === null) {
    throw new Error(describeOpenQuestion(questions, formatAnswers));
  }
  printColumnReport(table);
  printRowReport(preview);
  if (preview.attacks.length === 0) {
    throw new Error('no row holds an attack that can be imported');
  }
  const unansweredNames = preview.unknownMedicationNames.filter(
    (name) => !getMedicationAnswer(medicationAnswers, name),
  );
  if (unansweredNames.length > 0) {
    throw new Error(
      `unknown medications ${JSON.stringify(unansweredNames)}: pass --medication-class NAME=CLASS ` +
        `for each, with CLASS one of ${MEDICATION_ANSWERS.join(', ')}`,
    );
  }

  await saveImport(dependencies, {
    attacks: preview.attacks,
    medicationAnswers,
    shouldTrackRange: true,
  });
  const { journal } = await readJournalSnapshot(dependencies);
  console.log(JSON.stringify(journal, null, 2));
}

runScript(main);
