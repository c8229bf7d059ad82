import type { ImportedIntake } from '../../types/csvImport';
import type { Instant } from '../../types/primitives';
import type { Language } from '../../types/settings';
import { isInFuture } from '../attacks/validation';
import { addDays } from '../dates';
import { getElapsedMs, getInstantDate, MS_PER_HOUR } from '../instants';
import { type Cell, isNegative, type Reading, selectCells, splitItems } from './cells/cell';
import { type DateTimeParts, readDateTime } from './cells/dateTime';
import { parseMedicationList } from './cells/medications';
import { formatNoteLine } from './notes';
import { applyUtcOffset, resolveCellTime, type RowTimes, type TimeOptions } from './rowTimes';

/** A medication may be taken at the first warning sign. An earlier time is on the next day. */
const MAX_INTAKE_LEAD_MS = 6 * MS_PER_HOUR;
const HEADER_DOSE_UNIT = /\((mg|g|ml)\)/i;

export interface IntakeOptions extends TimeOptions {
  language: Language;
}

function resolveIntakeTime(
  { date, time, utcOffsetMin = null }: Partial<DateTimeParts>,
  { startAt, hasStartTime, startClock }: RowTimes,
  now: Instant,
): Instant | null {
  if (!time) {
    return null;
  }
  const clock = applyUtcOffset(startClock, utcOffsetMin);
  const startDate = getInstantDate(startAt);
  let takenAt = resolveCellTime(clock, date ?? startDate, time);
  if (!date && hasStartTime && getElapsedMs(takenAt, startAt) > MAX_INTAKE_LEAD_MS) {
    takenAt = resolveCellTime(clock, addDays(startDate, 1), time);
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
  { language, dateOrder, clock, now }: IntakeOptions,
): Reading<ImportedIntake[]> {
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
    .flatMap((cell) => splitItems(cell.value).map((value) => ({ ...cell, value })))
    .map((cell) => resolveIntakeTime(readDateTime([cell], dateOrder, clock).value, times, now));
  const hasInstants = instants.length === mentions.length && !instants.includes(null);

  return {
    value: mentions.map(({ cell, medicationName, catalogEntry, dose, time }, index) => ({
      medicationName,
      catalogEntry,
      dose: `${appendHeaderUnit(dose, cell.header)} ${hasDoses ? doses[index] : ''}`.trim(),
      takenAt: (hasInstants ? instants[index] : null) ?? resolveIntakeTime({ time }, times, now),
      noteLine: formatNoteLine(cell, language),
    })),
    unreadCells: [
      ...lists.filter(({ isFullyRead }) => !isFullyRead).map(({ cell }) => cell),
      ...(hasDoses ? [] : doseCells),
      ...(hasInstants ? [] : timeCells),
    ],
  };
}
