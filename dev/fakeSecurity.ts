import type { AuthenticationResult, DeviceSecurity } from '../src/types/security';

export interface FakeDeviceSecurity extends DeviceSecurity {
  /** What `authenticateUser` returns, without showing a prompt. */
  authenticationResult: AuthenticationResult;
}

export function createFakeDeviceSecurity(): FakeDeviceSecurity {
  const security: FakeDeviceSecurity = {
    authenticationResult: 'succeeded',
    authenticateUser: async () => security.authenticationResult,
    excludeFromSystemBackup: async () => undefined,
    hideAppSwitcherPreview: async () => undefined,
  };
  return security;
}
