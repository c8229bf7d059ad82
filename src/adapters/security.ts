import { randomUUID } from 'expo-crypto';
import { authenticateAsync, type LocalAuthenticationError } from 'expo-local-authentication';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { getStorageModule } from '../../modules/accalmie-storage';
import type { AuthenticationResult, DeviceSecurity } from '../types/security';

const RESULTS_BY_ERROR: Partial<Record<LocalAuthenticationError, AuthenticationResult>> = {
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  not_enrolled: 'notEnrolled',
  passcode_not_set: 'notEnrolled',
};

export function createDeviceSecurity(): DeviceSecurity {
  return {
    async authenticateUser(prompt) {
      const result = await authenticateAsync(prompt);
      return result.success ? 'succeeded' : (RESULTS_BY_ERROR[result.error] ?? 'failed');
    },
    async excludeFromSystemBackup() {
      // On Android, the manifest declares the exclusion.
      if (Platform.OS === 'ios') {
        await getStorageModule().excludeFromBackup();
      }
    },
    async hideAppSwitcherPreview() {
      if (Platform.OS === 'android') {
        // The library ignores a key that it has seen, but a recreated activity needs the flag again.
        await preventScreenCaptureAsync(randomUUID());
      }
    },
  };
}
