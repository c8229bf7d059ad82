import { create } from 'zustand';
import { toError } from '../domain/errors';
import { DEFAULT_FLAGS, type Flags, loadFlags, saveFlags } from '../services/settings/flags';
import type { Dependencies } from '../types/dependencies';
import { recordOutcome } from './failureStore';

interface FlagsState {
  flags: Flags;
  isLoaded: boolean;
}

export const useFlagsStore = create<FlagsState>(() => ({ flags: DEFAULT_FLAGS, isLoaded: false }));

export async function initializeFlags(dependencies: Dependencies): Promise<void> {
  try {
    useFlagsStore.setState({ flags: await loadFlags(dependencies), isLoaded: true });
  } catch (error) {
    useFlagsStore.setState({ flags: DEFAULT_FLAGS, isLoaded: true });
    recordOutcome('flags', toError(error));
  }
}

/** Applies `changes` at once and stores them in the background. */
export function updateFlags(dependencies: Dependencies, changes: Partial<Flags>): void {
  const flags = { ...useFlagsStore.getState().flags, ...changes };
  useFlagsStore.setState({ flags });
  saveFlags(dependencies, flags).then(
    () => recordOutcome('flags', null),
    (error: unknown) => recordOutcome('flags', toError(error)),
  );
}
