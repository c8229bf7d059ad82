export type BackupDrive = object;
export type KeyStore = object;
