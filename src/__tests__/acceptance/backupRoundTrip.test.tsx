import { screen } from '@testing-library/react-native';
import {
  buildFullJournal,
  createBackupDependencies,
  listDriveFiles,
  TEST_PASSPHRASE,
} from '../../../test/backupFixtures';
import { readStoredJournal } from '../../../test/createTestDependencies';
import { enterText, openMenuPath, pressButton, renderApp } from '../../../test/renderApp';

/** Backs up, deletes all data, and opens the backup from onboarding with `passphrase`. */
async function openBackupAfterDeletion(passphrase: string) {
  const dependencies = await createBackupDependencies(buildFullJournal());
  await renderApp(dependencies);
  await openMenuPath('Settings', 'Backup');
  await pressButton('Back up now');
  await screen.findByText('Backup saved and checked');
  const backedUpJournal = await readStoredJournal(dependencies);

  await pressButton('Back');
  await pressButton(/^Delete all data, /);
  await pressButton('Delete all data');
  await pressButton('Delete permanently');
  await pressButton('Accept and continue');

  dependencies.files.setPickedFile('a.accalmie', listDriveFiles(dependencies).at(-1)!.bytes);
  await pressButton('Restore a backup');
  await pressButton('Choose a file');
  await enterText('Passphrase', passphrase);
  await pressButton('Open backup');
  return { dependencies, backedUpJournal };
}

describe('check 12: backup round trip', () => {
  it('restores identical records after all data was deleted', async () => {
    const { dependencies, backedUpJournal } = await openBackupAfterDeletion(TEST_PASSPHRASE);

    await pressButton('Restore this file');

    expect(await readStoredJournal(dependencies)).toEqual({
      ...backedUpJournal,
      settings: { ...backedUpJournal.settings, backupEnabled: false, lastBackupAt: null },
    });
  });

  it('shows an error for a wrong passphrase, and restores nothing', async () => {
    const { dependencies } = await openBackupAfterDeletion('hiver sans crise');

    expect(await screen.findByText('Wrong passphrase or damaged file')).toBeVisible();
    expect((await readStoredJournal(dependencies)).attacks).toEqual([]);
  });
});
