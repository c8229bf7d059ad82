import * as HealthConnect from 'react-native-health-connect';
import { createHealthConnectSource } from '../../adapters/health/healthConnectSource';

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  SleepStageType: { AWAKE: 1, OUT_OF_BED: 3, LIGHT: 4, DEEP: 5, REM: 6 },
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const library = HealthConnect as unknown as Record<string, jest.Mock>;
const source = createHealthConnectSource();
const RANGE = { startMs: 0, endMs: 1_800_000 };
const TIMES = { startTime: '1970-01-01T00:00:00Z', endTime: '1970-01-01T00:30:00Z' };

function setRecords(recordsByType: Record<string, object[]>) {
  library.readRecords.mockImplementation(async (type) => ({
    records: recordsByType[type],
    pageToken: null,
  }));
}

it('asks for read access only, with history and background access', async () => {
  await source.requestPermission(['sleep']);

  expect(library.requestPermission).toHaveBeenCalledWith([
    { accessType: 'read', recordType: 'SleepSession' },
    { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    { accessType: 'read', recordType: 'BackgroundAccessPermission' },
  ]);
});

it.each([
  [1, null],
  [2, null],
  [3, ['hrv']],
])('with SDK status %i lists the readable types %j', async (status, expectedTypes) => {
  library.getSdkStatus.mockResolvedValue(status);
  library.getGrantedPermissions.mockResolvedValue([
    { accessType: 'read', recordType: 'HeartRateVariabilityRmssd' },
  ]);

  expect(await source.listReadableTypes()).toEqual(expectedTypes);
});

it('reads pages until the token is empty', async () => {
  library.readRecords.mockImplementation(async (_, { pageToken }) =>
    pageToken === 'second'
      ? { records: [{ time: TIMES.endTime, beatsPerMinute: 62 }], pageToken: '' }
      : { records: [{ time: TIMES.startTime, beatsPerMinute: 58 }], pageToken: 'second' },
  );

  expect(await source.readSamples('restingHr', RANGE)).toEqual([
    { timestampMs: 0, value: 58 },
    { timestampMs: 1_800_000, value: 62 },
  ]);
});

it('converts a session without stages to sleep', async () => {
  setRecords({ SleepSession: [{ ...TIMES, stages: [], metadata: { dataOrigin: 'watch' } }] });

  expect(await source.readSamples('sleep', RANGE)).toEqual([
    { ...RANGE, sourceId: 'watch', stage: 'asleep' },
  ]);
});

it.each([
  [0, 'asleep'],
  [1, 'awake'],
  [2, 'asleep'],
  [3, 'awake'],
  [4, 'light'],
  [5, 'deep'],
  [6, 'rem'],
  [7, 'awake'],
])('converts the sleep stage %i to %s, within the time in bed', async (value, stage) => {
  setRecords({ SleepSession: [{ ...TIMES, stages: [{ ...TIMES, stage: value }] }] });

  expect(await source.readSamples('sleep', RANGE)).toMatchObject([{ stage: 'inBed' }, { stage }]);
});

it.each([
  ['hrv', { timestampMs: 0, value: 41 }],
  ['wristTemperature', { ...RANGE, valuesC: [-0.3] }],
  ['activeEnergy', { ...RANGE, sourceId: 'watch', energyKcal: 90 }],
  ['workouts', { ...RANGE, durationMin: 30, energyKcal: null, averageMets: null }],
] as const)('converts %s', async (type, expectedSample) => {
  setRecords({
    HeartRateVariabilityRmssd: [{ time: TIMES.startTime, heartRateVariabilityMillis: 41 }],
    SkinTemperature: [{ ...TIMES, deltas: [{ delta: { inCelsius: -0.3 } }] }],
    ActiveCaloriesBurned: [
      { ...TIMES, energy: { inKilocalories: 90 }, metadata: { dataOrigin: 'watch' } },
    ],
    ExerciseSession: [TIMES],
  });

  expect(await source.readSamples(type, RANGE)).toEqual([expectedSample]);
});

it('converts periods to marked starts and flow records to unmarked days', async () => {
  setRecords({
    MenstruationPeriod: [{ ...TIMES, startZoneOffset: { id: '+02:00', totalSeconds: 7_200 } }],
    MenstruationFlow: [{ time: TIMES.endTime, zoneOffset: null, flow: 2 }],
  });

  expect(await source.readSamples('menstrualFlow', RANGE)).toEqual([
    { timestampMs: 0, utcOffsetMin: 120, isCycleStart: true },
    { timestampMs: 1_800_000, utcOffsetMin: null, isCycleStart: null },
  ]);
});
