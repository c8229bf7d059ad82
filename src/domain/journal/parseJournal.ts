import { z } from 'zod';
import { type Journal, JOURNAL_FORMAT_VERSION } from '../../types/journal';
import { settingsSchema } from '../../types/settings';
import { toError } from '../errors';
import { FileError } from '../fileError';
import { assertJournalIntegrity } from './integrity';
import { TABLE_SCHEMAS } from './tableSchemas';

const ROWS_PER_STEP = 200;

const documentSchema = z.looseObject({ formatVersion: z.int().min(1) });
const rowListSchema = z.array(z.unknown()).default([]);

function parseJson(jsonText: string): unknown {
  try {
    return JSON.parse(jsonText);
  } catch (error) {
    throw new FileError('unknownFormat', `journal must be valid JSON: ${toError(error).message}`);
  }
}

function parseDocument(jsonText: string): Record<string, unknown> {
  const { data: document } = documentSchema.safeParse(parseJson(jsonText));
  if (document === undefined) {
    throw new FileError('unknownFormat', 'journal must be an object with an integer formatVersion');
  }
  if (document.formatVersion > JOURNAL_FORMAT_VERSION) {
    throw new FileError(
      'newerVersion',
      `formatVersion must be at most ${JOURNAL_FORMAT_VERSION}, got ${document.formatVersion}`,
    );
  }
  return document;
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, path: PropertyKey[]): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    const messages = result.error.issues.map(
      (issue) => `${z.core.toDotPath([...path, ...issue.path])}: ${issue.message}`,
    );
    throw new FileError('invalidContent', messages.join('; '));
  }
  return result.data;
}

/** `parseJournal` as a generator, for a caller that must let the UI run between steps. */
export function* parseJournalInSteps(jsonText: string): Generator<void, Journal> {
  const document = parseDocument(jsonText);
  const fields: Record<string, unknown> = {
    formatVersion: JOURNAL_FORMAT_VERSION,
    settings: parseValue(settingsSchema, document.settings, ['settings']),
  };
  for (const { tableName, rowSchema } of TABLE_SCHEMAS) {
    const rows: unknown[] = [];
    for (const row of parseValue(rowListSchema, document[tableName], [tableName])) {
      if (rows.length % ROWS_PER_STEP === 0) {
        yield;
      }
      rows.push(parseValue(rowSchema, row, [tableName, rows.length]));
    }
    fields[tableName] = rows;
  }
  const journal = fields as Journal;
  assertJournalIntegrity(journal);
  return journal;
}

/** Returns the journal in `jsonText`, with defaults applied, or throws a `FileError`. */
export function parseJournal(jsonText: string): Journal {
  const steps = parseJournalInSteps(jsonText);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}
