import { createBackupDependencies, TEST_BACKUP_KEY } from '../../../../test/backupFixtures';
import { buildAttack } from '../../../../test/builders';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { loadBackupNotice, postponeBackupSuggestion } from '../../../services/backup/backupNotice';
import { enableBackup } from '../../../services/backup/backupSetup';
import { shareBackup } from '../../../services/backup/createBackup';
import { runAutomaticBackup } from '../../../services/backup/runAutomaticBackup';

const attacks = [buildAttack(), buildAttack(), buildAttack()];

describe('loadBackupNotice', () => {
  it.each([
    [2, null],
    [3, 'setupSuggested'],
  ])('with %i attacks and no backup returns %s', async (attackCount, expectedNotice) => {
    const dependencies = await createTestDependencies({ attacks: attacks.slice(0, attackCount) });

    expect(await loadBackupNotice(dependencies)).toBe(expectedNotice);
  });

  it.each([
    ['2026-07-29', null],
    ['2026-07-30', 'setupSuggested'],
  ])('after a postponement on 30 June, on %s returns %s', async (date, expectedNotice) => {
    const dependencies = await createTestDependencies({ attacks });
    await postponeBackupSuggestion(dependencies);
    dependencies.clock.setNow(`${date}T09:00:00+02:00`);

    expect(await loadBackupNotice(dependencies)).toBe(expectedNotice);
  });

  it.each([
    ['2026-07-29', null],
    ['2026-07-30', 'shareSuggested'],
  ])('after a manual backup on 30 June, on %s returns %s', async (date, expectedNotice) => {
    const dependencies = await createTestDependencies({ attacks });
    await enableBackup(dependencies, TEST_BACKUP_KEY, null);
    await shareBackup(dependencies);
    dependencies.clock.setNow(`${date}T09:00:00+02:00`);

    expect(await loadBackupNotice(dependencies)).toBe(expectedNotice);
  });

  it('reports a missing key', async () => {
    const dependencies = await createBackupDependencies();
    await dependencies.keyStore.deleteKey();

    expect(await loadBackupNotice(dependencies)).toBe('keyMissing');
  });

  it('reports a failed backup until one succeeds', async () => {
    const dependencies = await createBackupDependencies({ attacks });
    jest.spyOn(dependencies.backupDrive, 'writeFile').mockRejectedValueOnce(new Error('offline'));

    await runAutomaticBackup(dependencies);
    expect(await loadBackupNotice(dependencies)).toBe('failed');

    await runAutomaticBackup(dependencies);
    expect(await loadBackupNotice(dependencies)).toBeNull();
  });
});
