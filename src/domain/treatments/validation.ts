import type { Medication, PreventiveSchedule } from '../../types/medication';
import type { CalendarDate, DateRange, Instant } from '../../types/primitives';
import { isInFuture } from '../attacks/validation';
import { findMedicationByName } from '../medications/catalog';
import { isCountedForOveruse } from '../overuse/summary';
import type { InjectionDraft, IntakeDraft, MedicationDraft, ScheduleDraft } from './drafts';
import { areSchedulesOverlapping } from './schedules';

const MAX_INJECTION_INTERVAL_DAYS = 365;

type DraftErrorCode =
  | 'nameMissing'
  | 'nameTaken'
  | 'classMissing'
  | 'medicationMissing'
  | 'acuteMedication'
  | 'inFuture'
  | 'endBeforeStart'
  | 'notAfterPrevious'
  | 'scheduleOverlap'
  | 'invalidInterval'
  | 'stopTooEarly';

/** A field that is valid maps to undefined. */
export type DraftErrors<Draft> = Partial<Record<keyof Draft, DraftErrorCode>>;

export function hasErrors<Draft>(errors: DraftErrors<Draft>): boolean {
  return Object.values(errors).some((errorCode) => errorCode !== undefined);
}

export class InvalidDraftError<Draft> extends Error {
  constructor(errors: DraftErrors<Draft>) {
    super(`draft must have no invalid field, got ${JSON.stringify(errors)}`);
    this.name = 'InvalidDraftError';
  }
}

/** Only intakes count toward overuse, so a schedule or an injection would hide an acute one's days. */
function validateTreatmentMedication(medication: Medication | null): DraftErrorCode | undefined {
  if (medication === null) {
    return 'medicationMissing';
  }
  return isCountedForOveruse(medication.class) ? 'acuteMedication' : undefined;
}

function validateMedicationName(
  { id, name }: MedicationDraft,
  medications: Medication[],
): DraftErrorCode | undefined {
  if (name.trim() === '') {
    return 'nameMissing';
  }
  const otherMedications = medications.filter((medication) => medication.id !== id);
  return findMedicationByName(otherMedications, name) ? 'nameTaken' : undefined;
}

export function validateMedicationDraft(
  draft: MedicationDraft,
  medications: Medication[],
): DraftErrors<MedicationDraft> {
  return {
    name: validateMedicationName(draft, medications),
    class: draft.class === null ? 'classMissing' : undefined,
  };
}

export function validateIntakeDraft(draft: IntakeDraft, now: Instant): DraftErrors<IntakeDraft> {
  return {
    medication: draft.medication === null ? 'medicationMissing' : undefined,
    takenAt: isInFuture(draft.takenAt, now) ? 'inFuture' : undefined,
  };
}

function validateScheduleStart(
  draft: ScheduleDraft,
  schedules: PreventiveSchedule[],
): DraftErrorCode | undefined {
  const previousSchedule = schedules.find(({ id }) => id === draft.previousScheduleId);
  if (previousSchedule && draft.startDate <= previousSchedule.startDate) {
    return 'notAfterPrevious';
  }
  const hasOverlap = schedules
    .filter(({ medicationId }) => medicationId === draft.medication?.id)
    .filter(({ id }) => id !== draft.id && id !== draft.previousScheduleId)
    .some((schedule) => areSchedulesOverlapping(schedule, draft));
  return hasOverlap ? 'scheduleOverlap' : undefined;
}

export function validateScheduleDraft(
  draft: ScheduleDraft,
  schedules: PreventiveSchedule[],
): DraftErrors<ScheduleDraft> {
  const isReversed = draft.endDate !== null && draft.endDate < draft.startDate;
  return {
    medication: validateTreatmentMedication(draft.medication),
    startDate: validateScheduleStart(draft, schedules),
    endDate: isReversed ? 'endBeforeStart' : undefined,
  };
}

export function isIntervalValid(intervalText: string): boolean {
  const intervalDays = /^\d+$/.test(intervalText.trim()) ? Number(intervalText) : 0;
  return intervalDays >= 1 && intervalDays <= MAX_INJECTION_INTERVAL_DAYS;
}

export function validateInjectionDraft(
  draft: InjectionDraft,
  now: Instant,
): DraftErrors<InjectionDraft> {
  return {
    medication: validateTreatmentMedication(draft.medication),
    givenAt: isInFuture(draft.givenAt, now) ? 'inFuture' : undefined,
    intervalText: isIntervalValid(draft.intervalText) ? undefined : 'invalidInterval',
  };
}

/** `range` runs from the start of the schedule, or from the latest injection, to today. */
export function validateStopDate(
  stopDate: CalendarDate,
  range: DateRange,
): DraftErrorCode | undefined {
  if (stopDate < range.startDate) {
    return 'stopTooEarly';
  }
  return stopDate > range.endDate ? 'inFuture' : undefined;
}

export function assertValidStopDate(stopDate: CalendarDate, range: DateRange): void {
  if (validateStopDate(stopDate, range) !== undefined) {
    throw new RangeError(
      `stopDate must be in [${range.startDate}, ${range.endDate}], got ${stopDate}`,
    );
  }
}
