import { z } from 'zod';
import { calendarDateSchema, idSchema, instantSchema, timeOfDaySchema } from './primitives';

export const MEDICATION_CLASSES = [
  'triptan',
  'nsaid',
  'analgesic',
  'combinationAnalgesic',
  'opioid',
  'ergot',
  'gepant',
  'preventive',
  'antiCgrp',
  'other',
] as const;

export const DEFAULT_INJECTION_INTERVAL_DAYS = 28;

export const medicationSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  class: z.enum(MEDICATION_CLASSES),
  isPreventive: z.boolean().default(false),
  /** The id of the built-in catalogue entry that the medication was created from. */
  externalRef: z.string().nullable().default(null),
  archived: z.boolean().default(false),
  /** The date on which an injected treatment was stopped. */
  injectionStopDate: calendarDateSchema.nullable().default(null),
});

export const medicationIntakeSchema = z.object({
  id: idSchema,
  attackId: idSchema.nullable().default(null),
  medicationId: idSchema,
  takenAt: instantSchema,
  dose: z.string().default(''),
});

export const preventiveScheduleSchema = z.object({
  id: idSchema,
  medicationId: idSchema,
  startDate: calendarDateSchema,
  endDate: calendarDateSchema.nullable().default(null),
  dosesPerDay: z.int().min(1),
  dose: z.string().default(''),
  reminderTimes: z.array(timeOfDaySchema).default([]),
});

export const preventiveDoseSchema = z.object({
  id: idSchema,
  medicationId: idSchema,
  date: calendarDateSchema,
  doseIndex: z.int().min(0).default(0),
  taken: z.boolean(),
});

export const injectionSchema = z.object({
  id: idSchema,
  medicationId: idSchema,
  givenAt: instantSchema,
  intervalDays: z.int().min(1).default(DEFAULT_INJECTION_INTERVAL_DAYS),
  site: z.string().default(''),
});

export type Medication = z.infer<typeof medicationSchema>;
export type MedicationClass = Medication['class'];
export type MedicationIntake = z.infer<typeof medicationIntakeSchema>;
export type PreventiveSchedule = z.infer<typeof preventiveScheduleSchema>;
export type PreventiveDose = z.infer<typeof preventiveDoseSchema>;
export type Injection = z.infer<typeof injectionSchema>;
