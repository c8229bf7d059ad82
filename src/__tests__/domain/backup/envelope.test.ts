import { createDecipheriv } from 'node:crypto';
import { TEST_BACKUP_KEY } from '../../../../test/backupFixtures';
import { encryptBackup, readKeyParameters } from '../../../domain/backup/envelope';

function encryptText(text: string) {
  return Buffer.from(encryptBackup(Buffer.from(text), TEST_BACKUP_KEY, new Uint8Array(12).fill(9)));
}

describe('encryptBackup', () => {
  it('writes the documented header', () => {
    expect(encryptText('zip').toString('hex', 0, 41)).toBe(
      ['414343414c4d4945', '01', '000003e8', '07'.repeat(16), '09'.repeat(12)].join(''),
    );
  });

  it('writes a file that Node decrypts with the header as associated data', () => {
    const file = encryptText('zip');
    const decipher = createDecipheriv(
      'aes-256-gcm',
      TEST_BACKUP_KEY.keyBytes,
      file.subarray(29, 41),
    )
      .setAAD(file.subarray(0, 41))
      .setAuthTag(file.subarray(-16));

    const plaintext = Buffer.concat([decipher.update(file.subarray(41, -16)), decipher.final()]);

    expect(plaintext.toString()).toBe('zip');
  });
});

describe('readKeyParameters', () => {
  it('accepts 2,000,000 iterations', () => {
    const file = encryptText('zip');
    file.writeUInt32BE(2_000_000, 9);

    expect(readKeyParameters(file).iterationCount).toBe(2_000_000);
  });

  it.each([0, 2_000_001, 0xffffffff])('rejects %i iterations', (iterationCount) => {
    const file = encryptText('zip');
    file.writeUInt32BE(iterationCount, 9);

    expect(() => readKeyParameters(file)).toThrow('iterationCount must be in [1, 2000000]');
  });
});
