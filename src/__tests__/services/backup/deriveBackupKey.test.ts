import { TEST_BACKUP_KEY, TEST_PASSPHRASE } from '../../../../test/backupFixtures';
import { deriveBackupKey } from '../../../services/backup/deriveBackupKey';

const { salt } = TEST_BACKUP_KEY;

describe('deriveBackupKey', () => {
  it.each(['NFC', 'NFD'])('derives the same key as Node from a passphrase in %s', async (form) => {
    const key = await deriveBackupKey(TEST_PASSPHRASE.normalize(form), {
      iterationCount: 1_000,
      salt,
    });

    expect(key).toEqual(TEST_BACKUP_KEY);
  });

  it('reports its progress', async () => {
    const onProgress = jest.fn();

    await deriveBackupKey(TEST_PASSPHRASE, { iterationCount: 20_000, salt }, { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75], [1]]);
  });

  it('stops computing when the signal aborts', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    const key = await deriveBackupKey(
      TEST_PASSPHRASE,
      { iterationCount: 600_000, salt },
      { signal: controller.signal, onProgress },
    );

    expect(key).toBeNull();
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
