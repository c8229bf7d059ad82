import type { z } from 'zod';
import { journalSchema, type JournalTableName } from '../../types/journal';

const tablesSchema = journalSchema.omit({ formatVersion: true, settings: true });

/** Each table of the journal with the schema of its rows. */
export const TABLE_SCHEMAS: { tableName: JournalTableName; rowSchema: z.ZodObject }[] = tablesSchema
  .keyof()
  .options.map((tableName) => ({
    tableName,
    rowSchema: tablesSchema.shape[tableName].unwrap().element,
  }));
