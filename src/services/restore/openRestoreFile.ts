import { decryptBackup, isBackupFile, readKeyParameters } from '../../domain/backup/envelope';
import type { KeyParameters } from '../../types/backup';
import type { Dependencies } from '../../types/dependencies';
import type { Journal } from '../../types/journal';
import { deriveBackupKey, KEY_DERIVATION_PROGRESS_RATIO } from '../backup/deriveBackupKey';
import { decodeJournalZip } from '../journal/journalArchive';
import { type LoadedFile, pickAndReadFile } from '../journal/pickFile';
import { scaleProgress, type TaskOptions } from '../progress';

export interface RestoreFile extends LoadedFile {
  /** Null if the file is not encrypted. */
  keyParameters: KeyParameters | null;
}

/** Returns null if the user cancels. A bad header rejects here, before a passphrase is asked. */
export async function pickRestoreFile(dependencies: Dependencies): Promise<RestoreFile | null> {
  const file = await pickAndReadFile(dependencies);
  if (file === null) {
    return null;
  }
  return {
    ...file,
    keyParameters: isBackupFile(file.bytes) ? readKeyParameters(file.bytes) : null,
  };
}

/**
 * Returns the validated journal of a backup or an export, or null if `signal` aborts. Rejects with
 * a `FileError`. An export ignores `passphrase`.
 */
export async function openRestoreFile(
  { bytes, keyParameters }: RestoreFile,
  passphrase: string,
  { signal, onProgress }: TaskOptions = {},
): Promise<Journal | null> {
  const unzipStartRatio = keyParameters === null ? 0 : KEY_DERIVATION_PROGRESS_RATIO;
  let zipBytes = bytes;
  if (keyParameters !== null) {
    const key = await deriveBackupKey(passphrase, keyParameters, {
      signal,
      onProgress: scaleProgress(onProgress, 0, unzipStartRatio),
    });
    if (key === null) {
      return null;
    }
    zipBytes = decryptBackup(bytes, key);
  }
  const journal = await decodeJournalZip(zipBytes, scaleProgress(onProgress, unzipStartRatio, 1));
  return signal?.aborted ? null : journal;
}
