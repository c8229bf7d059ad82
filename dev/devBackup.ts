import { Platform } from 'react-native';
import { createBackupDrive } from '../src/adapters/backupDrive';
import { createFlagStore } from '../src/adapters/flagStore';
import { BACKUP_MIME_TYPE } from '../src/constants/backup';
import type { BackupDrive, KeyStore } from '../src/types/backup';
import { createBrowserFileExchange } from './browser/browserFiles';
import { createFakeBackupDrive } from './fakeBackupDrive';
import { createFakeKeyStore } from './fakeKeyStore';

/** Also downloads each backup, so that it outlives a reload and Restore can pick it. */
function createBrowserBackupDrive(): BackupDrive {
  const drive = createFakeBackupDrive();
  const files = createBrowserFileExchange();
  drive.pickedDirectory = { reference: 'memory:///Downloads', name: 'Downloads' };
  return {
    ...drive,
    async writeFile(directory, fileName, bytes) {
      await files.shareFile(await files.writeTemporaryFile(fileName, bytes), BACKUP_MIME_TYPE);
      return drive.writeFile(directory, fileName, bytes);
    },
  };
}

export function createDevBackupDrive(): BackupDrive {
  return Platform.OS === 'web' ? createBrowserBackupDrive() : createBackupDrive();
}

/** Survives a reload, and never touches the key of a real journal on the same phone. */
export function createDevKeyStore(): KeyStore {
  return createFakeKeyStore(createFlagStore('accalmie-dev-key'));
}
