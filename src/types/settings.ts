import { z } from 'zod';
import { calendarDateSchema, instantSchema } from './primitives';

export const LANGUAGES = ['en', 'fr'] as const;
export const CYCLE_MODES = ['health', 'male', 'off'] as const;
export const MIN_MALE_CYCLE_LENGTH = 20;
export const MAX_MALE_CYCLE_LENGTH = 40;

export const settingsSchema = z.object({
  journalStartDate: calendarDateSchema,
  language: z.enum(LANGUAGES).default('en'),
  cycleMode: z.enum(CYCLE_MODES).default('off'),
  maleCycleLength: z.int().min(MIN_MALE_CYCLE_LENGTH).max(MAX_MALE_CYCLE_LENGTH).default(28),
  maleCycleStart: calendarDateSchema.nullable().default(null),
  backupEnabled: z.boolean().default(false),
  lastBackupAt: instantSchema.nullable().default(null),
  disclaimerAcceptedAt: instantSchema.nullable().default(null),
});

export const untrackedRangeSchema = z.object({
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
});

export type Settings = z.infer<typeof settingsSchema>;
export type Language = Settings['language'];
export type CycleMode = Settings['cycleMode'];
export type UntrackedRange = z.infer<typeof untrackedRangeSchema>;
