import { randomBytes, randomUUID } from 'node:crypto';
import { createDatabase } from '../../src/data/database';
import { replaceJournal } from '../../src/data/journalRepository';
import { createInitialSettings } from '../../src/services/settings/createInitialSettings';
import type { Dependencies } from '../../src/types/dependencies';
import type { Journal } from '../../src/types/journal';
import type { Instant } from '../../src/types/primitives';
import { createFakeHealthSource, type FakeHealthSource } from '../../test/fakeHealth';
import { createFakeBackupDrive, type FakeBackupDrive } from '../fakeBackupDrive';
import { createFakeClock, type FakeClock } from '../fakeClock';
import { createFakeDevice, type FakeDevice } from '../fakeDevice';
import { createFakeFileExchange, type FakeFileExchange } from '../fakeFiles';
import { createFakeFlagStore } from '../fakeFlags';
import { createFakeHaptics, type FakeHaptics } from '../fakeHaptics';
import { createFakeKeyStore } from '../fakeKeyStore';
import { createFakeLocationSource, type FakeLocationSource } from '../fakeLocation';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from '../fakeNotifications';
import { createFakePdfPrinter, type FakePdfPrinter } from '../fakePrinter';
import { createFakeDeviceSecurity, type FakeDeviceSecurity } from '../fakeSecurity';
import { createFakeSurfaceBridge, type FakeSurfaceBridge } from '../fakeSurfaces';
import { createFakeWeatherSource, type FakeWeatherSource } from '../fakeWeather';
import { openSqlJsConnection, type SqlJsConnection } from './sqlJsConnection';

export interface NodeDependencies extends Dependencies {
  /** The connection behind `database`, for recording statements and injecting failures. */
  connection: SqlJsConnection;
  clock: FakeClock;
  device: FakeDevice;
  haptics: FakeHaptics;
  notifications: FakeNotificationScheduler;
  weather: FakeWeatherSource;
  location: FakeLocationSource;
  health: FakeHealthSource;
  files: FakeFileExchange;
  printer: FakePdfPrinter;
  backupDrive: FakeBackupDrive;
  security: FakeDeviceSecurity;
  surfaces: FakeSurfaceBridge;
}

export interface NodeDependencyOptions {
  now?: Instant;
  timeZone?: string;
  /** Without it, the database is that of a fresh install. */
  journal?: Journal;
}

/** Returns real SQLite and in-memory fakes, for tests, scripts and benchmarks. */
export async function createNodeDependencies({
  now,
  timeZone,
  journal,
}: NodeDependencyOptions = {}): Promise<NodeDependencies> {
  const connection = await openSqlJsConnection();
  const clock = createFakeClock({ now, timeZone });
  const device = createFakeDevice();
  const files = createFakeFileExchange();
  const database = createDatabase({
    openConnection: async () => connection,
    createInitialSettings: () => createInitialSettings(clock, device),
  });
  if (journal) {
    await database.runTransaction(() => replaceJournal(connection, journal));
  }

  return {
    connection,
    database,
    clock,
    device,
    files,
    random: {
      createId: () => randomUUID(),
      getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    },
    flags: createFakeFlagStore(),
    haptics: createFakeHaptics(),
    notifications: createFakeNotificationScheduler(),
    weather: createFakeWeatherSource(),
    location: createFakeLocationSource(),
    health: createFakeHealthSource(clock),
    printer: createFakePdfPrinter(files),
    backupDrive: createFakeBackupDrive(),
    keyStore: createFakeKeyStore(),
    security: createFakeDeviceSecurity(),
    surfaces: createFakeSurfaceBridge(),
  };
}
