import { createSeededRandom, type SeededRandom } from '../dev/seededRandom';
import { MS_PER_DAY } from '../src/domain/dates';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../src/domain/instants';
import type { Clock } from '../src/types/device';
import type { HealthDataType, HealthSamples, SleepSample, SleepStage } from '../src/types/health';
import type { TimeRange } from '../src/types/timeRange';

const SOURCE_ID = 'watch';
const SLEEP_CYCLE_COUNT = 5;

/** The stages of one sleep cycle, with their shortest and longest duration in minutes. */
const SLEEP_CYCLE: [SleepStage, number, number][] = [
  ['light', 35, 70],
  ['deep', 8, 20],
  ['rem', 10, 28],
  ['awake', 0, 12],
];

export type HealthSample<Type extends HealthDataType> = HealthSamples[Type][number];

function getHourRange(midnightMs: number, startHour: number, endHour: number): TimeRange {
  return {
    startMs: midnightMs + startHour * MS_PER_HOUR,
    endMs: midnightMs + endHour * MS_PER_HOUR,
  };
}

function generateNight(random: SeededRandom, midnightMs: number) {
  const samples: SleepSample[] = [];
  let startMs = midnightMs + 23 * MS_PER_HOUR + random.drawInteger(-30, 30) * MS_PER_MINUTE;
  for (let cycleIndex = 0; cycleIndex < SLEEP_CYCLE_COUNT; cycleIndex++) {
    for (const [stage, minDurationMin, maxDurationMin] of SLEEP_CYCLE) {
      const endMs = startMs + random.drawInteger(minDurationMin, maxDurationMin) * MS_PER_MINUTE;
      samples.push({ sourceId: SOURCE_ID, stage, startMs, endMs });
      startMs = endMs;
    }
  }
  return samples;
}

const DAY_GENERATORS: {
  [Type in HealthDataType]: (random: SeededRandom, midnightMs: number) => HealthSample<Type>[];
} = {
  sleep: generateNight,
  hrv: (random, midnightMs) =>
    [3, 9, 15, 21].map((hour) => ({
      timestampMs: midnightMs + hour * MS_PER_HOUR,
      value: random.drawNormal(48, 10),
    })),
  restingHr: (random, midnightMs) => [
    { timestampMs: midnightMs, value: random.drawInteger(56, 66) },
  ],
  wristTemperature: (random, midnightMs) => [
    { ...getHourRange(midnightMs, 23, 30), valuesC: [random.drawNormal(35.6, 0.25)] },
  ],
  activeEnergy: (random, midnightMs) =>
    Array.from({ length: 16 }, (_, index) => ({
      ...getHourRange(midnightMs, 7 + index, 8 + index),
      sourceId: SOURCE_ID,
      energyKcal: random.drawInteger(5, 50),
    })),
  workouts(random, midnightMs) {
    const averageMets = random.drawInteger(3, 9);
    const range = getHourRange(midnightMs, 18, 18.5);
    const workout = { ...range, durationMin: 30, averageMets, energyKcal: 30 * averageMets };
    return random.drawBoolean(0.3) ? [workout] : [];
  },
  // Canned periods would interleave with those of a scenario or a test.
  menstrualFlow: () => [],
};

/** Returns samples for every day around `range`. They depend on the date only, so reads agree. */
export function generateHealthSamples<Type extends HealthDataType>(
  clock: Clock,
  type: Type,
  range: TimeRange,
) {
  const samples: HealthSample<Type>[] = [];
  const firstDayNumber = Math.floor(range.startMs / MS_PER_DAY) - 2;
  const lastDayNumber = Math.ceil(range.endMs / MS_PER_DAY);
  for (let dayNumber = firstDayNumber; dayNumber <= lastDayNumber; dayNumber++) {
    const utcMidnightMs = dayNumber * MS_PER_DAY;
    const midnightMs = utcMidnightMs - clock.getUtcOffsetMin(utcMidnightMs) * MS_PER_MINUTE;
    samples.push(...DAY_GENERATORS[type](createSeededRandom(dayNumber), midnightMs));
  }
  return samples;
}
