import { create } from 'zustand';
import { type BackupSetup, setUpBackup } from '../services/backup/backupSetup';
import type { Dependencies } from '../types/dependencies';

interface BackupSetupState {
  /** Null unless a setup has started to derive its key. */
  progressRatio: number | null;
  abortController: AbortController | null;
}

const IDLE_STATE: BackupSetupState = { progressRatio: null, abortController: null };

/** A setup outlives its screen, so the user can go and log an attack while the key is derived. */
export const useBackupSetupStore = create(() => IDLE_STATE);

export function cancelBackupSetup(): void {
  useBackupSetupStore.getState().abortController?.abort();
  useBackupSetupStore.setState(IDLE_STATE);
}

/** Replaces any setup that is still running. */
export async function runBackupSetup(
  dependencies: Dependencies,
  setup: BackupSetup,
): Promise<void> {
  cancelBackupSetup();
  const abortController = new AbortController();
  const { signal } = abortController;
  useBackupSetupStore.setState({ abortController });

  function updateState(changes: Partial<BackupSetupState>): void {
    if (!signal.aborted) {
      useBackupSetupStore.setState(changes);
    }
  }

  try {
    const onProgress = (progressRatio: number): void => updateState({ progressRatio });
    await setUpBackup(dependencies, setup, { signal, onProgress });
  } finally {
    updateState(IDLE_STATE);
  }
}
