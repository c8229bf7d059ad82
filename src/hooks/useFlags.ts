import { useDependencies } from '../contexts/DependenciesContext';
import type { Flags } from '../services/settings/flags';
import { updateFlags, useFlagsStore } from '../stores/flagsStore';

export function useFlags(): { flags: Flags; setFlags(changes: Partial<Flags>): void } {
  const dependencies = useDependencies();
  const flags = useFlagsStore((state) => state.flags);
  return { flags, setFlags: (changes) => updateFlags(dependencies, changes) };
}
