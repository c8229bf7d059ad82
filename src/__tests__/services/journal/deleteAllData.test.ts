import {
  buildFullJournal,
  createBackupDependencies,
  listDriveFiles,
  TEST_BACKUP_KEY,
} from '../../../../test/backupFixtures';
import { buildJournal } from '../../../../test/builders';
import { readStoredJournal } from '../../../../test/createTestDependencies';
import { startAttack } from '../../../services/attacks/startAttack';
import { enableBackup } from '../../../services/backup/backupSetup';
import { createBackup } from '../../../services/backup/createBackup';
import { exportJournal } from '../../../services/export/exportJournal';
import { deleteAllData } from '../../../services/journal/deleteAllData';
import { syncReminders } from '../../../services/reminders/syncReminders';

const FRESH_JOURNAL = buildJournal({
  settings: { journalStartDate: '2026-06-30', disclaimerAcceptedAt: null },
});

describe('deleteAllData', () => {
  it('leaves the journal of a fresh install', async () => {
    const dependencies = await createBackupDependencies(buildFullJournal());

    await deleteAllData(dependencies);

    expect(await readStoredJournal(dependencies)).toEqual(FRESH_JOURNAL);
  });

  it.each(['Nausée', 'Sumatriptan', '2026-06-10'])(
    'leaves no %s in the database file',
    async (text) => {
      const dependencies = await createBackupDependencies(buildFullJournal());

      await deleteAllData(dependencies);

      expect(Buffer.from(dependencies.connection.exportFile()).includes(text)).toBe(false);
    },
  );

  it('leaves only the deletion time as device state, even if a backup was running', async () => {
    const dependencies = await createBackupDependencies();

    await Promise.all([createBackup(dependencies), deleteAllData(dependencies)]);

    expect(await dependencies.connection.selectRows('SELECT key FROM deviceState')).toEqual([
      { key: 'startRequestCutoff' },
    ]);
  });

  it('deletes the backup key', async () => {
    const dependencies = await createBackupDependencies();

    await deleteAllData(dependencies);

    expect(await dependencies.keyStore.getKey()).toBeNull();
  });

  it('deletes the flags', async () => {
    const dependencies = await createBackupDependencies();
    await dependencies.flags.setFlag('flags', '{}');

    await deleteAllData(dependencies);

    expect(await dependencies.flags.getFlag('flags')).toBeNull();
  });

  it('deletes the temporary file of an export', async () => {
    const dependencies = await createBackupDependencies();
    await exportJournal(dependencies);

    await deleteAllData(dependencies);

    expect(dependencies.files.temporaryFiles.size).toBe(0);
  });

  it('cancels the reminders', async () => {
    const dependencies = await createBackupDependencies();
    await startAttack(dependencies, { source: 'phone' });
    await syncReminders(dependencies);
    expect(await dependencies.notifications.getScheduledReminders()).toHaveLength(1);

    await deleteAllData(dependencies);

    expect(await dependencies.notifications.getScheduledReminders()).toEqual([]);
  });

  it('clears the store of the widgets and the watch', async () => {
    const dependencies = await createBackupDependencies();
    const clearStore = jest.spyOn(dependencies.surfaces, 'clearStore');

    await deleteAllData(dependencies);

    expect(clearStore).toHaveBeenCalledTimes(1);
  });

  it('deletes the rest and reports the cause when one store fails', async () => {
    const dependencies = await createBackupDependencies(buildFullJournal());
    dependencies.flags.clearFlags = () => Promise.reject(new Error('flags are read-only'));

    await expect(deleteAllData(dependencies)).rejects.toThrow('flags are read-only');

    expect(await readStoredJournal(dependencies)).toEqual(FRESH_JOURNAL);
    expect(await dependencies.keyStore.getKey()).toBeNull();
  });

  it('leaves the earlier backups out of all later pruning', async () => {
    const dependencies = await createBackupDependencies(buildFullJournal());
    await createBackup(dependencies);
    const [earlierFile] = listDriveFiles(dependencies);
    await deleteAllData(dependencies);
    await enableBackup(dependencies, TEST_BACKUP_KEY, dependencies.backupDrive.pickedDirectory);

    for (let backupCount = 0; backupCount < 9; backupCount++) {
      await createBackup(dependencies);
    }

    expect(listDriveFiles(dependencies)).toContainEqual(earlierFile);
  });
});
