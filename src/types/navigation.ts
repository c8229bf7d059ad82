import type { CalendarDate } from './primitives';

export type TabParamList = {
  Home: undefined;
  History: undefined;
  Analyses: undefined;
  Treatments: undefined;
  More: undefined;
};

/** Routes without a tab bar button. A form without an id creates a record. */
export type DetailParamList = {
  AttackDetail: { attackId?: string; date?: CalendarDate };
  CloseAttack: { attackId: string };
  Shield: undefined;
  Overuse: undefined;
  Medications: undefined;
  MedicationForm: { medicationId?: string };
  Intakes: undefined;
  IntakeForm: { intakeId?: string };
  PreventiveDetail: { medicationId: string };
  ScheduleForm: { scheduleId?: string; previousScheduleId?: string };
  Injections: undefined;
  InjectionForm: { injectionId?: string; medicationId?: string };
  Habits: undefined;
  Reports: undefined;
  Settings: undefined;
  TrackedDays: undefined;
  Cycle: undefined;
  DataSources: undefined;
  Backup: undefined;
  Restore: undefined;
  Export: undefined;
  Import: undefined;
  Security: undefined;
  DeleteData: undefined;
  QuickStartGuide: undefined;
  UrgentHelp: undefined;
  About: undefined;
  Licenses: undefined;
};

export type RouteParamList = TabParamList & DetailParamList;
