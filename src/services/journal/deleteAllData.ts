import { clearDeviceState } from '../../data/deviceState';
import { discardStartRequestsBefore } from '../../data/handledStartRequests';
import { compactDatabase, replaceJournal } from '../../data/journalRepository';
import { toError } from '../../domain/errors';
import { getNow } from '../../domain/instants';
import type { Dependencies } from '../../types/dependencies';
import { JOURNAL_FORMAT_VERSION, journalSchema } from '../../types/journal';
import { runWithBackupLock } from '../backup/backupLock';
import { createInitialSettings } from '../settings/createInitialSettings';
import { applyTimeout } from '../timeout';

function deleteAllRows({ database, clock, device }: Dependencies): Promise<void> {
  const emptyJournal = journalSchema.parse({
    formatVersion: JOURNAL_FORMAT_VERSION,
    settings: createInitialSettings(clock, device),
  });
  return database.runTransaction(async (connection) => {
    await replaceJournal(connection, emptyJournal);
    await clearDeviceState(connection);
    // A watch that is out of range still holds earlier taps, and resends them.
    await discardStartRequestsBefore(connection, getNow(clock));
  });
}

/** Tries every store, then rejects with the causes of those that failed. */
async function clearOtherStores(dependencies: Dependencies): Promise<void> {
  const { database, keyStore, flags, files, notifications, surfaces } = dependencies;
  const results = await Promise.allSettled([
    database.runQuery(compactDatabase),
    applyTimeout(keyStore.deleteKey(), 'keyStore.deleteKey'),
    applyTimeout(flags.clearFlags(), 'flags.clearFlags'),
    applyTimeout(files.deleteTemporaryFiles(), 'files.deleteTemporaryFiles'),
    applyTimeout(notifications.clearReminders(), 'notifications.clearReminders'),
    applyTimeout(surfaces.clearStore(), 'surfaces.clearStore'),
  ]);
  const failures = results.filter((result) => result.status === 'rejected');
  if (failures.length > 0) {
    throw new Error(failures.map(({ reason }) => toError(reason).message).join('; '));
  }
}

/**
 * Returns the app to a fresh install. The backups on the drive stay, and since the list of this
 * installation's files is deleted, no later backup prunes them.
 */
export function deleteAllData(dependencies: Dependencies): Promise<void> {
  return runWithBackupLock(dependencies, async () => {
    await deleteAllRows(dependencies);
    await clearOtherStores(dependencies);
  });
}
