import { z } from 'zod';

export const backupDirectorySchema = z.object({
  /** Opens the directory after a restart: a bookmark on iOS, a tree URI on Android. */
  reference: z.string(),
  /** Null if the drive identifies the directory by an opaque id. */
  name: z.string().nullable(),
});

export type BackupDirectory = z.infer<typeof backupDirectorySchema>;

/** The PBKDF2 inputs that a backup file carries in its header. */
export interface KeyParameters {
  iterationCount: number;
  salt: Uint8Array;
}

export interface BackupKey extends KeyParameters {
  keyBytes: Uint8Array;
}

/** The user's own drive, reached through the system's directory picker. */
export interface BackupDrive {
  /** Returns null if the user cancels. */
  pickDirectory(): Promise<BackupDirectory | null>;
  /** Creates a new file and returns its URI. */
  writeFile(directory: BackupDirectory, fileName: string, bytes: Uint8Array): Promise<string>;
  readFile(directory: BackupDirectory, fileUri: string): Promise<Uint8Array>;
  /** Does nothing if the file no longer exists. */
  deleteFile(directory: BackupDirectory, fileUri: string): Promise<void>;
}

/** Holds the serialized `BackupKey` in storage that never leaves the device. */
export interface KeyStore {
  getKey(): Promise<string | null>;
  setKey(serializedKey: string): Promise<void>;
  deleteKey(): Promise<void>;
}
