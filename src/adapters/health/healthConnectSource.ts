import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  type RecordResult,
  type RecordType,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
} from 'react-native-health-connect';
import { z } from 'zod';
import { getDurationMs } from '../../domain/context/timeRanges';
import { MS_PER_MINUTE } from '../../domain/instants';
import {
  HEALTH_DATA_TYPES,
  type HealthDataType,
  type HealthReaders,
  type HealthSource,
  type MenstrualFlowSample,
  type SleepSample,
  type SleepStage,
} from '../../types/health';
import type { TimeRange } from '../../types/timeRange';

/** The permission of `MenstruationFlow` also covers `MenstruationPeriod`. */
const RECORD_TYPES = {
  sleep: 'SleepSession',
  hrv: 'HeartRateVariabilityRmssd',
  restingHr: 'RestingHeartRate',
  wristTemperature: 'SkinTemperature',
  activeEnergy: 'ActiveCaloriesBurned',
  workouts: 'ExerciseSession',
  menstrualFlow: 'MenstruationFlow',
} as const satisfies Record<HealthDataType, RecordType>;

/** `SleepSessionRecord.STAGE_TYPE_AWAKE_IN_BED`, which the library's constants lack. */
const AWAKE_IN_BED = 7;

const SLEEP_STAGES: Record<number, SleepStage> = {
  [SleepStageType.AWAKE]: 'awake',
  [SleepStageType.OUT_OF_BED]: 'awake',
  [AWAKE_IN_BED]: 'awake',
  [SleepStageType.LIGHT]: 'light',
  [SleepStageType.DEEP]: 'deep',
  [SleepStageType.REM]: 'rem',
};

// The library's types for these two records differ from what its native code returns.
const utcOffsetMinSchema = z
  .object({ totalSeconds: z.number() })
  .transform(({ totalSeconds }) => totalSeconds / 60)
  .nullable();
const flowSchema = z.object({ time: z.string(), zoneOffset: utcOffsetMinSchema });
const periodSchema = z.object({ startTime: z.string(), startZoneOffset: utcOffsetMinSchema });

async function readAllRecords<Type extends RecordType>(
  recordType: Type,
  range: TimeRange,
): Promise<RecordResult<Type>[]> {
  await initialize();
  const timeRangeFilter = {
    operator: 'between',
    startTime: new Date(range.startMs).toISOString(),
    endTime: new Date(range.endMs).toISOString(),
  } as const;
  let page = await readRecords(recordType, { timeRangeFilter });
  const records = [...page.records];
  // The last page's token is null or an empty string.
  while (page.pageToken) {
    page = await readRecords(recordType, { timeRangeFilter, pageToken: page.pageToken });
    records.push(...page.records);
  }
  return records;
}

function toTimeRange({ startTime, endTime }: { startTime: string; endTime: string }): TimeRange {
  return { startMs: Date.parse(startTime), endMs: Date.parse(endTime) };
}

function toSleepSamples(session: RecordResult<'SleepSession'>): SleepSample[] {
  const sourceId = session.metadata?.dataOrigin ?? '';
  const stageSamples = (session.stages ?? []).map((stage) => ({
    ...toTimeRange(stage),
    sourceId,
    stage: SLEEP_STAGES[stage.stage] ?? 'asleep',
  }));
  const sessionStage = stageSamples.length === 0 ? 'asleep' : 'inBed';
  return [{ ...toTimeRange(session), sourceId, stage: sessionStage }, ...stageSamples];
}

async function readMenstrualFlow(range: TimeRange): Promise<MenstrualFlowSample[]> {
  const periodSamples = (await readAllRecords('MenstruationPeriod', range)).map((record) => {
    const { startTime, startZoneOffset } = periodSchema.parse(record);
    return {
      timestampMs: Date.parse(startTime),
      utcOffsetMin: startZoneOffset,
      isCycleStart: true,
    };
  });
  const flowSamples = (await readAllRecords(RECORD_TYPES.menstrualFlow, range)).map((record) => {
    const { time, zoneOffset } = flowSchema.parse(record);
    return { timestampMs: Date.parse(time), utcOffsetMin: zoneOffset, isCycleStart: null };
  });
  return [...periodSamples, ...flowSamples];
}

const READERS: HealthReaders = {
  async sleep(range) {
    return (await readAllRecords(RECORD_TYPES.sleep, range)).flatMap(toSleepSamples);
  },
  async hrv(range) {
    return (await readAllRecords(RECORD_TYPES.hrv, range)).map((record) => ({
      timestampMs: Date.parse(record.time),
      value: record.heartRateVariabilityMillis,
    }));
  },
  async restingHr(range) {
    return (await readAllRecords(RECORD_TYPES.restingHr, range)).map((record) => ({
      timestampMs: Date.parse(record.time),
      value: record.beatsPerMinute,
    }));
  },
  async wristTemperature(range) {
    return (await readAllRecords(RECORD_TYPES.wristTemperature, range)).map((record) => ({
      ...toTimeRange(record),
      valuesC: record.deltas.map(({ delta }) => delta.inCelsius),
    }));
  },
  async activeEnergy(range) {
    // Records, not hourly totals: they are also the only measure of a workout's intensity.
    return (await readAllRecords(RECORD_TYPES.activeEnergy, range)).map((record) => ({
      ...toTimeRange(record),
      sourceId: record.metadata?.dataOrigin ?? '',
      energyKcal: record.energy.inKilocalories,
    }));
  },
  async workouts(range) {
    const sessions = await readAllRecords(RECORD_TYPES.workouts, range);
    return sessions.map(toTimeRange).map((sessionRange) => ({
      ...sessionRange,
      durationMin: getDurationMs(sessionRange) / MS_PER_MINUTE,
      energyKcal: null,
      averageMets: null,
    }));
  },
  menstrualFlow: readMenstrualFlow,
};

async function listReadableTypes(): Promise<HealthDataType[] | null> {
  if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) {
    return null;
  }
  await initialize();
  const permissions = await getGrantedPermissions();
  return HEALTH_DATA_TYPES.filter((type) =>
    permissions.some(({ recordType }) => recordType === RECORD_TYPES[type]),
  );
}

export function createHealthConnectSource(): HealthSource {
  return {
    store: 'healthConnect',
    listReadableTypes,
    async requestPermission(types) {
      await initialize();
      await requestPermission([
        ...types.map((type) => ({ accessType: 'read' as const, recordType: RECORD_TYPES[type] })),
        { accessType: 'read', recordType: 'ReadHealthDataHistory' },
        { accessType: 'read', recordType: 'BackgroundAccessPermission' },
      ]);
    },
    readSamples: (type, range) => READERS[type](range),
    openSettings: async () => openHealthConnectSettings(),
  };
}
