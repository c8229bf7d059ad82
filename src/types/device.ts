import type { Unsubscribe } from './primitives';
import type { Language } from './settings';

/** The only source of the current time and of the device's time zone. */
export interface Clock {
  getTimestampMs(): number;
  /** Returns the offset of the device's time zone at `timestampMs`, in minutes east of UTC. */
  getUtcOffsetMin(timestampMs: number): number;
}

export interface RandomSource {
  createId(): string;
  /** Returns cryptographically secure bytes. */
  getRandomBytes(byteCount: number): Uint8Array;
}

export type HapticKind = 'selection' | 'success';

export interface Haptics {
  playHaptic(kind: HapticKind): Promise<void>;
}

/** Small display flags. Health data never goes here. */
export interface FlagStore {
  getFlag(key: string): Promise<string | null>;
  setFlag(key: string, value: string): Promise<void>;
  clearFlags(): Promise<void>;
}

export interface DeviceLocale {
  /** The first of the user's languages that the app supports, or English. */
  language: Language;
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  uses24HourClock: boolean;
}

export type AppStatus = 'active' | 'inactive' | 'background';

/** `denied` means that only the system settings can grant the permission. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Device {
  appVersion: string;
  getLocale(): DeviceLocale;
  getAppStatus(): AppStatus;
  addAppStatusListener(listener: (status: AppStatus) => void): Unsubscribe;
  hideSplashScreen(): void;
  openSystemSettings(): Promise<void>;
  /** Shows `phoneNumber` in the phone app; the user places the call. */
  openDialer(phoneNumber: string): Promise<void>;
}
