import type {
  CsvColumn,
  CsvRow,
  ImportedAttack,
  RowSummary,
  SkippedRow,
} from '../../types/csvImport';
import { validateAttackTimes } from '../attacks/validation';
import { isAttackFreeRow } from './attackFreeRows';
import { listCells, selectCells } from './cells/cell';
import { readHeadacheType } from './cells/headacheType';
import { readIntensity } from './cells/intensity';
import { readPainZones } from './cells/painZones';
import { readSymptoms } from './cells/symptoms';
import { formatNoteLine, listNoteLines } from './notes';
import { type IntakeOptions, readRowIntakes } from './rowIntakes';
import { readRowTimes } from './rowTimes';

export interface RowOptions extends IntakeOptions {
  columns: CsvColumn[];
  isDailyDiary: boolean;
}

export function summarizeRow({ rowNumber, texts }: CsvRow, columns: CsvColumn[] = []): RowSummary {
  const shownTexts = texts.filter((text, index) => text && columns[index]?.field !== 'ignored');
  return { rowNumber, content: shownTexts.join(' · ').replace(/\n/g, ' ') };
}

/** Returns the attack that `fileRow` describes, or the reason why it describes none. */
export function parseRow(fileRow: CsvRow, options: RowOptions): ImportedAttack | SkippedRow {
  const { columns, isDailyDiary, language, now } = options;
  const row = summarizeRow(fileRow, columns);
  // An unquoted delimiter shifts the cells that follow it into the wrong columns.
  if (fileRow.texts.slice(columns.length).some(Boolean)) {
    return { ...row, reason: 'tooManyCells' };
  }
  const cells = listCells(fileRow, columns);
  const times = readRowTimes(cells, options);
  if (times === null) {
    const hasDigit = selectCells(cells, 'start').some(({ value }) => /\d/.test(value));
    return { ...row, reason: hasDigit ? 'invalidDate' : 'missingDate' };
  }
  const { startAt, endAt, hasStartTime } = times.value;
  if (isAttackFreeRow(cells, hasStartTime, isDailyDiary)) {
    return { ...row, reason: 'noAttack' };
  }
  const timeErrors = validateAttackTimes(times.value, now);
  const reason = timeErrors?.startAt ?? timeErrors?.endAt;
  if (reason) {
    return { ...row, reason };
  }

  const intensity = readIntensity(selectCells(cells, 'intensity'));
  const intakes = readRowIntakes(cells, times.value, options);
  const headacheType = readHeadacheType(selectCells(cells, 'headacheType'));
  const locations = readPainZones(selectCells(cells, 'painZones'));
  const symptoms = readSymptoms(selectCells(cells, 'symptoms', 'premonitorySymptoms'));
  const unreadFigures = [times, intensity, intakes].flatMap(({ unreadCells }) => unreadCells);
  const unreadTerms = [headacheType, locations, symptoms].flatMap(({ unreadCells }) => unreadCells);
  return {
    row,
    startAt,
    endAt,
    hasStartTime,
    intensity: intensity.value,
    intakes: intakes.value,
    headacheType: headacheType.value,
    locations: locations.value,
    symptoms: symptoms.value,
    noteLines: listNoteLines(cells, [...unreadFigures, ...unreadTerms], language),
    unreadLines: unreadFigures.map((cell) => formatNoteLine(cell, language)),
  };
}
