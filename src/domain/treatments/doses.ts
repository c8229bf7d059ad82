import type { Medication, PreventiveDose, PreventiveSchedule } from '../../types/medication';
import type { CalendarDate } from '../../types/primitives';
import { isScheduleActive, type PreventiveTreatment } from './schedules';

/** Identifies one scheduled dose. */
export type DoseKey = Pick<PreventiveDose, 'medicationId' | 'date' | 'doseIndex'>;

export interface ScheduledDose {
  key: DoseKey;
  medication: Medication;
  schedule: PreventiveSchedule;
  isTaken: boolean;
}

export function isDoseTaken(doses: PreventiveDose[], key: DoseKey): boolean {
  return doses.some(
    ({ medicationId, date, doseIndex, taken }) =>
      taken &&
      date === key.date &&
      doseIndex === key.doseIndex &&
      medicationId === key.medicationId,
  );
}

/** Returns the doses of `date`, or none if no schedule covers it. */
export function listScheduledDoses(
  { medication, schedules }: PreventiveTreatment,
  doses: PreventiveDose[],
  date: CalendarDate,
): ScheduledDose[] {
  const schedule = schedules.find((candidate) => isScheduleActive(candidate, date));
  if (schedule === undefined) {
    return [];
  }
  return Array.from({ length: schedule.dosesPerDay }, (_item, doseIndex) => {
    const key = { medicationId: medication.id, date, doseIndex };
    return { key, medication, schedule, isTaken: isDoseTaken(doses, key) };
  });
}
