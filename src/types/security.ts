/** `notEnrolled` means that the device has no screen lock. */
export type AuthenticationResult = 'succeeded' | 'cancelled' | 'failed' | 'notEnrolled';

export interface AuthenticationPrompt {
  promptMessage: string;
  cancelLabel: string;
}

export interface DeviceSecurity {
  /** Asks for the device's biometrics or passcode. */
  authenticateUser(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
  /** Keeps the app's directories out of the operating system's backups. */
  excludeFromSystemBackup(): Promise<void>;
  /** Blanks the app switcher's image on a platform that takes it before the app can draw a cover. */
  hideAppSwitcherPreview(): Promise<void>;
}
