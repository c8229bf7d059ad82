import JSZip from 'jszip';
import { createZip, readZipText } from '../../../services/journal/zip';

const LONG_TEXT = Array.from({ length: 20_000 }, (_value, index) => `é${index}🤕`).join('');

async function createZipWithDeclaredSize(unzippedSizeBytes: number) {
  const zipBytes = Buffer.from(await createZip({ 'a.txt': LONG_TEXT }));
  zipBytes.writeUInt32LE(unzippedSizeBytes, zipBytes.lastIndexOf('PK\x01\x02') + 24);
  return zipBytes;
}

afterEach(() => jest.restoreAllMocks());

describe('zip', () => {
  it('keeps characters that straddle two chunks', async () => {
    const zipBytes = await createZip({ 'a.txt': LONG_TEXT });

    expect(await readZipText(zipBytes, 'a.txt')).toBe(LONG_TEXT);
  });

  it('loses nothing when it pauses after every chunk', async () => {
    let nowMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));

    const zipBytes = await createZip({ 'a.txt': LONG_TEXT, 'empty.txt': '', 'b.txt': LONG_TEXT });

    expect(await readZipText(zipBytes, 'b.txt')).toBe(LONG_TEXT);
  });

  it('reads an archive with a comment and uncompressed entries', async () => {
    const zip = new JSZip().file('other.txt', 'x', { comment: 'note' }).file('a.txt', 'text');
    const zipBytes = await zip.generateAsync({ type: 'uint8array', comment: 'note' });

    expect(await readZipText(zipBytes, 'a.txt')).toBe('text');
  });

  it('refuses an archive that declares more than 200 MB', async () => {
    const zipBytes = await createZipWithDeclaredSize(200_000_001);

    await expect(readZipText(zipBytes, 'a.txt')).rejects.toMatchObject({ reason: 'tooLarge' });
  });

  it('stops inflating an entry that exceeds its declared size', async () => {
    const zipBytes = await createZipWithDeclaredSize(100);

    await expect(readZipText(zipBytes, 'a.txt')).rejects.toThrow(
      'a.txt exceeds its declared 100 bytes',
    );
  });

  it('never returns different text when one byte is changed', async () => {
    const text = '{"intensity":7,"notes":"Nausée","dose":"50 mg"}';
    const zipBytes = await createZip({ 'a.txt': text });
    const outcomes = new Set();

    for (let byteIndex = 0; byteIndex < zipBytes.length; byteIndex++) {
      const damagedBytes = zipBytes.slice();
      damagedBytes[byteIndex] ^= 1;
      outcomes.add(await readZipText(damagedBytes, 'a.txt').catch((error) => error.name));
    }

    expect(outcomes).toEqual(new Set([text, 'FileError']));
  });
});
