import { createFakeClock } from '../../../../dev/fakeClock';
import { buildDayTarget, buildTimeRange } from '../../../../test/contextHelpers';
import { createHealthLookup } from '../../../domain/context/health';
import { addDays } from '../../../domain/dates';
import type { HealthSamples, HealthStore, WorkoutSample } from '../../../types/health';

const DATE = '2026-06-10';
const clock = createFakeClock({ timeZone: 'Europe/Paris' });

function summarizeDay(samples: Partial<HealthSamples>, store: HealthStore = 'healthKit') {
  return createHealthLookup(clock, store, samples)(buildDayTarget(DATE));
}

function buildDayRange(startTime: string, endTime: string) {
  return buildTimeRange(`${DATE}T${startTime}:00+02:00`, `${DATE}T${endTime}:00+02:00`);
}

function buildWorkout(overrides: Partial<WorkoutSample> = {}) {
  return {
    ...buildDayRange('18:00', '18:30'),
    durationMin: 30,
    energyKcal: null,
    averageMets: null,
    ...overrides,
  };
}

/** The last value is that of the night of `DATE`. */
function buildTemperatureNights(valuesC: number[]) {
  return valuesC.map((valueC, index) => {
    const date = addDays(DATE, index + 1 - valuesC.length);
    const range = buildTimeRange(`${date}T23:00:00+02:00`, `${addDays(date, 1)}T07:00:00+02:00`);
    return { ...range, valuesC: [valueC] };
  });
}

it('gives null, never 0, when there are no samples', () => {
  expect(summarizeDay({ hrv: [], restingHr: [], activeEnergy: [], workouts: [] })).toEqual({
    hrvSdnnMs: null,
    restingHr: null,
    wristTempDeltaC: null,
    activeKcal24h: null,
    intenseWorkout: null,
  });
});

describe('heart rate variability', () => {
  const hrv = [
    { timestampMs: Date.parse('2026-06-09T22:00:00+02:00'), value: 90 },
    { timestampMs: Date.parse('2026-06-10T03:00:00+02:00'), value: 40 },
    { timestampMs: Date.parse('2026-06-10T15:00:00+02:00'), value: 45 },
    { timestampMs: Date.parse('2026-06-10T23:30:00+02:00'), value: 90 },
  ];

  it('is the mean of the 24 h up to 23:00', () => {
    expect(summarizeDay({ hrv }).hrvSdnnMs).toBe(42.5);
  });

  it('is RMSSD, and never SDNN, in Health Connect', () => {
    const { hrvRmssdMs, hrvSdnnMs } = summarizeDay({ hrv }, 'healthConnect');

    expect([hrvRmssdMs, hrvSdnnMs]).toEqual([42.5, undefined]);
  });
});

describe('wrist temperature', () => {
  it('is the difference from the median of the previous nights in HealthKit', () => {
    const wristTemperature = buildTemperatureNights([35.1, 35.2, 35.3, 35.4, 38, 35.9]);

    expect(summarizeDay({ wristTemperature }).wristTempDeltaC).toBe(0.6);
  });

  it('is missing with only 4 previous nights in HealthKit', () => {
    const wristTemperature = buildTemperatureNights([35.2, 35.3, 35.4, 35.5, 35.9]);

    expect(summarizeDay({ wristTemperature }).wristTempDeltaC).toBeNull();
  });

  it('is used as it is in Health Connect', () => {
    const wristTemperature = buildTemperatureNights([-0.35]);

    expect(summarizeDay({ wristTemperature }, 'healthConnect').wristTempDeltaC).toBe(-0.35);
  });
});

describe('active energy', () => {
  it('counts a movement once when two sources recorded it', () => {
    const activeEnergy = [
      { ...buildDayRange('09:00', '10:00'), sourceId: 'phone', energyKcal: 180 },
      { ...buildDayRange('09:00', '10:00'), sourceId: 'watch', energyKcal: 200 },
      { ...buildDayRange('12:00', '13:00'), sourceId: 'watch', energyKcal: 50 },
    ];

    expect(summarizeDay({ activeEnergy }).activeKcal24h).toBe(250);
  });

  it('prorates a sample that began before the 24 h', () => {
    const range = buildTimeRange('2026-06-09T00:00:00+02:00', '2026-06-10T00:00:00+02:00');
    const activeEnergy = [{ ...range, sourceId: 'watch', energyKcal: 480 }];

    expect(summarizeDay({ activeEnergy }).activeKcal24h).toBe(20);
  });
});

describe('intense workout', () => {
  const activeEnergy = [{ ...buildDayRange('18:00', '18:30'), sourceId: 'watch', energyKcal: 240 }];

  it.each([
    [{ durationMin: 20, averageMets: 6 }, true],
    [{ durationMin: 19, averageMets: 12 }, false],
    [{ durationMin: 20, averageMets: 5.9 }, false],
    [{ durationMin: 20, averageMets: 5, energyKcal: 160 }, true],
    [{ durationMin: 20, energyKcal: 159 }, false],
    [{ durationMin: 20 }, null],
  ])('of %j is %s', (overrides, expectedValue) => {
    expect(summarizeDay({ workouts: [buildWorkout(overrides)] }).intenseWorkout).toBe(
      expectedValue,
    );
  });

  it('uses the energy samples of a workout that has no energy of its own', () => {
    expect(summarizeDay({ activeEnergy, workouts: [buildWorkout()] }).intenseWorkout).toBe(true);
  });

  const earlierWorkout = buildWorkout(
    buildTimeRange('2026-05-01T18:00:00+02:00', '2026-05-01T18:30:00+02:00'),
  );

  it('is false on a day with energy samples and no workout', () => {
    expect(summarizeDay({ activeEnergy, workouts: [earlierWorkout] }).intenseWorkout).toBe(false);
  });

  it('is missing on a day when no device was recording', () => {
    expect(summarizeDay({ workouts: [earlierWorkout] }).intenseWorkout).toBeNull();
  });

  it('is missing when the store returns no workout at all', () => {
    expect(summarizeDay({ activeEnergy, workouts: [] }).intenseWorkout).toBeNull();
  });
});
