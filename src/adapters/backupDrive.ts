import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { z } from 'zod';
import { getStorageModule } from '../../modules/accalmie-storage';
import { BACKUP_MIME_TYPE } from '../constants/backup';
import type { BackupDirectory, BackupDrive } from '../types/backup';

/** The picker rejects when the user cancels, with one code on iOS and another on Android. */
const cancellationSchema = z.object({
  code: z.enum(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED']),
});

/** Android's own storage uses ids like `primary:Documents/Backups`. A cloud drive's are opaque. */
const ANDROID_PATH_ID_PATTERN = /\/tree\/[\w-]+:(?:.*\/)?([^/]+)\/?$/;

/** Android's picker has already made the access permanent. iOS needs a bookmark for that. */
async function persistDirectory({ uri, name }: Directory): Promise<BackupDirectory> {
  return Platform.OS === 'ios'
    ? { reference: await getStorageModule().createBookmark(uri), name }
    : { reference: uri, name: ANDROID_PATH_ID_PATTERN.exec(decodeURIComponent(uri))?.[1] ?? null };
}

async function runWithAccess<Result>(
  { reference }: BackupDirectory,
  operation: (directory: Directory) => Result | Promise<Result>,
): Promise<Result> {
  if (Platform.OS !== 'ios') {
    return operation(new Directory(reference));
  }
  const uri = await getStorageModule().startAccess(reference);
  try {
    return await operation(new Directory(uri));
  } finally {
    await getStorageModule().stopAccess(reference);
  }
}

function writeNewFile(directory: Directory, fileName: string, bytes: Uint8Array): string {
  const file = directory.createFile(fileName, BACKUP_MIME_TYPE);
  try {
    file.write(bytes);
    return file.uri;
  } catch (error) {
    // A partial file would look like the latest backup.
    file.delete();
    throw error;
  }
}

function deleteFileIfPresent(fileUri: string): void {
  const file = new File(fileUri);
  if (file.exists) {
    file.delete();
  }
}

export function createBackupDrive(): BackupDrive {
  return {
    async pickDirectory() {
      try {
        return await persistDirectory(await Directory.pickDirectoryAsync());
      } catch (error) {
        if (cancellationSchema.safeParse(error).success) {
          return null;
        }
        throw error;
      }
    },
    writeFile: (directory, fileName, bytes) =>
      runWithAccess(directory, (openDirectory) => writeNewFile(openDirectory, fileName, bytes)),
    readFile: (directory, fileUri) => runWithAccess(directory, () => new File(fileUri).bytes()),
    deleteFile: (directory, fileUri) =>
      runWithAccess(directory, () => deleteFileIfPresent(fileUri)),
  };
}
