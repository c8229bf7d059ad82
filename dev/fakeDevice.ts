import type { AppStatus, Device, DeviceLocale } from '../src/types/device';

export interface FakeDevice extends Device {
  locale: DeviceLocale;
  systemSettingsOpenCount: number;
  dialedNumbers: string[];
  emitAppStatus(status: AppStatus): void;
}

export function createFakeDevice(): FakeDevice {
  const listeners = new Set<(status: AppStatus) => void>();
  let appStatus: AppStatus = 'active';
  const device: FakeDevice = {
    appVersion: '1.0.0',
    locale: { language: 'en', regionCode: 'FR', uses24HourClock: true },
    systemSettingsOpenCount: 0,
    dialedNumbers: [],
    getLocale: () => device.locale,
    getAppStatus: () => appStatus,
    hideSplashScreen: () => undefined,
    addAppStatusListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openSystemSettings() {
      device.systemSettingsOpenCount++;
    },
    async openDialer(phoneNumber) {
      device.dialedNumbers.push(phoneNumber);
    },
    emitAppStatus(status) {
      appStatus = status;
      listeners.forEach((listener) => listener(status));
    },
  };
  return device;
}
