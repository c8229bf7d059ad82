import { z } from 'zod';
import { attackSchema, startRequestSchema } from './attack';
import { contextSnapshotSchema, dailyContextSchema, periodStartSchema } from './context';
import { habitEntrySchema, habitSchema } from './habit';
import {
  injectionSchema,
  medicationIntakeSchema,
  medicationSchema,
  preventiveDoseSchema,
  preventiveScheduleSchema,
} from './medication';
import { settingsSchema, untrackedRangeSchema } from './settings';

export const JOURNAL_FORMAT_VERSION = 1;

/** `journal.json` in exports and backups. An absent table is empty. */
export const journalSchema = z.object({
  formatVersion: z.literal(JOURNAL_FORMAT_VERSION),
  settings: settingsSchema,
  attacks: z.array(attackSchema).default([]),
  medications: z.array(medicationSchema).default([]),
  medicationIntakes: z.array(medicationIntakeSchema).default([]),
  preventiveSchedules: z.array(preventiveScheduleSchema).default([]),
  preventiveDoses: z.array(preventiveDoseSchema).default([]),
  injections: z.array(injectionSchema).default([]),
  contextSnapshots: z.array(contextSnapshotSchema).default([]),
  dailyContexts: z.array(dailyContextSchema).default([]),
  habits: z.array(habitSchema).default([]),
  habitEntries: z.array(habitEntrySchema).default([]),
  periodStarts: z.array(periodStartSchema).default([]),
  untrackedRanges: z.array(untrackedRangeSchema).default([]),
  startRequests: z.array(startRequestSchema).default([]),
});

export type Journal = z.infer<typeof journalSchema>;
export type JournalTableName = Exclude<keyof Journal, 'formatVersion' | 'settings'>;
