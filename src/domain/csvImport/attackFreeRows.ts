// Some diaries have a row for every day. Importing each as an attack would distort every figure.
import type { CalendarDate } from '../../types/primitives';
import { toDayNumber } from '../dates';
import { type Cell, isNegative, selectCells } from './cells/cell';

const MIN_DAILY_DATE_COUNT = 7;
const MIN_CONSECUTIVE_RATIO = 0.8;

/** Returns whether nearly every one of `dates` is followed by the next day. */
export function hasRowPerDay(dates: CalendarDate[]): boolean {
  const dayNumbers = new Set(dates.map(toDayNumber));
  const consecutiveCount = [...dayNumbers].filter((day) => dayNumbers.has(day + 1)).length;
  return (
    dayNumbers.size >= MIN_DAILY_DATE_COUNT &&
    consecutiveCount >= dayNumbers.size * MIN_CONSECUTIVE_RATIO
  );
}

function isNegativeCell({ value }: Cell): boolean {
  return isNegative(value) || /^0([.,]0+| ?\/ ?10)$/.test(value);
}

/** Returns whether a row records a day with no attack. */
export function isAttackFreeRow(
  cells: Cell[],
  hasStartTime: boolean,
  isDailyDiary: boolean,
): boolean {
  const answerCells = selectCells(cells, 'headacheType', 'intensity');
  const detailCells = selectCells(
    cells,
    'end',
    'duration',
    'painZones',
    'symptoms',
    'premonitorySymptoms',
  );
  if (![...answerCells, ...detailCells].every(isNegativeCell)) {
    return false;
  }
  if (answerCells.length > 0) {
    return isDailyDiary || !hasStartTime;
  }
  const medicationCells = selectCells(cells, 'medication', 'ratedMedication');
  return isDailyDiary && !hasStartTime && medicationCells.every(isNegativeCell);
}
