// The backup file: a header, then a zip encrypted with AES-256-GCM. See docs/data-formats.md.
import { gcm } from '@noble/ciphers/aes.js';
import { concatBytes, equalBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import type { BackupKey, KeyParameters } from '../../types/backup';
import { FileError } from '../fileError';

export const ITERATION_COUNT = 600_000;
export const KEY_BYTE_COUNT = 32;
export const SALT_BYTE_COUNT = 16;
export const NONCE_BYTE_COUNT = 12;

const MAGIC_BYTES = utf8ToBytes('ACCALMIE');
const ENVELOPE_VERSION = 1;
const MAX_ITERATION_COUNT = 2_000_000;
const TAG_BYTE_COUNT = 16;
const OFFSETS = { version: 8, iterationCount: 9, salt: 13, nonce: 29, ciphertext: 41 };

export function isBackupFile(bytes: Uint8Array): boolean {
  return equalBytes(bytes.subarray(0, MAGIC_BYTES.length), MAGIC_BYTES);
}

/** Reads the header of a file that passed `isBackupFile`, or throws a `FileError`. */
export function readKeyParameters(backupBytes: Uint8Array): KeyParameters {
  const minByteCount = OFFSETS.ciphertext + TAG_BYTE_COUNT;
  if (backupBytes.length < minByteCount) {
    throw new FileError(
      'invalidContent',
      `backup must have at least ${minByteCount} bytes, got ${backupBytes.length}`,
    );
  }
  const header = new DataView(backupBytes.buffer, backupBytes.byteOffset, OFFSETS.ciphertext);
  const version = header.getUint8(OFFSETS.version);
  if (version > ENVELOPE_VERSION) {
    throw new FileError(
      'newerVersion',
      `envelope version must be at most ${ENVELOPE_VERSION}, got ${version}`,
    );
  }
  const iterationCount = header.getUint32(OFFSETS.iterationCount);
  if (iterationCount < 1 || iterationCount > MAX_ITERATION_COUNT) {
    throw new FileError(
      'invalidContent',
      `iterationCount must be in [1, ${MAX_ITERATION_COUNT}], got ${iterationCount}`,
    );
  }
  return { iterationCount, salt: backupBytes.subarray(OFFSETS.salt, OFFSETS.nonce) };
}

/** `nonce` must be new for every call with the same `key`. */
export function encryptBackup(zipBytes: Uint8Array, key: BackupKey, nonce: Uint8Array): Uint8Array {
  const header = new Uint8Array(OFFSETS.ciphertext);
  header.set(MAGIC_BYTES);
  header[OFFSETS.version] = ENVELOPE_VERSION;
  new DataView(header.buffer).setUint32(OFFSETS.iterationCount, key.iterationCount);
  header.set(key.salt, OFFSETS.salt);
  header.set(nonce, OFFSETS.nonce);
  return concatBytes(header, gcm(key.keyBytes, nonce, header).encrypt(zipBytes));
}

/** Returns the zip. A wrong key and a changed byte both throw a `decryptionFailed` `FileError`. */
export function decryptBackup(backupBytes: Uint8Array, key: BackupKey): Uint8Array {
  const header = backupBytes.subarray(0, OFFSETS.ciphertext);
  const cipher = gcm(key.keyBytes, header.subarray(OFFSETS.nonce), header);
  try {
    return cipher.decrypt(backupBytes.subarray(OFFSETS.ciphertext));
  } catch {
    throw new FileError('decryptionFailed', 'AES-GCM tag does not match the key and the content');
  }
}
