import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './app/App';
import { registerBackgroundTask } from './src/adapters/backgroundTask';
import { createBackupDrive } from './src/adapters/backupDrive';
import { createSystemClock } from './src/adapters/clock';
import { createDevice } from './src/adapters/device';
import { createFileExchange } from './src/adapters/fileExchange';
import { createFlagStore } from './src/adapters/flagStore';
import { createHaptics } from './src/adapters/haptics';
import { createHealthSource } from './src/adapters/health/healthSource';
import { createKeyStore } from './src/adapters/keyStore';
import { createLocationSource } from './src/adapters/location';
import { createNativeComponents } from './src/adapters/nativeComponents';
import { createNotificationScheduler } from './src/adapters/notifications';
import { createPdfPrinter } from './src/adapters/pdfPrinter';
import { createRandomSource } from './src/adapters/random';
import { createDeviceSecurity } from './src/adapters/security';
import { openSqliteConnection } from './src/adapters/sqliteConnection';
import { registerStartRequestTask } from './src/adapters/surfaces/startRequestTask';
import { createSurfaceBridge } from './src/adapters/surfaces/surfaceBridge';
import { createWeatherSource } from './src/adapters/weather/weatherSource';
import { createDatabase } from './src/data/database';
import { toError } from './src/domain/errors';
import { getTranslator } from './src/i18n';
import { runPeriodicJobs } from './src/services/jobs/runJobs';
import { createInitialSettings } from './src/services/settings/createInitialSettings';
import { runStartRequestJobs } from './src/services/surfaces/runStartRequestJobs';
import { recordOutcome } from './src/stores/failureStore';
import type { AppDependencies } from './src/types/dependencies';

const clock = createSystemClock();
const device = createDevice();
const t = getTranslator(device.getLocale().language);

const dependencies: AppDependencies = {
  database: createDatabase({
    openConnection: () => openSqliteConnection('accalmie.db'),
    createInitialSettings: () => createInitialSettings(clock, device),
  }),
  clock,
  device,
  random: createRandomSource(),
  flags: createFlagStore('accalmie'),
  haptics: createHaptics(),
  notifications: createNotificationScheduler(t('reminders.channelName')),
  weather: createWeatherSource(),
  location: createLocationSource(),
  health: createHealthSource(),
  files: createFileExchange(),
  printer: createPdfPrinter(),
  backupDrive: createBackupDrive(),
  keyStore: createKeyStore(),
  security: createDeviceSecurity(),
  surfaces: createSurfaceBridge(),
  components: createNativeComponents(),
};

// The system runs these two without mounting App. They share its database connection.
registerStartRequestTask(() => runStartRequestJobs(dependencies));
registerBackgroundTask(() => runPeriodicJobs(dependencies)).catch((error: unknown) =>
  recordOutcome('backgroundTask', toError(error)),
);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { dependencies }));
