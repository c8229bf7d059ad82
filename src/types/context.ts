import { z } from 'zod';
import { calendarDateSchema, idSchema, instantSchema } from './primitives';

export const MENSTRUAL_PHASES = ['menstrual', 'follicular', 'ovulation', 'luteal'] as const;
export const MALE_CYCLE_PHASES = ['quarter1', 'quarter2', 'quarter3', 'quarter4'] as const;

const measurementSchema = z.number().nullable().default(null);
const cyclePhaseSchema = z.enum([...MENSTRUAL_PHASES, ...MALE_CYCLE_PHASES]);

/** docs/context.md defines each field. A missing value is null, never 0. */
export const contextValuesSchema = z.object({
  pressureHpa: measurementSchema,
  pressureDelta3h: measurementSchema,
  pressureDelta6h: measurementSchema,
  pressureDelta12h: measurementSchema,
  pressureDelta24h: measurementSchema,
  tempC: measurementSchema,
  humidity: measurementSchema,
  aqi: measurementSchema,
  sleepMin: measurementSchema,
  sleepEfficiency: measurementSchema,
  deepMin: measurementSchema,
  remMin: measurementSchema,
  awakenings: measurementSchema,
  wakeTimeSdMin: measurementSchema,
  hrvSdnnMs: measurementSchema,
  hrvRmssdMs: measurementSchema,
  restingHr: measurementSchema,
  wristTempDeltaC: measurementSchema,
  activeKcal24h: measurementSchema,
  intenseWorkout: z.boolean().nullable().default(null),
  cycleDay: z.int().min(1).nullable().default(null),
  cyclePhase: cyclePhaseSchema.nullable().default(null),
});

const missingFieldsSchema = z.array(z.string()).default([]);

export const contextSnapshotSchema = z.object({
  id: idSchema,
  /** The first capture attempt. The values describe the attack's `startAt`. */
  capturedAt: instantSchema,
  ...contextValuesSchema.shape,
  missing: missingFieldsSchema,
});

export const dailyContextSchema = z.object({
  date: calendarDateSchema,
  /** The latest capture that changed the row. */
  capturedAt: instantSchema.nullable().default(null),
  ...contextValuesSchema.shape,
  missing: missingFieldsSchema,
});

export const periodStartSchema = z.object({
  date: calendarDateSchema,
  source: z.enum(['manual', 'health']).default('manual'),
});

export type ContextValues = z.infer<typeof contextValuesSchema>;
export type ContextField = keyof ContextValues;
export type CyclePhase = z.infer<typeof cyclePhaseSchema>;
export type ContextSnapshot = z.infer<typeof contextSnapshotSchema>;
export type DailyContext = z.infer<typeof dailyContextSchema>;
export type PeriodStart = z.infer<typeof periodStartSchema>;
