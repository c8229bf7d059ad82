import type { HapticKind, Haptics } from '../src/types/device';

export interface FakeHaptics extends Haptics {
  playedKinds: HapticKind[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedKinds: HapticKind[] = [];
  return {
    playedKinds,
    async playHaptic(kind) {
      playedKinds.push(kind);
    },
  };
}
