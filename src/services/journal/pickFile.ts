import { BYTES_PER_MB, FILE_TIMEOUT_MS, MAX_FILE_SIZE_MB } from '../../constants/fileLimits';
import { FileError } from '../../domain/fileError';
import type { Dependencies } from '../../types/dependencies';
import { applyTimeout } from '../timeout';

export interface LoadedFile {
  name: string;
  bytes: Uint8Array;
}

/**
 * Opens the system picker and reads the file. Returns null if the user cancels. Rejects with a
 * `tooLarge` `FileError`, before reading, if the file exceeds `MAX_FILE_SIZE_MB`.
 */
export async function pickAndReadFile({ files }: Dependencies): Promise<LoadedFile | null> {
  const file = await files.pickFile();
  if (file === null) {
    return null;
  }
  if (file.sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new FileError(
      'tooLarge',
      `file size must be at most ${MAX_FILE_SIZE_MB} MB, got ${file.sizeBytes} bytes`,
    );
  }
  const bytes = await applyTimeout(file.readBytes(), 'file.readBytes', FILE_TIMEOUT_MS);
  return { name: file.name, bytes };
}
