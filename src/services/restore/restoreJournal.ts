import { readJournalSummary, replaceJournal } from '../../data/journalRepository';
import { getSettings } from '../../data/settingsRepository';
import { getToday } from '../../domain/instants';
import type { JournalSummary } from '../../domain/journal/summary';
import type { Dependencies } from '../../types/dependencies';
import type { Journal } from '../../types/journal';
import type { ProgressListener } from '../progress';
import { recordRestore } from '../tracking/journalGaps';

export function loadJournalSummary({ database }: Dependencies): Promise<JournalSummary> {
  return database.runQuery(readJournalSummary);
}

/** Replaces the stored journal in one transaction. The backup settings stay those of this device. */
export function restoreJournal(
  { database, clock }: Dependencies,
  journal: Journal,
  onProgress?: ProgressListener,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    const { backupEnabled, lastBackupAt, disclaimerAcceptedAt } = await getSettings(connection);
    const settings = {
      ...journal.settings,
      backupEnabled,
      lastBackupAt,
      // With null, onboarding would run again and reset journalStartDate.
      disclaimerAcceptedAt: journal.settings.disclaimerAcceptedAt ?? disclaimerAcceptedAt,
    };
    await replaceJournal(connection, { ...journal, settings }, onProgress);
    await recordRestore(connection, journal, getToday(clock));
  });
}
