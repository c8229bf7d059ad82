import * as HealthKit from '@kingstinct/react-native-healthkit';
import { createHealthKitSource } from '../../adapters/health/healthKitSource';

jest.mock('react-native', () => ({}));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { shouldRequest: 1, unnecessary: 2 },
  CategoryValueMenstrualFlow: { none: 5 },
  CategoryValueSleepAnalysis: {
    inBed: 0,
    asleepUnspecified: 1,
    awake: 2,
    asleepCore: 3,
    asleepDeep: 4,
    asleepREM: 5,
  },
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: () => true,
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const library = HealthKit as unknown as Record<string, jest.Mock>;
const source = createHealthKitSource();
const RANGE = { startMs: 0, endMs: 5_400_000 };
const DATES = { startDate: new Date(1_000), endDate: new Date(2_000) };

it('asks for read access only', async () => {
  await source.requestPermission(['sleep', 'workouts']);

  expect(library.requestAuthorization).toHaveBeenCalledWith({
    toRead: ['HKCategoryTypeIdentifierSleepAnalysis', 'HKWorkoutTypeIdentifier'],
  });
});

it('lists only the types that the user was asked about', async () => {
  library.getRequestStatusForAuthorization.mockImplementation(async ({ toRead }) =>
    toRead[0] === 'HKWorkoutTypeIdentifier' ? 2 : 1,
  );

  expect(await source.listReadableTypes()).toEqual(['workouts']);
});

it.each([
  ['hrv', 'HeartRateVariabilitySDNN', 'ms'],
  ['restingHr', 'RestingHeartRate', 'count/min'],
  ['wristTemperature', 'AppleSleepingWristTemperature', 'degC'],
] as const)('queries %s as %s in %s, without a limit', async (type, identifier, unit) => {
  library.queryQuantitySamples.mockResolvedValue([]);

  await source.readSamples(type, RANGE);

  expect(library.queryQuantitySamples).toHaveBeenLastCalledWith(
    `HKQuantityTypeIdentifier${identifier}`,
    {
      unit,
      limit: 0,
      filter: { date: { startDate: new Date(0), endDate: new Date(5_400_000) } },
    },
  );
});

it.each([
  [0, 'inBed'],
  [1, 'asleep'],
  [2, 'awake'],
  [3, 'light'],
  [4, 'deep'],
  [5, 'rem'],
])('converts the sleep value %i to %s', async (value, stage) => {
  const sourceRevision = { source: { bundleIdentifier: 'watch' } };
  library.queryCategorySamples.mockResolvedValue([{ ...DATES, value, sourceRevision }]);

  expect(await source.readSamples('sleep', RANGE)).toEqual([
    { startMs: 1_000, endMs: 2_000, sourceId: 'watch', stage },
  ]);
});

it('skips an hour without energy', async () => {
  library.queryStatisticsCollectionForQuantity.mockResolvedValue([DATES]);

  expect(await source.readSamples('activeEnergy', RANGE)).toEqual([]);
});

it('ends the last hour of energy with the range', async () => {
  library.queryStatisticsCollectionForQuantity.mockResolvedValue([
    { startDate: new Date(3_600_000), endDate: new Date(7_200_000), sumQuantity: { quantity: 31 } },
  ]);

  expect(await source.readSamples('activeEnergy', RANGE)).toMatchObject([
    { startMs: 3_600_000, endMs: 5_400_000, energyKcal: 31 },
  ]);
});

it('converts a workout', async () => {
  library.queryWorkoutSamples.mockResolvedValue([
    { ...DATES, duration: { quantity: 1_500 }, metadata: { HKAverageMETs: { quantity: 8.2 } } },
  ]);

  expect(await source.readSamples('workouts', RANGE)).toEqual([
    { startMs: 1_000, endMs: 2_000, durationMin: 25, averageMets: 8.2, energyKcal: null },
  ]);
});

it('converts flow samples and skips those without flow', async () => {
  library.queryCategorySamples.mockResolvedValue([
    { ...DATES, value: 3, metadata: { HKMenstrualCycleStart: true } },
    { ...DATES, value: 5, metadata: { HKMenstrualCycleStart: false } },
  ]);

  expect(await source.readSamples('menstrualFlow', RANGE)).toEqual([
    { timestampMs: 1_000, utcOffsetMin: null, isCycleStart: true },
  ]);
});
