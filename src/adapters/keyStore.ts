import * as SecureStore from 'expo-secure-store';
import type { KeyStore } from '../types/backup';

const ITEM_NAME = 'backupKey';

/** The background task can read the key on a locked phone, and no other device ever gets it. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createKeyStore(): KeyStore {
  return {
    getKey: () => SecureStore.getItemAsync(ITEM_NAME, OPTIONS),
    setKey: (serializedKey) => SecureStore.setItemAsync(ITEM_NAME, serializedKey, OPTIONS),
    deleteKey: () => SecureStore.deleteItemAsync(ITEM_NAME, OPTIONS),
  };
}
