import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FlagStore } from '../types/device';

/** `namespace` keeps the dev entry's flags apart from those of a real journal on the same phone. */
export function createFlagStore(namespace: string): FlagStore {
  const prefix = `${namespace}/`;
  return {
    getFlag: (key) => AsyncStorage.getItem(prefix + key),
    setFlag: (key, value) => AsyncStorage.setItem(prefix + key, value),
    async clearFlags() {
      const keys = await AsyncStorage.getAllKeys();
      await Promise.all(
        keys.filter((key) => key.startsWith(prefix)).map((key) => AsyncStorage.removeItem(key)),
      );
    },
  };
}
