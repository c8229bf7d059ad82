import {
  AuthorizationRequestStatus,
  CategoryValueMenstrualFlow,
  CategoryValueSleepAnalysis,
  type DateFilter,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  type ObjectTypeIdentifier,
  type QuantitySample,
  queryCategorySamples,
  queryQuantitySamples,
  queryStatisticsCollectionForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import {
  HEALTH_DATA_TYPES,
  type HealthDataType,
  type HealthReaders,
  type HealthSource,
  type PointSample,
  type SleepStage,
} from '../../types/health';
import type { TimeRange } from '../../types/timeRange';

const IDENTIFIERS = {
  sleep: 'HKCategoryTypeIdentifierSleepAnalysis',
  hrv: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
  restingHr: 'HKQuantityTypeIdentifierRestingHeartRate',
  wristTemperature: 'HKQuantityTypeIdentifierAppleSleepingWristTemperature',
  activeEnergy: 'HKQuantityTypeIdentifierActiveEnergyBurned',
  workouts: 'HKWorkoutTypeIdentifier',
  menstrualFlow: 'HKCategoryTypeIdentifierMenstrualFlow',
} as const satisfies Record<HealthDataType, ObjectTypeIdentifier>;

const SLEEP_STAGES: Record<CategoryValueSleepAnalysis, SleepStage> = {
  [CategoryValueSleepAnalysis.inBed]: 'inBed',
  [CategoryValueSleepAnalysis.asleepUnspecified]: 'asleep',
  [CategoryValueSleepAnalysis.awake]: 'awake',
  [CategoryValueSleepAnalysis.asleepCore]: 'light',
  [CategoryValueSleepAnalysis.asleepDeep]: 'deep',
  [CategoryValueSleepAnalysis.asleepREM]: 'rem',
};

const NO_LIMIT = 0;

function createQuery(range: TimeRange): { limit: number; filter: { date: DateFilter } } {
  const date = { startDate: new Date(range.startMs), endDate: new Date(range.endMs) };
  return { limit: NO_LIMIT, filter: { date } };
}

function toTimeRange({ startDate, endDate }: { startDate: Date; endDate: Date }): TimeRange {
  return { startMs: startDate.getTime(), endMs: endDate.getTime() };
}

function toPointSample({ startDate, quantity }: QuantitySample): PointSample {
  return { timestampMs: startDate.getTime(), value: quantity };
}

const READERS: HealthReaders = {
  async sleep(range) {
    const samples = await queryCategorySamples(IDENTIFIERS.sleep, createQuery(range));
    return samples.map((sample) => ({
      ...toTimeRange(sample),
      sourceId: sample.sourceRevision.source.bundleIdentifier,
      stage: SLEEP_STAGES[sample.value],
    }));
  },
  async hrv(range) {
    const query = { ...createQuery(range), unit: 'ms' } as const;
    return (await queryQuantitySamples(IDENTIFIERS.hrv, query)).map(toPointSample);
  },
  async restingHr(range) {
    const query = { ...createQuery(range), unit: 'count/min' } as const;
    return (await queryQuantitySamples(IDENTIFIERS.restingHr, query)).map(toPointSample);
  },
  async wristTemperature(range) {
    const query = { ...createQuery(range), unit: 'degC' } as const;
    const samples = await queryQuantitySamples(IDENTIFIERS.wristTemperature, query);
    return samples.map((sample) => ({ ...toTimeRange(sample), valuesC: [sample.quantity] }));
  },
  async activeEnergy(range) {
    // A statistics query merges the phone's and the watch's samples, which overlap.
    const hourlyTotals = await queryStatisticsCollectionForQuantity(
      IDENTIFIERS.activeEnergy,
      ['cumulativeSum'],
      new Date(0),
      { hour: 1 },
      { filter: createQuery(range).filter, unit: 'kcal' },
    );
    return hourlyTotals.flatMap(({ startDate, endDate, sumQuantity }) => {
      if (!startDate || !endDate || !sumQuantity) {
        return [];
      }
      return {
        startMs: startDate.getTime(),
        // The last hour holds no sample after the end of the range.
        endMs: Math.min(endDate.getTime(), range.endMs),
        sourceId: 'healthKit',
        energyKcal: sumQuantity.quantity,
      };
    });
  },
  async workouts(range) {
    return (await queryWorkoutSamples(createQuery(range))).map((workout) => ({
      ...toTimeRange(workout),
      // The library reports the duration in seconds and the energy in kilocalories.
      durationMin: workout.duration.quantity / 60,
      energyKcal: workout.totalEnergyBurned?.quantity ?? null,
      averageMets: workout.metadata.HKAverageMETs?.quantity ?? null,
    }));
  },
  async menstrualFlow(range) {
    const samples = await queryCategorySamples(IDENTIFIERS.menstrualFlow, createQuery(range));
    return samples
      .filter(({ value }) => value !== CategoryValueMenstrualFlow.none)
      .map(({ startDate, metadata }) => ({
        timestampMs: startDate.getTime(),
        utcOffsetMin: null,
        isCycleStart: metadata.HKMenstrualCycleStart ?? null,
      }));
  },
};

async function listReadableTypes(): Promise<HealthDataType[] | null> {
  if (!isHealthDataAvailable()) {
    return null;
  }
  const statuses = await Promise.all(
    HEALTH_DATA_TYPES.map((type) =>
      getRequestStatusForAuthorization({ toRead: [IDENTIFIERS[type]] }),
    ),
  );
  return HEALTH_DATA_TYPES.filter(
    (_, index) => statuses[index] === AuthorizationRequestStatus.unnecessary,
  );
}

export function createHealthKitSource(): HealthSource {
  return {
    store: 'healthKit',
    listReadableTypes,
    async requestPermission(types) {
      await requestAuthorization({ toRead: types.map((type) => IDENTIFIERS[type]) });
    },
    readSamples: (type, range) => READERS[type](range),
    openSettings: () => Linking.openURL('x-apple-health://'),
  };
}
