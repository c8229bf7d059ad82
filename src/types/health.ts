import type { TimeRange } from './timeRange';

export const MEASUREMENT_TYPES = [
  'sleep',
  'hrv',
  'restingHr',
  'wristTemperature',
  'activeEnergy',
  'workouts',
] as const;
export const HEALTH_DATA_TYPES = [...MEASUREMENT_TYPES, 'menstrualFlow'] as const;

export type MeasurementType = (typeof MEASUREMENT_TYPES)[number];
export type HealthDataType = (typeof HEALTH_DATA_TYPES)[number];

export type HealthStore = 'healthKit' | 'healthConnect';

/** `asleep` is sleep of an unknown stage. */
export type SleepStage = 'inBed' | 'awake' | 'asleep' | 'light' | 'deep' | 'rem';

export interface SleepSample extends TimeRange {
  /** Identifies the app or device that recorded the sample. */
  sourceId: string;
  stage: SleepStage;
}

export interface PointSample {
  timestampMs: number;
  value: number;
}

export interface TemperatureSample extends TimeRange {
  /** Absolute in HealthKit; differences from the user's baseline in Health Connect. */
  valuesC: number[];
}

export interface EnergySample extends TimeRange {
  sourceId: string;
  energyKcal: number;
}

export interface WorkoutSample extends TimeRange {
  /** Excludes pauses where the store reports them. */
  durationMin: number;
  energyKcal: number | null;
  averageMets: number | null;
}

export interface MenstrualFlowSample {
  timestampMs: number;
  /** The offset in force where the sample was logged, if the store has it. */
  utcOffsetMin: number | null;
  /** Null when the store does not say whether this is the first day of a period. */
  isCycleStart: boolean | null;
}

export interface HealthSamples {
  sleep: SleepSample[];
  /** In milliseconds: SDNN in HealthKit, RMSSD in Health Connect. */
  hrv: PointSample[];
  /** In beats per minute. */
  restingHr: PointSample[];
  wristTemperature: TemperatureSample[];
  activeEnergy: EnergySample[];
  workouts: WorkoutSample[];
  menstrualFlow: MenstrualFlowSample[];
}

export type HealthReaders = {
  [Type in HealthDataType]: (range: TimeRange) => Promise<HealthSamples[Type]>;
};

/** Read-only access to the phone's health store. */
export interface HealthSource {
  store: HealthStore;
  /**
   * Returns null on a device without the store. HealthKit hides refusals: it lists every type that
   * the user was asked about, and a refused type has no samples.
   */
  listReadableTypes(): Promise<HealthDataType[] | null>;
  requestPermission(types: HealthDataType[]): Promise<void>;
  readSamples<Type extends HealthDataType>(
    type: Type,
    range: TimeRange,
  ): Promise<HealthSamples[Type]>;
  /** Opens the store's own app, where the user can change an earlier answer. */
  openSettings(): Promise<void>;
}
