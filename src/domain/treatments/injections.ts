import {
  DEFAULT_INJECTION_INTERVAL_DAYS,
  type Injection,
  type Medication,
} from '../../types/medication';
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

/** `latestInjections` holds one injection per medication. */
export function findLatestInjection(
  latestInjections: Injection[],
  medicationId: string | undefined,
): Injection | null {
  return latestInjections.find((injection) => injection.medicationId === medicationId) ?? null;
}

export function getDefaultIntervalDays(
  latestInjections: Injection[],
  medicationId: string | undefined,
): number {
  const latestInjection = findLatestInjection(latestInjections, medicationId);
  return latestInjection?.intervalDays ?? DEFAULT_INJECTION_INTERVAL_DAYS;
}

/** Returns the treatments by due date, with the stopped ones last. */
export function listInjectedTreatments(
  medications: Medication[],
  latestInjections: Injection[],
): InjectedTreatment[] {
  return medications
    .flatMap((medication) => {
      const latestInjection = findLatestInjection(latestInjections, medication.id);
      return latestInjection
        ? { medication, latestInjection, dueDate: computeDueDate(latestInjection) }
        : [];
    })
    .sort(
      (a, b) =>
        Number(isTreatmentOngoing(b)) - Number(isTreatmentOngoing(a)) ||
        a.dueDate.localeCompare(b.dueDate),
    );
}

export function isTreatmentOngoing({ medication }: InjectedTreatment): boolean {
  return medication.injectionStopDate === null;
}

/** Returns the distinct due dates of the ongoing `treatments`. */
export function listDueDates(treatments: InjectedTreatment[]): CalendarDate[] {
  return [...new Set(treatments.filter(isTreatmentOngoing).map(({ dueDate }) => dueDate))];
}
