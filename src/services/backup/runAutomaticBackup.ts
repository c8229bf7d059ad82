import { getBackupState } from '../../data/backupState';
import { getJournalRevision } from '../../data/journalRepository';
import { getSettings } from '../../data/settingsRepository';
import { getInstantDate, getToday } from '../../domain/instants';
import type { Dependencies } from '../../types/dependencies';
import { BackupError, createBackup } from './createBackup';

function isBackupDue({ database, clock }: Dependencies): Promise<boolean> {
  return database.runQuery(async (connection) => {
    const { backupEnabled, lastBackupAt } = await getSettings(connection);
    const { directory, savedRevision, failureMessage } = await getBackupState(connection);
    if (!backupEnabled || directory === null) {
      return false;
    }
    const hasBackupToday =
      lastBackupAt !== null && getInstantDate(lastBackupAt) === getToday(clock);
    const hasChanges = savedRevision !== (await getJournalRevision(connection));
    return failureMessage !== null || (hasChanges && !hasBackupToday);
  });
}

/** Backs up at most once a day, if the journal changed. A failed backup is retried at each run. */
export async function runAutomaticBackup(dependencies: Dependencies): Promise<void> {
  if (!(await isBackupDue(dependencies))) {
    return;
  }
  try {
    await createBackup(dependencies);
  } catch (error) {
    // Home already shows a BackupError, with a link to the Backup screen.
    if (!(error instanceof BackupError)) {
      throw error;
    }
  }
}
