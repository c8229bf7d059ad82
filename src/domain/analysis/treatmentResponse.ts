import type { Journal } from '../../types/journal';
import type { Medication } from '../../types/medication';
import type { CalendarDate, DateRange } from '../../types/primitives';
import { addDays, countRangeDays, getEarlierDate } from '../dates';
import { getInstantDate } from '../instants';
import { computeSum } from '../statistics/descriptive';
import type { Tracking } from '../trackedDays';
import { countDatesInRange } from './frequency';
import { selectLastTrackedDays } from './trackedRanges';

export const MIN_RESPONSE_DAY_COUNT = 28;
export const RATE_DAY_COUNT = 28;

const WINDOW_DAY_COUNT = 84;
/** An injection that is late by up to this many days does not interrupt its treatment. */
const INJECTION_GRACE_DAYS = 14;

export type TreatmentRecords = Pick<Journal, 'medications' | 'preventiveSchedules' | 'injections'>;

/** The tracked days that are compared for one preventive. */
export interface TreatmentWindows {
  medication: Medication;
  /** The date of the first scheduled dose or injection. */
  startDate: CalendarDate;
  beforeRanges: DateRange[];
  onTreatmentRanges: DateRange[];
}

export interface TreatmentResponse {
  medication: Medication;
  startDate: CalendarDate;
  trackedDayCounts: { before: number; onTreatment: number };
  /** Null unless each side has 28 tracked days. */
  attackDaysPer28: { before: number; onTreatment: number } | null;
}

function listTreatedRanges(
  { id, injectionStopDate }: Medication,
  { preventiveSchedules, injections }: TreatmentRecords,
  today: CalendarDate,
): DateRange[] {
  const scheduleRanges = preventiveSchedules
    .filter(({ medicationId }) => medicationId === id)
    .map(({ startDate, endDate }) => ({ startDate, endDate: endDate ?? today }));
  const injectionRanges = injections
    .filter(({ medicationId }) => medicationId === id)
    .map(({ givenAt, intervalDays }) => {
      const startDate = getInstantDate(givenAt);
      const lastCoveredDate = addDays(startDate, intervalDays + INJECTION_GRACE_DAYS - 1);
      return { startDate, endDate: getEarlierDate(lastCoveredDate, injectionStopDate ?? today) };
    });
  return [...scheduleRanges, ...injectionRanges].filter(({ startDate }) => startDate <= today);
}

/** Returns the windows of each medication whose schedule or injections have begun. */
export function listTreatmentWindows(
  records: TreatmentRecords,
  tracking: Tracking,
): TreatmentWindows[] {
  return records.medications.flatMap((medication) => {
    const treatedRanges = listTreatedRanges(medication, records, tracking.today);
    if (treatedRanges.length === 0) {
      return [];
    }
    const startDate = treatedRanges.map((range) => range.startDate).reduce(getEarlierDate);
    const earlierRange = { startDate: tracking.journalStartDate, endDate: addDays(startDate, -1) };
    return {
      medication,
      startDate,
      beforeRanges: selectLastTrackedDays([earlierRange], WINDOW_DAY_COUNT, tracking),
      onTreatmentRanges: selectLastTrackedDays(treatedRanges, WINDOW_DAY_COUNT, tracking),
    };
  });
}

export function computeTreatmentResponse(
  { medication, startDate, beforeRanges, onTreatmentRanges }: TreatmentWindows,
  attackDates: Set<CalendarDate>,
): TreatmentResponse {
  const countDays = (ranges: DateRange[]): number => computeSum(ranges.map(countRangeDays));

  function computeRate(ranges: DateRange[]): number {
    const attackDayCount = computeSum(ranges.map((range) => countDatesInRange(attackDates, range)));
    return (RATE_DAY_COUNT * attackDayCount) / countDays(ranges);
  }

  const before = countDays(beforeRanges);
  const onTreatment = countDays(onTreatmentRanges);
  return {
    medication,
    startDate,
    trackedDayCounts: { before, onTreatment },
    attackDaysPer28:
      Math.min(before, onTreatment) >= MIN_RESPONSE_DAY_COUNT
        ? { before: computeRate(beforeRanges), onTreatment: computeRate(onTreatmentRanges) }
        : null,
  };
}
