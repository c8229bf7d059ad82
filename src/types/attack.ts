import { z } from 'zod';
import { PAIN_ZONE_IDS } from '../constants/painZones';
import { SYMPTOM_CODES, SYMPTOM_PHASES } from '../constants/symptoms';
import { idSchema, instantSchema } from './primitives';

export const HEADACHE_TYPES = ['migraine', 'other'] as const;
export const FUNCTIONAL_IMPACTS = ['normal', 'slowed', 'stopped'] as const;
export const START_SOURCES = ['phone', 'watch', 'widget', 'actionButton'] as const;
/** 0 none, 1 partial, 2 good, 3 pain-free at 2 h. */
export const TRIPTAN_EFFICACIES = [0, 1, 2, 3] as const;
export const MAX_INTENSITY = 10;

const symptomSchema = z.object({ phase: z.enum(SYMPTOM_PHASES), code: z.enum(SYMPTOM_CODES) });

export const attackSchema = z.object({
  id: idSchema,
  startAt: instantSchema,
  /** Null while the attack is open, and for a closed attack whose end is unknown. */
  endAt: instantSchema.nullable().default(null),
  status: z.enum(['open', 'closed']),
  headacheType: z.enum(HEADACHE_TYPES).default('migraine'),
  functionalImpact: z.enum(FUNCTIONAL_IMPACTS).nullable().default(null),
  intensity: z.int().min(0).max(MAX_INTENSITY).nullable().default(null),
  locations: z.array(z.enum(PAIN_ZONE_IDS)).default([]),
  symptoms: z.array(symptomSchema).default([]),
  notes: z.string().default(''),
  triptanEfficacy: z.literal(TRIPTAN_EFFICACIES).nullable().default(null),
  source: z.enum([...START_SOURCES, 'import']).default('phone'),
  contextId: idSchema.nullable().default(null),
});

export const startRequestSchema = z.object({
  id: idSchema,
  requestedAt: instantSchema,
  source: z.enum(START_SOURCES),
});

export type Attack = z.infer<typeof attackSchema>;
export type Symptom = z.infer<typeof symptomSchema>;
export type HeadacheType = Attack['headacheType'];
export type TriptanEfficacy = (typeof TRIPTAN_EFFICACIES)[number];
export type StartRequest = z.infer<typeof startRequestSchema>;
