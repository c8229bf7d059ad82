import type { BackupDrive, KeyStore } from './backup';
import type { Database } from './database';
import type { Clock, Device, FlagStore, Haptics, RandomSource } from './device';
import type { FileExchange } from './files';
import type { HealthSource } from './health';
import type { LocationSource } from './location';
import type { NativeComponents } from './nativeComponents';
import type { NotificationScheduler } from './notifications';
import type { PdfPrinter } from './printer';
import type { DeviceSecurity } from './security';
import type { SurfaceBridge } from './surfaces';
import type { WeatherSource } from './weather';

/** Everything that services use outside their own code. An entry point creates it. */
export interface Dependencies {
  database: Database;
  clock: Clock;
  random: RandomSource;
  device: Device;
  flags: FlagStore;
  haptics: Haptics;
  notifications: NotificationScheduler;
  weather: WeatherSource;
  location: LocationSource;
  health: HealthSource;
  files: FileExchange;
  printer: PdfPrinter;
  backupDrive: BackupDrive;
  keyStore: KeyStore;
  security: DeviceSecurity;
  surfaces: SurfaceBridge;
}

export interface AppDependencies extends Dependencies {
  components: NativeComponents;
}
