import { pbkdf2Sync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseJournal } from '../src/domain/journal/parseJournal';
import { enableBackup } from '../src/services/backup/backupSetup';
import { openRestoreFile, pickRestoreFile } from '../src/services/restore/openRestoreFile';
import type { Journal } from '../src/types/journal';
import type { JournalOverrides } from './builders';
import { createTestDependencies, type TestDependencies } from './createTestDependencies';

/** Opens samples/journal.accalmie, and every backup written with `TEST_BACKUP_KEY`. */
export const TEST_PASSPHRASE = 'été sans crise';

const salt = new Uint8Array(16).fill(7);

/** Derived by Node, with few iterations so that tests are quick. */
export const TEST_BACKUP_KEY = {
  iterationCount: 1_000,
  salt,
  keyBytes: new Uint8Array(pbkdf2Sync(TEST_PASSPHRASE, salt, 1_000, 32, 'sha256')),
};

export function readSampleBytes(fileName: string) {
  return new Uint8Array(readFileSync(join(__dirname, 'samples', fileName)));
}

/** Returns a journal with a row in every table. */
export function buildFullJournal(): Journal {
  const journal = parseJournal(new TextDecoder().decode(readSampleBytes('journal.json')));
  return {
    ...journal,
    settings: { ...journal.settings, language: 'en' },
    untrackedRanges: [{ startDate: '2026-05-10', endDate: '2026-05-20' }],
    startRequests: [{ id: 'request-1', requestedAt: '2026-06-29T07:00:00+02:00', source: 'watch' }],
  };
}

/** Returns dependencies with automatic backup turned on and no file written yet. */
export async function createBackupDependencies(journalOverrides: JournalOverrides = {}) {
  const dependencies = await createTestDependencies(journalOverrides);
  await enableBackup(dependencies, TEST_BACKUP_KEY, dependencies.backupDrive.pickedDirectory);
  return dependencies;
}

export function listDriveFiles({ backupDrive }: TestDependencies) {
  return [...backupDrive.storedFiles].map(([uri, bytes]) => ({ uri, bytes }));
}

/** Picks `bytes` as the user would, and returns the journal in them. */
export async function openFileBytes(
  dependencies: TestDependencies,
  bytes: Uint8Array,
  passphrase = TEST_PASSPHRASE,
) {
  dependencies.files.setPickedFile('picked', bytes);
  const file = await pickRestoreFile(dependencies);
  return (await openRestoreFile(file!, passphrase))!;
}
