import { z } from 'zod';
import { calendarDateSchema, idSchema, instantSchema } from './primitives';

export const habitSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  createdAt: instantSchema,
  archived: z.boolean().default(false),
});

/** An unanswered day has no entry. */
export const habitEntrySchema = z.object({
  habitId: idSchema,
  date: calendarDateSchema,
  value: z.boolean(),
});

export type Habit = z.infer<typeof habitSchema>;
export type HabitEntry = z.infer<typeof habitEntrySchema>;
