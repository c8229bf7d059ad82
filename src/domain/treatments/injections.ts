import type { Injection, Medication } from '../../types/medication';
import type { CalendarDate } from '../../types/primitives';
import { addDays } from '../dates';
import { getInstantDate } from '../instants';

/** A medication with at least one injection. */
export interface InjectedTreatment {
  medication: Medication;
  latestInjection: Injection;
  /** Applies only while `medication.injectionStopDate` is null. */
  dueDate: CalendarDate;
}

export function computeDueDate({
  givenAt,
  intervalDays,
}: Pick<Injection, 'givenAt' | 'intervalDays'>): CalendarDate {
  return addDays(getInstantDate(givenAt), intervalDays);
}

/** Returns the treatments by due date. `latestInjections` holds one injection per medication. */
export function listInjectedTreatments(
  medications: Medication[],
  latestInjections: Injection[],
): InjectedTreatment[] {
  return medications
    .flatMap((medication) => {
      const latestInjection = latestInjections.find(
        ({ medicationId }) => medicationId === medication.id,
      );
      return latestInjection
        ? { medication, latestInjection, dueDate: computeDueDate(latestInjection) }
        : [];
    })
    .sort((a, b) => a.dueDate.localeCompare(b.dueDate));
}

export function isTreatmentOngoing({ medication }: InjectedTreatment): boolean {
  return medication.injectionStopDate === null;
}
