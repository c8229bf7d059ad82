import { useDependencies } from '../contexts/DependenciesContext';
import type { HapticKind } from '../types/device';

export function useHaptic(): (kind: HapticKind) => void {
  const { haptics } = useDependencies();
  // A haptic only repeats what the screen shows, so its failure is not worth a message.
  return (kind) => void haptics.playHaptic(kind).catch(() => undefined);
}
