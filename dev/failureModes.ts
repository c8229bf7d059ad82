export const FAILURE_MODES = ['none', 'throw', 'hang', 'empty'] as const;

/** `empty` resolves every call with null. */
export type FailureMode = (typeof FAILURE_MODES)[number];

/** The adapters with asynchronous methods, the database aside. */
export const FALLIBLE_ADAPTER_NAMES = [
  'weather',
  'location',
  'health',
  'notifications',
  'haptics',
  'flags',
  'files',
  'printer',
  'backupDrive',
  'keyStore',
  'security',
  'surfaces',
] as const;

/** Returns a copy of `adapter` whose methods, listeners aside, fail as `getMode` says at each call. */
export function applyFailureMode<Adapter extends object>(
  adapterName: string,
  adapter: Adapter,
  getMode: () => FailureMode,
): Adapter {
  function wrapMethod(methodName: string, method: (...args: unknown[]) => unknown): unknown {
    return (...args: unknown[]): unknown => {
      switch (getMode()) {
        case 'none':
          return method(...args);
        case 'throw':
          return Promise.reject(new Error(`simulated failure of ${adapterName}.${methodName}`));
        case 'hang':
          return new Promise(() => undefined);
        case 'empty':
          return Promise.resolve(null);
      }
    };
  }

  const entries = Object.entries(adapter).map(([key, value]) => [
    key,
    typeof value === 'function' && !key.endsWith('Listener') ? wrapMethod(key, value) : value,
  ]);
  return Object.fromEntries(entries);
}
