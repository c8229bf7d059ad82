import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = { success: 2_500, error: 8_000 };

/** Shows `message` briefly and announces it to the screen reader. */
export function showToast(type: 'success' | 'error', message: string, detail?: string): void {
  Toast.show({ type, text1: message, text2: detail, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}
