// jszip does not expose the sizes and checksums that a zip declares. Restore needs them to refuse
// an oversized archive before inflating it. Offsets are from PKWARE's APPNOTE, 4.3.12 and 4.3.16.

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD = { entryCount: 10, directoryOffset: 16, length: 22 };

const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY = {
  crc32: 16,
  unzippedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  name: 46,
};

export interface ZipEntry {
  name: string;
  crc32: number;
  unzippedSizeBytes: number;
}

export function isZipFile(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';
}

function findEndRecord(view: DataView): number {
  // A comment of up to 65,535 bytes can follow the record.
  const lastOffset = view.byteLength - END_RECORD.length;
  for (let offset = lastOffset; offset >= Math.max(lastOffset - 0xffff, 0); offset--) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) {
      return offset;
    }
  }
  throw new Error('zip must have an end of central directory record');
}

/** Returns the entries that `zipBytes` declares. Throws if its central directory is damaged. */
export function listZipEntries(zipBytes: Uint8Array): ZipEntry[] {
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.byteLength);
  const endRecordOffset = findEndRecord(view);
  const entryCount = view.getUint16(endRecordOffset + END_RECORD.entryCount, true);
  let offset = view.getUint32(endRecordOffset + END_RECORD.directoryOffset, true);

  const entries: ZipEntry[] = [];
  while (entries.length < entryCount) {
    if (view.getUint32(offset, true) !== ENTRY_SIGNATURE) {
      throw new Error(`zip must have a central directory entry at offset ${offset}`);
    }
    const nameEndOffset = offset + ENTRY.name + view.getUint16(offset + ENTRY.nameLength, true);
    entries.push({
      name: new TextDecoder().decode(zipBytes.subarray(offset + ENTRY.name, nameEndOffset)),
      crc32: view.getUint32(offset + ENTRY.crc32, true),
      unzippedSizeBytes: view.getUint32(offset + ENTRY.unzippedSize, true),
    });
    offset =
      nameEndOffset +
      view.getUint16(offset + ENTRY.extraLength, true) +
      view.getUint16(offset + ENTRY.commentLength, true);
  }
  return entries;
}
