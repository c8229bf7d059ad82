import { type CyclePhase, MALE_CYCLE_PHASES, type PeriodStart } from '../../types/context';
import type { CalendarDate } from '../../types/primitives';
import type { Settings } from '../../types/settings';
import { toDayNumber } from '../dates';
import { computeMedian } from '../statistics/descriptive';

/** A longer interval means that a period was not logged, or that periods have stopped. */
const MAX_DAYS_AFTER_PERIOD_START = 60;
const DEFAULT_CYCLE_LENGTH = 28;
const MENSTRUAL_DAY_COUNT = 5;
const LUTEAL_DAY_COUNT = 14;
const MAX_PERIMENSTRUAL_OFFSET = 2;

export type CycleSettings = Pick<Settings, 'cycleMode' | 'maleCycleLength' | 'maleCycleStart'>;

/** Each value is null when it is unknown or does not apply to the cycle mode. */
export interface CycleValues {
  cycleDay: number | null;
  cyclePhase: CyclePhase | null;
  perimenstrual: boolean | null;
}

export type CycleLookup = (date: CalendarDate) => CycleValues;

const UNKNOWN_VALUES: CycleValues = { cycleDay: null, cyclePhase: null, perimenstrual: null };

function listStartDayNumbers(periodStarts: readonly PeriodStart[]): number[] {
  return periodStarts.map(({ date }) => toDayNumber(date)).sort((a, b) => a - b);
}

/** Returns the median number of days between period starts, or null without a complete cycle. */
export function computeMedianCycleLength(periodStarts: readonly PeriodStart[]): number | null {
  const dayNumbers = listStartDayNumbers(periodStarts);
  const cycleLengths = dayNumbers
    .map((dayNumber, index) => (dayNumbers[index + 1] ?? Infinity) - dayNumber)
    .filter((cycleLength) => cycleLength <= MAX_DAYS_AFTER_PERIOD_START);
  const medianLength = computeMedian(cycleLengths);
  return medianLength === null ? null : Math.round(medianLength);
}

function getMenstrualPhase(cycleDay: number, cycleLength: number): CyclePhase {
  const ovulationDay = cycleLength - LUTEAL_DAY_COUNT;
  if (cycleDay <= MENSTRUAL_DAY_COUNT) {
    return 'menstrual';
  }
  if (Math.abs(cycleDay - ovulationDay) <= 1) {
    return 'ovulation';
  }
  return cycleDay < ovulationDay ? 'follicular' : 'luteal';
}

/** Binary search: returns the index of the first of `sortedValues` above `value`. */
function findUpperBound(sortedValues: number[], value: number): number {
  let lowIndex = 0;
  let highIndex = sortedValues.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((sortedValues[middleIndex] ?? Infinity) <= value) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

function createMenstrualLookup(periodStarts: readonly PeriodStart[]): CycleLookup {
  const startDayNumbers = listStartDayNumbers(periodStarts);
  const cycleLength = computeMedianCycleLength(periodStarts) ?? DEFAULT_CYCLE_LENGTH;

  return (date) => {
    const dayNumber = toDayNumber(date);
    const nextIndex = findUpperBound(startDayNumbers, dayNumber);
    const daysAfterStart = dayNumber - (startDayNumbers[nextIndex - 1] ?? -Infinity);
    const daysBeforeStart = (startDayNumbers[nextIndex] ?? Infinity) - dayNumber;
    const perimenstrual = Math.min(daysAfterStart, daysBeforeStart) <= MAX_PERIMENSTRUAL_OFFSET;
    if (daysAfterStart > MAX_DAYS_AFTER_PERIOD_START) {
      return perimenstrual ? { ...UNKNOWN_VALUES, perimenstrual } : UNKNOWN_VALUES;
    }
    const cycleDay = daysAfterStart + 1;
    return { cycleDay, cyclePhase: getMenstrualPhase(cycleDay, cycleLength), perimenstrual };
  };
}

function createMaleLookup(startDate: CalendarDate, cycleLength: number): CycleLookup {
  const startDayNumber = toDayNumber(startDate);

  return (date) => {
    // The second remainder makes the index positive for dates before startDate.
    const dayIndex =
      (((toDayNumber(date) - startDayNumber) % cycleLength) + cycleLength) % cycleLength;
    const quarterIndex = Math.floor((dayIndex * MALE_CYCLE_PHASES.length) / cycleLength);
    const cyclePhase = MALE_CYCLE_PHASES[quarterIndex] ?? null;
    return { cycleDay: dayIndex + 1, cyclePhase, perimenstrual: null };
  };
}

/** Returns a function that gives the cycle values of any date. Create it once for many dates. */
export function createCycleLookup(
  { cycleMode, maleCycleLength, maleCycleStart }: CycleSettings,
  periodStarts: readonly PeriodStart[],
): CycleLookup {
  if (cycleMode === 'health') {
    return createMenstrualLookup(periodStarts);
  }
  if (cycleMode === 'male' && maleCycleStart !== null) {
    return createMaleLookup(maleCycleStart, maleCycleLength);
  }
  return () => UNKNOWN_VALUES;
}
