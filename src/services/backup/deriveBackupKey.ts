import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { _SHA256 as Sha256 } from '@noble/hashes/sha2.js';
import { type CHash, createHasher } from '@noble/hashes/utils.js';
import { KEY_BYTE_COUNT } from '../../domain/backup/envelope';
import { normalizePassphrase } from '../../domain/backup/passphrase';
import type { BackupKey, KeyParameters } from '../../types/backup';
import type { TaskOptions } from '../progress';
import { TIME_SLICE_MS } from '../timeSlices';

/** The part of a progress bar that the derivation takes in a setup or a restore. */
export const KEY_DERIVATION_PROGRESS_RATIO = 0.9;

/** An iteration is one HMAC: an inner and an outer digest. */
const DIGESTS_PER_ITERATION = 2;
const DIGESTS_PER_CHECKPOINT = 10_000;

/** Returns SHA-256 that calls `onCheckpoint` every `DIGESTS_PER_CHECKPOINT` digests. */
function createCountingSha256(onCheckpoint: (digestCount: number) => void): CHash {
  let digestCount = 0;

  class CountingSha256 extends Sha256 {
    override digestInto(output: Uint8Array): void {
      super.digestInto(output);
      if (++digestCount % DIGESTS_PER_CHECKPOINT === 0) {
        onCheckpoint(digestCount);
      }
    }
  }

  return createHasher(() => new CountingSha256());
}

/**
 * Runs PBKDF2-HMAC-SHA256, which takes tens of seconds on a phone. Returns null if `signal` aborts.
 * `pbkdf2Async` has no option for progress or cancellation, so the hash that it calls provides both.
 */
export async function deriveBackupKey(
  passphrase: string,
  { iterationCount, salt }: KeyParameters,
  { signal, onProgress }: TaskOptions = {},
): Promise<BackupKey | null> {
  const sha256 = createCountingSha256((digestCount) => {
    if (signal?.aborted) {
      throw new Error('signal aborted the key derivation');
    }
    onProgress?.(digestCount / (iterationCount * DIGESTS_PER_ITERATION));
  });

  try {
    const keyBytes = await pbkdf2Async(sha256, normalizePassphrase(passphrase), salt, {
      c: iterationCount,
      dkLen: KEY_BYTE_COUNT,
      asyncTick: TIME_SLICE_MS,
    });
    return { iterationCount, salt, keyBytes };
  } catch (error) {
    if (signal?.aborted) {
      return null;
    }
    throw error;
  }
}
