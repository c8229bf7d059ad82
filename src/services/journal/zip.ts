import { concatBytes } from '@noble/ciphers/utils.js';
import JSZip from 'jszip';
import { BYTES_PER_MB, MAX_UNZIPPED_SIZE_MB } from '../../constants/fileLimits';
import { toError } from '../../domain/errors';
import { FileError } from '../../domain/fileError';
import { isZipFile, listZipEntries, type ZipEntry } from '../../domain/zip/centralDirectory';
import { updateCrc32 } from '../../domain/zip/crc32';
import type { ProgressListener } from '../progress';
import { createTimeSlicer } from '../timeSlices';

/** Higher levels take much longer on a phone, for a slightly smaller file. */
export const ZIP_OPTIONS = {
  type: 'uint8array',
  compression: 'DEFLATE',
  compressionOptions: { level: 1 },
} as const;

type ByteStream = JSZip.JSZipStreamHelper<Uint8Array>;

/** jszip documents `internalStream` but leaves it out of its type declarations. */
interface StreamableFile extends JSZip.JSZipObject {
  internalStream(type: 'uint8array'): ByteStream;
}

/** Pauses `stream` once per time slice, which jszip's promises never do. Stops if `onChunk` throws. */
function consumeStream(
  stream: ByteStream,
  onChunk: (chunk: Uint8Array) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  const slicer = createTimeSlicer();
  let hasFailed = false;

  return new Promise((resolve, reject) => {
    function stopStream(error: unknown): void {
      hasFailed = true;
      stream.pause();
      reject(error);
    }

    async function handleChunk(chunk: Uint8Array, percent: number): Promise<void> {
      onChunk(chunk);
      if (slicer.isSliceExpired()) {
        stream.pause();
        onProgress?.(percent / 100);
        await slicer.startNextSlice();
        if (!hasFailed) {
          stream.resume();
        }
      }
    }

    stream
      .on('data', (chunk, { percent }) => handleChunk(chunk, percent).catch(stopStream))
      .on('error', stopStream)
      .on('end', resolve)
      .resume();
  });
}

/** Returns a zip of UTF-8 text files. */
export async function createZip(
  textsByFileName: Record<string, string>,
  onProgress?: ProgressListener,
): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [fileName, text] of Object.entries(textsByFileName)) {
    zip.file(fileName, new TextEncoder().encode(text));
  }
  const chunks: Uint8Array[] = [];
  // Without streamFiles, jszip emits nothing until it has compressed a whole file.
  const stream = zip.generateInternalStream({ ...ZIP_OPTIONS, streamFiles: true });
  await consumeStream(stream, (chunk) => chunks.push(chunk), onProgress);
  onProgress?.(1);
  return concatBytes(...chunks);
}

function assertUnzippedSize(entries: ZipEntry[]): void {
  const sizeBytes = entries.reduce((sum, entry) => sum + entry.unzippedSizeBytes, 0);
  if (sizeBytes > MAX_UNZIPPED_SIZE_MB * BYTES_PER_MB) {
    throw new FileError(
      'tooLarge',
      `unzipped size must be at most ${MAX_UNZIPPED_SIZE_MB} MB, got ${sizeBytes} bytes`,
    );
  }
}

async function inflateText(
  file: StreamableFile,
  entry: ZipEntry,
  onProgress?: ProgressListener,
): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const textParts: string[] = [];
  let sizeBytes = 0;
  let crc32 = 0;

  function appendChunk(chunk: Uint8Array): void {
    sizeBytes += chunk.length;
    if (sizeBytes > entry.unzippedSizeBytes) {
      throw new Error(`${entry.name} exceeds its declared ${entry.unzippedSizeBytes} bytes`);
    }
    crc32 = updateCrc32(crc32, chunk);
    textParts.push(decoder.decode(chunk, { stream: true }));
  }

  await consumeStream(file.internalStream('uint8array'), appendChunk, onProgress);
  if (crc32 !== entry.crc32) {
    throw new Error(`CRC-32 of ${entry.name} must be ${entry.crc32}, got ${crc32}`);
  }
  return textParts.join('') + decoder.decode();
}

/** Returns the UTF-8 text of the entry `fileName`, or rejects with a `FileError`. */
export async function readZipText(
  zipBytes: Uint8Array,
  fileName: string,
  onProgress?: ProgressListener,
): Promise<string> {
  if (!isZipFile(zipBytes)) {
    throw new FileError('unknownFormat', 'file must start with a zip signature');
  }
  try {
    const entries = listZipEntries(zipBytes);
    assertUnzippedSize(entries);
    const entry = entries.find(({ name }) => name === fileName);
    const file = entry && (await JSZip.loadAsync(zipBytes)).file(fileName);
    if (!entry || !file) {
      throw new FileError('unknownFormat', `zip must contain ${fileName}`);
    }
    return await inflateText(file as StreamableFile, entry, onProgress);
  } catch (error) {
    throw error instanceof FileError
      ? error
      : new FileError('invalidContent', toError(error).message);
  }
}
