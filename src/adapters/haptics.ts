import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../types/device';

export function createHaptics(): Haptics {
  return {
    playHaptic: (kind) =>
      kind === 'success' ? notificationAsync(NotificationFeedbackType.Success) : selectionAsync(),
  };
}
