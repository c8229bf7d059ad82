import { getRandomValues, randomUUID } from 'expo-crypto';
import type { RandomSource } from '../types/device';

export function createRandomSource(): RandomSource {
  return {
    createId: () => randomUUID(),
    // expo-crypto's getRandomBytes can fall back to Math.random in development builds.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  };
}
