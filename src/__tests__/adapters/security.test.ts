import { authenticateAsync } from 'expo-local-authentication';
import { createDeviceSecurity } from '../../adapters/security';

jest.mock('react-native', () => ({}));
jest.mock('expo', () => ({}));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-screen-capture', () => ({}));
jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

describe('authenticateUser', () => {
  it.each([
    [{ success: true }, 'succeeded'],
    [{ success: false, error: 'user_cancel' }, 'cancelled'],
    [{ success: false, error: 'not_enrolled' }, 'notEnrolled'],
    [{ success: false, error: 'passcode_not_set' }, 'notEnrolled'],
    [{ success: false, error: 'lockout' }, 'failed'],
  ] as const)('maps %j to %s', async (libraryResult, expectedResult) => {
    jest.mocked(authenticateAsync).mockResolvedValue(libraryResult);
    const prompt = { promptMessage: 'Confirm', cancelLabel: 'Cancel' };

    expect(await createDeviceSecurity().authenticateUser(prompt)).toBe(expectedResult);
  });
});
