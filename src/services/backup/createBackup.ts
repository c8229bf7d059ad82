import { BACKUP_MIME_TYPE } from '../../constants/backup';
import { getBackupState, updateBackupState } from '../../data/backupState';
import { updateSettings } from '../../data/settingsRepository';
import { toError } from '../../domain/errors';
import { getNow } from '../../domain/instants';
import type { BackupDirectory } from '../../types/backup';
import type { Dependencies } from '../../types/dependencies';
import { encodeBackup } from '../journal/journalArchive';
import { readJournalSnapshot } from '../journal/readSnapshot';
import { shareBytes } from '../journal/shareBytes';
import type { ProgressListener } from '../progress';
import { createBackupFileName, pruneFiles, writeVerifiedFile } from './backupFiles';
import { runWithBackupLock } from './backupLock';
import { postponeBackupSuggestion } from './backupNotice';
import { loadBackupKey } from './storedKey';

/** A failure that is stored in the backup state, where Home and the Backup screen read it. */
export class BackupError extends Error {
  override name = 'BackupError';
}

async function encodeStoredJournal(
  dependencies: Dependencies,
  onProgress?: ProgressListener,
): Promise<{ bytes: Uint8Array; revision: number }> {
  const key = await loadBackupKey(dependencies);
  if (key === null) {
    throw new Error('keyStore must hold a backup key, got null');
  }
  const { journal, revision } = await readJournalSnapshot(dependencies);
  return { bytes: await encodeBackup(journal, key, dependencies.random, onProgress), revision };
}

async function writeBackup(
  dependencies: Dependencies,
  directory: BackupDirectory,
  previousFileUris: string[],
  onProgress?: ProgressListener,
): Promise<void> {
  const { bytes, revision } = await encodeStoredJournal(dependencies, onProgress);
  const fileUri = await writeVerifiedFile(dependencies, directory, bytes);
  const fileUris = await pruneFiles(dependencies, directory, [...previousFileUris, fileUri]);
  await dependencies.database.runTransaction(async (connection) => {
    await updateSettings(connection, { lastBackupAt: getNow(dependencies.clock) });
    await updateBackupState(connection, {
      fileUris,
      savedRevision: revision,
      failureMessage: null,
    });
  });
}

/** Writes a verified backup to the chosen directory, then prunes this installation's older files. */
export function createBackup(
  dependencies: Dependencies,
  onProgress?: ProgressListener,
): Promise<void> {
  const { database } = dependencies;
  return runWithBackupLock(dependencies, async () => {
    const { directory, fileUris } = await database.runQuery(getBackupState);
    if (directory === null) {
      throw new Error('backup state must have a directory, got null');
    }
    try {
      await writeBackup(dependencies, directory, fileUris, onProgress);
    } catch (error) {
      const failureMessage = toError(error).message;
      await database.runTransaction((connection) =>
        updateBackupState(connection, { failureMessage }),
      );
      throw new BackupError(failureMessage, { cause: error });
    }
  });
}

/** Leaves `lastBackupAt` unchanged: the share sheet does not report whether the file was saved. */
export async function shareBackup(
  dependencies: Dependencies,
  onProgress?: ProgressListener,
): Promise<void> {
  const { database, clock } = dependencies;
  const { bytes } = await encodeStoredJournal(dependencies, onProgress);
  const fileName = createBackupFileName(dependencies);
  await shareBytes(dependencies, { fileName, mimeType: BACKUP_MIME_TYPE, bytes });
  await database.runTransaction((connection) =>
    updateBackupState(connection, { lastSharedAt: getNow(clock) }),
  );
  await postponeBackupSuggestion(dependencies);
}
