import { equalBytes } from '@noble/ciphers/utils.js';
import { RETAINED_BACKUP_COUNT } from '../../constants/backup';
import { FILE_TIMEOUT_MS } from '../../constants/fileLimits';
import { getInstantDate, getInstantTime, getNow } from '../../domain/instants';
import type { BackupDirectory } from '../../types/backup';
import type { Dependencies } from '../../types/dependencies';
import { applyTimeout } from '../timeout';

/** Names sort by time. The random suffix separates two backups of the same minute. */
export function createBackupFileName({ clock, random }: Dependencies): string {
  const now = getNow(clock);
  const time = getInstantTime(now).replace(':', '');
  return `accalmie-${getInstantDate(now)}-${time}-${random.createId().slice(0, 8)}.accalmie`;
}

/** Returns whether the file is gone. A leftover file is no reason to fail a backup. */
function tryDeleteFile(
  { backupDrive }: Dependencies,
  directory: BackupDirectory,
  fileUri: string,
): Promise<boolean> {
  const deletion = backupDrive.deleteFile(directory, fileUri);
  return applyTimeout(deletion, 'backupDrive.deleteFile', FILE_TIMEOUT_MS).then(
    () => true,
    () => false,
  );
}

/** Writes a new file, reads it back and returns its URI. A file that differs is deleted. */
export async function writeVerifiedFile(
  dependencies: Dependencies,
  directory: BackupDirectory,
  bytes: Uint8Array,
): Promise<string> {
  const { backupDrive } = dependencies;
  const fileUri = await applyTimeout(
    backupDrive.writeFile(directory, createBackupFileName(dependencies), bytes),
    'backupDrive.writeFile',
    FILE_TIMEOUT_MS,
  );
  try {
    const storedBytes = await applyTimeout(
      backupDrive.readFile(directory, fileUri),
      'backupDrive.readFile',
      FILE_TIMEOUT_MS,
    );
    if (!storedBytes || !equalBytes(storedBytes, bytes)) {
      throw new Error(
        `the ${storedBytes?.length ?? 0} bytes read back differ from the ${bytes.length} bytes written`,
      );
    }
    return fileUri;
  } catch (error) {
    await tryDeleteFile(dependencies, directory, fileUri);
    throw error;
  }
}

/** Deletes all but the latest of `fileUris`, and returns those that still exist, oldest first. */
export async function pruneFiles(
  dependencies: Dependencies,
  directory: BackupDirectory,
  fileUris: string[],
): Promise<string[]> {
  const undeletedUris: string[] = [];
  for (const fileUri of fileUris.slice(0, -RETAINED_BACKUP_COUNT)) {
    if (!(await tryDeleteFile(dependencies, directory, fileUri))) {
      undeletedUris.push(fileUri);
    }
  }
  return [...undeletedUris, ...fileUris.slice(-RETAINED_BACKUP_COUNT)];
}
