import type { ImportedIntake } from '../../types/csvImport';
import type { Instant } from '../../types/primitives';
import type { Language } from '../../types/settings';
import { isInFuture } from '../attacks/validation';
import { addDays } from '../dates';
import { getElapsedMs, getInstantDate, MS_PER_HOUR, replaceWallTime } from '../instants';
import {
  type Cell,
  isNegative,
  type Reading,
  selectCells,
  splitItems,
  toCellValue,
} from './cells/cell';
import { type DateTimeParts, parseDateTime } from './cells/dateTime';
import { parseMedicationList } from './cells/medications';
import { formatNoteLine } from './notes';
import type { RowTimes, TimeOptions } from './rowTimes';

/** A medication may be taken at the first warning sign. An earlier time is on the next day. */
const MAX_INTAKE_LEAD_MS = 6 * MS_PER_HOUR;
const HEADER_DOSE_UNIT = /\((mg|g|ml)\)/i;

export interface IntakeOptions extends TimeOptions {
  language: Language;
}

function resolveIntakeTime(
  { date, time }: Partial<DateTimeParts>,
  { startAt, hasStartTime }: RowTimes,
  { clock, now }: TimeOptions,
): Instant | null {
  if (!time) {
    return null;
  }
  const startDate = getInstantDate(startAt);
  let takenAt = replaceWallTime(clock, startAt, date ?? startDate, time);
  if (!date && hasStartTime && getElapsedMs(takenAt, startAt) > MAX_INTAKE_LEAD_MS) {
    takenAt = replaceWallTime(clock, startAt, addDays(startDate, 1), time);
  }
  return isInFuture(takenAt, now) ? null : takenAt;
}

/** Completes "50" under "Dose (mg)". */
function appendHeaderUnit(dose: string, header: string): string {
  const unit = HEADER_DOSE_UNIT.exec(header)?.[1];
  return unit && /\d$/.test(dose) ? `${dose} ${unit}` : dose;
}

function listDoses(cells: Cell[]): string[] {
  return cells.flatMap(({ header, text }) =>
    splitItems(text.replace(/\+/g, ';')).map((dose) => appendHeaderUnit(dose, header)),
  );
}

/** Dose and time columns apply in order, and only if they hold one item per medication. */
export function readRowIntakes(
  cells: Cell[],
  times: RowTimes,
  options: IntakeOptions,
): Reading<ImportedIntake[]> {
  const { language, dateOrder } = options;
  const lists = selectCells(cells, 'medication', 'ratedMedication').map((cell) => ({
    cell,
    ...parseMedicationList(cell.text, cell.header, language),
  }));
  const mentions = lists.flatMap(({ cell, ...list }) =>
    list.mentions.map((mention) => ({ cell, ...mention })),
  );

  const doseCells = selectCells(cells, 'dose').filter(({ value }) => !isNegative(value));
  const doses = listDoses(doseCells);
  const hasDoses = doses.length === mentions.length;

  const timeCells = selectCells(cells, 'intakeTime');
  const instants = timeCells
    .flatMap(({ text }) => splitItems(text))
    .map((item) => resolveIntakeTime(parseDateTime(toCellValue(item), dateOrder), times, options));
  const hasInstants = instants.length === mentions.length && !instants.includes(null);

  return {
    value: mentions.map(({ cell, medicationName, catalogEntry, dose, time }, index) => ({
      medicationName,
      catalogEntry,
      dose: `${appendHeaderUnit(dose, cell.header)} ${hasDoses ? doses[index] : ''}`.trim(),
      takenAt:
        (hasInstants ? instants[index] : null) ?? resolveIntakeTime({ time }, times, options),
      noteLine: formatNoteLine(cell, language),
    })),
    unreadCells: [
      ...lists.filter(({ isFullyRead }) => !isFullyRead).map(({ cell }) => cell),
      ...(hasDoses ? [] : doseCells),
      ...(hasInstants ? [] : timeCells),
    ],
  };
}
