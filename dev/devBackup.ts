export function createDevBackupDrive(): object {
  return {};
}

export function createDevKeyStore(): object {
  return {};
}
