import { applyFailureMode } from '../../../../dev/failureModes';
import {
  createBackupDependencies,
  listDriveFiles,
  openFileBytes,
} from '../../../../test/backupFixtures';
import { buildAttack } from '../../../../test/builders';
import { TEST_NOW, type TestDependencies } from '../../../../test/createTestDependencies';
import { startAttack } from '../../../services/attacks/startAttack';
import { loadBackupStatus } from '../../../services/backup/backupStatus';
import { createBackup, shareBackup } from '../../../services/backup/createBackup';

/** Returns the URIs of the new files, oldest first. */
async function createBackups(dependencies: TestDependencies, backupCount: number) {
  const uris: string[] = [];
  while (uris.length < backupCount) {
    await createBackup(dependencies);
    uris.push(listDriveFiles(dependencies).at(-1)!.uri);
  }
  return uris;
}

describe('createBackup', () => {
  it('names the file after the local time', async () => {
    const [uri] = await createBackups(await createBackupDependencies(), 1);

    expect(uri).toMatch(/\/accalmie-2026-06-30-1500-[0-9a-f]{8}\.accalmie$/);
  });

  it('records the time of the backup', async () => {
    const dependencies = await createBackupDependencies();

    await createBackup(dependencies);

    expect(await loadBackupStatus(dependencies)).toMatchObject({ lastBackupAt: TEST_NOW });
  });

  it('uses a new nonce for every file', async () => {
    const dependencies = await createBackupDependencies();

    await createBackups(dependencies, 2);

    const [first, second] = listDriveFiles(dependencies).map(({ bytes }) => bytes.slice(29, 41));
    expect(first).not.toEqual(second);
  });

  it('keeps the latest 7 files', async () => {
    const dependencies = await createBackupDependencies();

    const uris = await createBackups(dependencies, 9);

    expect(listDriveFiles(dependencies).map(({ uri }) => uri)).toEqual(uris.slice(2));
  });

  it('never prunes the file of another installation', async () => {
    const dependencies = await createBackupDependencies();
    const otherUri = 'memory:///Backups/accalmie-2020-01-01-0900-0a1b2c3d.accalmie';
    dependencies.backupDrive.storedFiles.set(otherUri, new Uint8Array([1]));

    await createBackups(dependencies, 9);

    expect(dependencies.backupDrive.storedFiles.has(otherUri)).toBe(true);
  });

  it('retries a failed deletion at the next backup', async () => {
    const dependencies = await createBackupDependencies();
    jest.spyOn(dependencies.backupDrive, 'deleteFile').mockRejectedValueOnce(new Error('busy'));

    await createBackups(dependencies, 9);

    expect(listDriveFiles(dependencies)).toHaveLength(7);
  });

  describe.each([
    ['0 bytes', () => new Uint8Array()],
    ['different bytes', (bytes: Uint8Array) => bytes.slice().reverse()],
  ])('when the drive stores %s', (_description, corruptBytes) => {
    async function failEighthBackup() {
      const dependencies = await createBackupDependencies();
      await createBackups(dependencies, 7);
      const earlierFiles = listDriveFiles(dependencies);
      const { writeFile } = dependencies.backupDrive;
      dependencies.backupDrive.writeFile = (directory, fileName, bytes) =>
        writeFile(directory, fileName, corruptBytes(bytes));
      dependencies.clock.setNow('2026-07-01T09:00:00+02:00');
      await expect(createBackup(dependencies)).rejects.toThrow('bytes read back differ');
      return { dependencies, earlierFiles };
    }

    it('leaves lastBackupAt unchanged', async () => {
      const { dependencies } = await failEighthBackup();

      expect(await loadBackupStatus(dependencies)).toMatchObject({ lastBackupAt: TEST_NOW });
    });

    it('leaves exactly the older backups on the drive', async () => {
      const { dependencies, earlierFiles } = await failEighthBackup();

      expect(listDriveFiles(dependencies)).toEqual(earlierFiles);
    });
  });

  it.each([
    ['backupDrive', 'throw', 'simulated failure of backupDrive.writeFile'],
    ['backupDrive', 'empty', 'the 0 bytes read back differ'],
    ['keyStore', 'throw', 'simulated failure of keyStore.getKey'],
    ['keyStore', 'empty', 'keyStore must hold a backup key, got null'],
  ] as const)(
    'stores the cause when %s is in %s mode',
    async (adapterName, mode, expectedCause) => {
      const dependencies = await createBackupDependencies();
      const adapter = applyFailureMode(adapterName, dependencies[adapterName], () => mode);

      await expect(createBackup({ ...dependencies, [adapterName]: adapter })).rejects.toThrow();

      expect((await loadBackupStatus(dependencies)).failureMessage).toContain(expectedCause);
    },
  );

  it('lets an attack start while the drive is writing', async () => {
    const dependencies = await createBackupDependencies();
    const { writeFile } = dependencies.backupDrive;
    let attack;
    dependencies.backupDrive.writeFile = async (...args) => {
      attack = await startAttack(dependencies, { source: 'phone' });
      return writeFile(...args);
    };

    await createBackup(dependencies);

    expect(attack).toMatchObject({ status: 'open' });
  });
});

describe('shareBackup', () => {
  it('shares a file that the passphrase opens', async () => {
    const attacks = [buildAttack()];
    const dependencies = await createBackupDependencies({ attacks });

    await shareBackup(dependencies);

    const [{ bytes }] = dependencies.files.sharedFiles;
    expect(await openFileBytes(dependencies, bytes)).toMatchObject({ attacks });
  });

  it('does not count as a verified backup', async () => {
    const dependencies = await createBackupDependencies();

    await shareBackup(dependencies);

    expect(await loadBackupStatus(dependencies)).toMatchObject({
      lastBackupAt: null,
      lastSharedAt: TEST_NOW,
    });
  });
});
