import { z } from 'zod';
import { type Journal, JOURNAL_FORMAT_VERSION, journalSchema } from '../../types/journal';
import { toError } from '../errors';
import { FileError } from '../fileError';
import { assertJournalIntegrity } from './integrity';

const MAX_REPORTED_ISSUE_COUNT = 3;

const versionedDocumentSchema = z.object({ formatVersion: z.int().min(1) });

function parseJson(jsonText: string): unknown {
  try {
    return JSON.parse(jsonText);
  } catch (error) {
    throw new FileError('unknownFormat', `journal must be valid JSON: ${toError(error).message}`);
  }
}

function assertSupportedVersion(document: unknown): void {
  const { data } = versionedDocumentSchema.safeParse(document);
  if (data === undefined) {
    throw new FileError('unknownFormat', 'journal must be an object with an integer formatVersion');
  }
  if (data.formatVersion > JOURNAL_FORMAT_VERSION) {
    throw new FileError(
      'newerVersion',
      `formatVersion must be at most ${JOURNAL_FORMAT_VERSION}, got ${data.formatVersion}`,
    );
  }
}

/** Returns the journal in `jsonText`, with defaults applied, or throws a `FileError`. */
export function parseJournal(jsonText: string): Journal {
  const document = parseJson(jsonText);
  assertSupportedVersion(document);
  const result = journalSchema.safeParse(document);
  if (!result.success) {
    const messages = result.error.issues
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map(({ path, message }) => `${z.core.toDotPath(path)}: ${message}`);
    throw new FileError('invalidContent', messages.join('; '));
  }
  assertJournalIntegrity(result.data);
  return result.data;
}
