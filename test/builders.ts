import { type Attack, attackSchema } from '../src/types/attack';
import { type DailyContext, dailyContextSchema } from '../src/types/context';
import { type Habit, habitSchema } from '../src/types/habit';
import { type Journal, journalSchema } from '../src/types/journal';
import {
  type Injection,
  injectionSchema,
  type Medication,
  type MedicationIntake,
  medicationIntakeSchema,
  medicationSchema,
  type PreventiveDose,
  preventiveDoseSchema,
  type PreventiveSchedule,
  preventiveScheduleSchema,
} from '../src/types/medication';
import { type Settings, settingsSchema } from '../src/types/settings';

let idCount = 0;

function createId(prefix: string) {
  return `${prefix}-${++idCount}`;
}

/** A closed migraine. Its end is unknown unless `endAt` is given. */
export function buildAttack(overrides: Partial<Attack> = {}) {
  return attackSchema.parse({
    id: createId('attack'),
    startAt: '2026-06-10T08:00:00+02:00',
    status: 'closed',
    ...overrides,
  });
}

export function buildMedication(overrides: Partial<Medication> = {}) {
  return medicationSchema.parse({
    id: createId('medication'),
    name: 'Sumatriptan',
    class: 'triptan',
    ...overrides,
  });
}

export function buildIntake(overrides: Partial<MedicationIntake> & { medicationId: string }) {
  return medicationIntakeSchema.parse({
    id: createId('intake'),
    takenAt: '2026-06-10T08:30:00+02:00',
    ...overrides,
  });
}

export function buildPreventiveSchedule(
  overrides: Partial<PreventiveSchedule> & { medicationId: string },
) {
  return preventiveScheduleSchema.parse({
    id: createId('schedule'),
    startDate: '2026-06-01',
    dosesPerDay: 1,
    ...overrides,
  });
}

export function buildPreventiveDose(overrides: Partial<PreventiveDose> & { medicationId: string }) {
  return preventiveDoseSchema.parse({
    id: createId('dose'),
    date: '2026-06-01',
    taken: true,
    ...overrides,
  });
}

export function buildInjection(overrides: Partial<Injection> & { medicationId: string }) {
  return injectionSchema.parse({
    id: createId('injection'),
    givenAt: '2026-06-10T19:00:00+02:00',
    ...overrides,
  });
}

export function buildHabit(overrides: Partial<Habit> = {}) {
  return habitSchema.parse({
    id: createId('habit'),
    name: 'Alcohol',
    createdAt: '2026-01-01T09:00:00+01:00',
    ...overrides,
  });
}

export function buildDailyContext(overrides: Partial<DailyContext> & { date: string }) {
  return dailyContextSchema.parse(overrides);
}

/** The settings of an onboarded user who began on 1 January 2026. */
export function buildSettings(overrides: Partial<Settings> = {}) {
  return settingsSchema.parse({
    journalStartDate: '2026-01-01',
    disclaimerAcceptedAt: '2026-01-01T09:00:00+01:00',
    ...overrides,
  });
}

export type JournalOverrides = Partial<Omit<Journal, 'settings'>> & {
  settings?: Partial<Settings>;
};

export function buildJournal(overrides: JournalOverrides = {}) {
  return journalSchema.parse({
    formatVersion: 1,
    ...overrides,
    settings: buildSettings(overrides.settings),
  });
}
