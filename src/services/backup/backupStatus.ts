import { type BackupState, getBackupState } from '../../data/backupState';
import { getSettings } from '../../data/settingsRepository';
import type { Dependencies } from '../../types/dependencies';
import type { Instant } from '../../types/primitives';
import { loadBackupKey } from './storedKey';

export interface BackupStatus extends BackupState {
  /** `keyMissing`: the user turned backup on, but this device no longer has the key. */
  mode: 'off' | 'on' | 'keyMissing';
  lastBackupAt: Instant | null;
}

export async function loadBackupStatus(dependencies: Dependencies): Promise<BackupStatus> {
  const { settings, state } = await dependencies.database.runQuery(async (connection) => ({
    settings: await getSettings(connection),
    state: await getBackupState(connection),
  }));
  const details = { ...state, lastBackupAt: settings.lastBackupAt };
  if (!settings.backupEnabled) {
    return { ...details, mode: 'off' };
  }
  const hasKey = (await loadBackupKey(dependencies)) !== null;
  return { ...details, mode: hasKey ? 'on' : 'keyMissing' };
}
