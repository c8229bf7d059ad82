import { INITIAL_BACKUP_STATE, updateBackupState } from '../../data/backupState';
import { updateSettings } from '../../data/settingsRepository';
import { ITERATION_COUNT, SALT_BYTE_COUNT } from '../../domain/backup/envelope';
import type { BackupDirectory, BackupKey } from '../../types/backup';
import type { Dependencies } from '../../types/dependencies';
import { type ProgressListener, scaleProgress, type TaskOptions } from '../progress';
import { applyTimeout } from '../timeout';
import { runWithBackupLock } from './backupLock';
import { createBackup } from './createBackup';
import { deriveBackupKey, KEY_DERIVATION_PROGRESS_RATIO } from './deriveBackupKey';
import { saveBackupKey } from './storedKey';

export const BACKUP_DESTINATIONS = ['directory', 'shareSheet'] as const;

export interface BackupSetup {
  passphrase: string;
  destination: (typeof BACKUP_DESTINATIONS)[number];
}

/** Empties the list of written files, so those of an earlier key or directory are never pruned. */
function resetBackupState(
  { database }: Dependencies,
  { backupEnabled, directory }: { backupEnabled: boolean; directory: BackupDirectory | null },
): Promise<void> {
  return database.runTransaction(async (connection) => {
    await updateSettings(connection, { backupEnabled, lastBackupAt: null });
    await updateBackupState(connection, { ...INITIAL_BACKUP_STATE, directory });
  });
}

/** With a null `directory`, backups go through the share sheet. */
export function enableBackup(
  dependencies: Dependencies,
  key: BackupKey,
  directory: BackupDirectory | null,
): Promise<void> {
  return runWithBackupLock(dependencies, async () => {
    await saveBackupKey(dependencies, key);
    await resetBackupState(dependencies, { backupEnabled: true, directory });
  });
}

/** Deletes the key. The files on the drive stay, and the passphrase still opens them. */
export function disableBackup(dependencies: Dependencies): Promise<void> {
  return runWithBackupLock(dependencies, async () => {
    await applyTimeout(dependencies.keyStore.deleteKey(), 'keyStore.deleteKey');
    await resetBackupState(dependencies, { backupEnabled: false, directory: null });
  });
}

/**
 * Picks the directory, derives and stores the key, and writes the first backup. Nothing changes if
 * the user cancels the picker or `signal` aborts the derivation.
 */
export async function setUpBackup(
  dependencies: Dependencies,
  { passphrase, destination }: BackupSetup,
  { signal, onProgress }: TaskOptions = {},
): Promise<void> {
  const { backupDrive, random } = dependencies;
  const directory = destination === 'directory' ? await backupDrive.pickDirectory() : null;
  if (destination === 'directory' && directory === null) {
    return;
  }
  const key = await deriveBackupKey(
    passphrase,
    { iterationCount: ITERATION_COUNT, salt: random.getRandomBytes(SALT_BYTE_COUNT) },
    { signal, onProgress: scaleProgress(onProgress, 0, KEY_DERIVATION_PROGRESS_RATIO) },
  );
  if (key === null) {
    return;
  }
  await enableBackup(dependencies, key, directory);
  if (directory !== null) {
    await createBackup(dependencies, scaleProgress(onProgress, KEY_DERIVATION_PROGRESS_RATIO, 1));
  }
}

/** Picks another directory and writes a backup there, with the same key. */
export async function changeBackupDirectory(
  dependencies: Dependencies,
  onProgress?: ProgressListener,
): Promise<void> {
  const directory = await dependencies.backupDrive.pickDirectory();
  if (directory === null) {
    return;
  }
  await runWithBackupLock(dependencies, () =>
    resetBackupState(dependencies, { backupEnabled: true, directory }),
  );
  await createBackup(dependencies, onProgress);
}
