import { Platform } from 'react-native';
import { create } from 'zustand';
import { createDevice } from '../src/adapters/device';
import { createFileExchange } from '../src/adapters/fileExchange';
import { createFlagStore } from '../src/adapters/flagStore';
import { createNativeComponents } from '../src/adapters/nativeComponents';
import { createRandomSource } from '../src/adapters/random';
import { openSqliteConnection } from '../src/adapters/sqliteConnection';
import { createDatabase } from '../src/data/database';
import { createInitialSettings } from '../src/services/settings/createInitialSettings';
import type { AppDependencies } from '../src/types/dependencies';
import type { PermissionStatus } from '../src/types/device';
import { createFakeHealthSource } from '../test/fakeHealth';
import { BROWSER_COMPONENTS } from './browser/browserComponents';
import { createBrowserFileExchange } from './browser/browserFiles';
import { createDevBackupDrive, createDevKeyStore } from './devBackup';
import { createDevPdfPrinter } from './devPrinter';
import { applyFailureMode, type FailureMode } from './failureModes';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeLocationSource } from './fakeLocation';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from './fakeNotifications';
import { createFakeDeviceSecurity } from './fakeSecurity';
import { createFakeSurfaceBridge, type FakeSurfaceBridge } from './fakeSurfaces';
import { createFakeWeatherSource } from './fakeWeather';

/** Not the production name, so that a scenario cannot replace a real journal on the same phone. */
const STORAGE_NAME = 'accalmie-dev';

/** The failure mode of each adapter, by its key in `Dependencies`. */
export const useFailureModeStore = create<Record<string, FailureMode>>(() => ({}));

/** The app's dependencies, and the fakes behind them that the dev panel controls. */
export interface DevEnvironment {
  dependencies: AppDependencies;
  clock: FakeClock;
  notifications: FakeNotificationScheduler;
  surfaces: FakeSurfaceBridge;
  setPermissionStatuses(status: PermissionStatus): void;
}

function makeFallible<Adapter extends object>(
  name: keyof AppDependencies,
  adapter: Adapter,
): Adapter {
  return applyFailureMode(name, adapter, () => useFailureModeStore.getState()[name] ?? 'none');
}

export function createDevEnvironment(): DevEnvironment {
  const isBrowser = Platform.OS === 'web';
  const clock = createFakeClock();
  const device = createDevice();
  const files = isBrowser ? createBrowserFileExchange() : createFileExchange();
  const health = createFakeHealthSource(clock);
  const location = createFakeLocationSource();
  const notifications = createFakeNotificationScheduler();
  const surfaces = createFakeSurfaceBridge();
  const database = createDatabase({
    openConnection: () => openSqliteConnection(`${STORAGE_NAME}.db`),
    createInitialSettings: () => createInitialSettings(clock, device),
  });

  return {
    clock,
    notifications,
    surfaces,
    setPermissionStatuses: (status) =>
      [health, location, notifications].forEach((fake) => fake.setPermissionStatus(status)),
    dependencies: {
      clock,
      device,
      random: createRandomSource(),
      components: isBrowser ? BROWSER_COMPONENTS : createNativeComponents(),
      database: makeFallible('database', database),
      flags: makeFallible('flags', createFlagStore(STORAGE_NAME)),
      haptics: makeFallible('haptics', createFakeHaptics()),
      notifications: makeFallible('notifications', notifications),
      weather: makeFallible('weather', { ...createFakeWeatherSource(), attribution: null }),
      location: makeFallible('location', location),
      health: makeFallible('health', health),
      files: makeFallible('files', files),
      printer: makeFallible('printer', createDevPdfPrinter(files)),
      backupDrive: makeFallible('backupDrive', createDevBackupDrive()),
      keyStore: makeFallible('keyStore', createDevKeyStore()),
      security: makeFallible('security', createFakeDeviceSecurity()),
      surfaces: makeFallible('surfaces', surfaces),
    },
  };
}
