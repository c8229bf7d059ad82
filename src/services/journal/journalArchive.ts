import { encryptBackup, NONCE_BYTE_COUNT } from '../../domain/backup/envelope';
import { formatCsvTables } from '../../domain/journal/csvTables';
import { parseJournalInSteps } from '../../domain/journal/parseJournal';
import type { BackupKey } from '../../types/backup';
import type { RandomSource } from '../../types/device';
import type { Journal } from '../../types/journal';
import type { ProgressListener } from '../progress';
import { runInTimeSlices } from '../timeSlices';
import { createZip, readZipText } from './zip';

const JOURNAL_FILE_NAME = 'journal.json';

/** Returns the bytes of a backup file. */
export async function encodeBackup(
  journal: Journal,
  key: BackupKey,
  random: Pick<RandomSource, 'getRandomBytes'>,
  onProgress?: ProgressListener,
): Promise<Uint8Array> {
  const zipBytes = await createZip({ [JOURNAL_FILE_NAME]: JSON.stringify(journal) }, onProgress);
  return encryptBackup(zipBytes, key, random.getRandomBytes(NONCE_BYTE_COUNT));
}

/** Returns the bytes of an export: a zip of the journal's JSON and one CSV per table. */
export async function encodeExport(
  journal: Journal,
  onProgress?: ProgressListener,
): Promise<Uint8Array> {
  const csvTables = await runInTimeSlices(formatCsvTables(journal));
  return createZip({ [JOURNAL_FILE_NAME]: JSON.stringify(journal), ...csvTables }, onProgress);
}

/** Returns the journal in an export or a decrypted backup, or rejects with a `FileError`. */
export async function decodeJournalZip(
  zipBytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<Journal> {
  const jsonText = await readZipText(zipBytes, JOURNAL_FILE_NAME, onProgress);
  return runInTimeSlices(parseJournalInSteps(jsonText));
}
