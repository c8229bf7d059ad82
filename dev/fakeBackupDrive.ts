import type { BackupDirectory, BackupDrive } from '../src/types/backup';

export interface FakeBackupDrive extends BackupDrive {
  /** File contents by URI, oldest first. */
  storedFiles: Map<string, Uint8Array>;
  /** What `pickDirectory` returns. Null is a cancellation. */
  pickedDirectory: BackupDirectory | null;
}

export function createFakeBackupDrive(): FakeBackupDrive {
  const storedFiles = new Map<string, Uint8Array>();
  const drive: FakeBackupDrive = {
    storedFiles,
    pickedDirectory: { reference: 'memory:///Backups', name: 'Backups' },
    pickDirectory: async () => drive.pickedDirectory,
    async writeFile({ reference }, fileName, bytes) {
      const fileUri = `${reference}/${fileName}`;
      if (storedFiles.has(fileUri)) {
        throw new Error(`fileName must be new, got ${fileName}`);
      }
      storedFiles.set(fileUri, bytes.slice());
      return fileUri;
    },
    async readFile(_directory, fileUri) {
      const bytes = storedFiles.get(fileUri);
      if (bytes === undefined) {
        throw new Error(`fileUri must name a stored file, got ${fileUri}`);
      }
      return bytes;
    },
    async deleteFile(_directory, fileUri) {
      storedFiles.delete(fileUri);
    },
  };
  return drive;
}
