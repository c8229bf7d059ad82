import type {
  Injection,
  Medication,
  MedicationClass,
  MedicationIntake,
  PreventiveSchedule,
} from '../../types/medication';

/** `medication` is null until the user chooses one, and may not be stored yet. */
interface MedicationChoice {
  medication: Medication | null;
}

export interface MedicationDraft extends Pick<
  Medication,
  'id' | 'name' | 'isPreventive' | 'archived'
> {
  class: MedicationClass | null;
}

export type IntakeDraft = MedicationChoice & Pick<MedicationIntake, 'id' | 'takenAt' | 'dose'>;

export interface ScheduleDraft extends MedicationChoice, Omit<PreventiveSchedule, 'medicationId'> {
  /** The schedule that this one succeeds, after a change of dose or a break. */
  previousScheduleId: string | null;
}

export interface InjectionDraft
  extends MedicationChoice, Pick<Injection, 'id' | 'givenAt' | 'site'> {
  /** `intervalDays` as typed. */
  intervalText: string;
}
