import type { FlagStore } from '../src/types/device';

export function createFakeFlagStore(): FlagStore {
  const flags = new Map<string, string>();
  return {
    getFlag: async (key) => flags.get(key) ?? null,
    async setFlag(key, value) {
      flags.set(key, value);
    },
    clearFlags: async () => flags.clear(),
  };
}
