import { readFile } from 'node:fs/promises';
import { toError } from '../../src/domain/errors';
import { parseJournal } from '../../src/domain/journal/parseJournal';
import type { Journal } from '../../src/types/journal';

/** Reads and validates a journal JSON file. An error message starts with `filePath`. */
export async function readJournalFile(filePath: string): Promise<Journal> {
  try {
    // Unlike `readFile`, TextDecoder removes a byte order mark.
    return parseJournal(new TextDecoder().decode(await readFile(filePath)));
  } catch (error) {
    throw new Error(`${filePath}: ${toError(error).message}`, { cause: error });
  }
}
