import { create } from 'zustand';
import type { Dependencies } from '../types/dependencies';
import type { AuthenticationPrompt, AuthenticationResult } from '../types/security';

/** `isAuthenticated` holds from a successful authentication until the app goes to the background. */
export const useAppLockStore = create(() => ({ isAuthenticated: false }));

export function revokeAuthentication(): void {
  useAppLockStore.setState({ isAuthenticated: false });
}

export async function authenticateUser(
  { security }: Dependencies,
  prompt: AuthenticationPrompt,
): Promise<AuthenticationResult> {
  const result = (await security.authenticateUser(prompt)) ?? 'failed';
  if (result === 'succeeded') {
    useAppLockStore.setState({ isAuthenticated: true });
  }
  return result;
}
