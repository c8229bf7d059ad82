import type { KeyStore } from '../src/types/backup';
import type { FlagStore } from '../src/types/device';
import { createFakeFlagStore } from './fakeFlags';

const FLAG_KEY = 'backupKey';

/** Keeps the key unprotected in `storage`, which must hold nothing else. */
export function createFakeKeyStore(storage: FlagStore = createFakeFlagStore()): KeyStore {
  return {
    getKey: () => storage.getFlag(FLAG_KEY),
    setKey: (serializedKey) => storage.setFlag(FLAG_KEY, serializedKey),
    deleteKey: () => storage.clearFlags(),
  };
}
