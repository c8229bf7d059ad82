export type FakeBackupDrive = object;

export function createFakeBackupDrive(): FakeBackupDrive {
  return {};
}
