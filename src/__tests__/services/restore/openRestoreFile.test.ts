import { openFileBytes, readSampleBytes, TEST_BACKUP_KEY } from '../../../../test/backupFixtures';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { encryptBackup } from '../../../domain/backup/envelope';
import { parseJournal } from '../../../domain/journal/parseJournal';
import { createZip } from '../../../services/journal/zip';

const SAMPLE_BACKUP = readSampleBytes('journal.accalmie');
const SAMPLE_JSON = new TextDecoder().decode(readSampleBytes('journal.json'));

function replaceByte(byteIndex: number, value: number) {
  const bytes = SAMPLE_BACKUP.slice();
  bytes[byteIndex] = value;
  return bytes;
}

function zipJson(jsonText: string) {
  return createZip({ 'journal.json': jsonText });
}

async function encryptJson(jsonText: string) {
  return encryptBackup(await zipJson(jsonText), TEST_BACKUP_KEY, new Uint8Array(12));
}

describe('openRestoreFile', () => {
  it('opens the version 1 sample backup to the sample journal', async () => {
    const journal = await openFileBytes(await createTestDependencies(), SAMPLE_BACKUP);

    expect(journal).toEqual(parseJournal(SAMPLE_JSON));
  });

  it('rejects a wrong passphrase', async () => {
    const opening = openFileBytes(await createTestDependencies(), SAMPLE_BACKUP, 'ete sans crise');

    await expect(opening).rejects.toMatchObject({ reason: 'decryptionFailed' });
  });

  it.each<[string, string, () => Uint8Array | Promise<Uint8Array>]>([
    ['a changed ciphertext', 'decryptionFailed', () => replaceByte(100, SAMPLE_BACKUP[100] ^ 1)],
    ['a changed header', 'decryptionFailed', () => replaceByte(8, 0)],
    ['a truncated backup', 'decryptionFailed', () => SAMPLE_BACKUP.slice(0, -1)],
    ['a truncated header', 'invalidContent', () => SAMPLE_BACKUP.slice(0, 20)],
    [
      'a truncated export',
      'invalidContent',
      async () => (await zipJson(SAMPLE_JSON)).slice(0, -30),
    ],
    ['a journal without settings', 'invalidContent', () => zipJson('{"formatVersion":1}')],
    ['a newer envelope', 'newerVersion', () => replaceByte(8, 2)],
    ['a newer journal', 'newerVersion', () => encryptJson('{"formatVersion":2}')],
    ['an empty file', 'unknownFormat', () => new Uint8Array()],
    ['a CSV file', 'unknownFormat', () => readSampleBytes('spreadsheet-en.csv')],
    ['a zip of other files', 'unknownFormat', () => createZip({ 'letter.txt': 'text' })],
    ['{"foo":1}', 'unknownFormat', () => new TextEncoder().encode('{"foo":1}')],
    ['{"foo":1} in a zip', 'unknownFormat', () => zipJson('{"foo":1}')],
    ['{"foo":1} in a backup', 'unknownFormat', () => encryptJson('{"foo":1}')],
  ])('rejects %s as %s', async (_description, reason, createBytes) => {
    const opening = openFileBytes(await createTestDependencies(), await createBytes());

    await expect(opening).rejects.toMatchObject({ reason });
  });
});
