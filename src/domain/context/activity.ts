import type { EnergySample, WorkoutSample } from '../../types/health';
import type { TimeRange } from '../../types/timeRange';
import { groupByKey } from '../collections';
import { MS_PER_DAY } from '../dates';
import { computeSum } from '../statistics/descriptive';
import { roundMeasurement } from './rounding';
import type { ValueLookup } from './targets';
import { createOverlapIndex, getDurationMs, getOverlapMs } from './timeRanges';

export const WORKOUT_HISTORY_DAY_COUNT = 90;
const MIN_INTENSE_DURATION_MIN = 20;
const MIN_INTENSE_METS = 6;
const MIN_INTENSE_KCAL_PER_MIN = 8;

/**
 * Returns the energy of `samples` within `range`, or null without samples. A phone and a watch
 * record the same movement, so only the source with the highest total counts.
 */
function sumEnergyKcal(samples: EnergySample[], range: TimeRange): number | null {
  const prorateEnergy = (sample: EnergySample): number =>
    (sample.energyKcal * getOverlapMs(sample, range)) / getDurationMs(sample);
  const totalsKcal = [...groupByKey(samples, ({ sourceId }) => sourceId).values()].map(
    (sourceSamples) => computeSum(sourceSamples.map(prorateEnergy)),
  );
  return totalsKcal.length === 0 ? null : Math.max(...totalsKcal);
}

/** Returns null when the workout is long enough but has no measure of intensity. */
function isIntenseWorkout({ durationMin, averageMets, energyKcal }: WorkoutSample): boolean | null {
  if (durationMin < MIN_INTENSE_DURATION_MIN) {
    return false;
  }
  if (averageMets === null && energyKcal === null) {
    return null;
  }
  return (
    (averageMets ?? 0) >= MIN_INTENSE_METS ||
    (energyKcal ?? 0) / durationMin >= MIN_INTENSE_KCAL_PER_MIN
  );
}

/**
 * Describes the 24 h before `endMs`. Having no workout means "no" only if a device was recording
 * (`hasEnergy`) and the store has an earlier workout: HealthKit returns none after a refusal.
 */
function hasIntenseWorkout(
  workouts: WorkoutSample[],
  endMs: number,
  hasEnergy: boolean,
): boolean | null {
  const listWorkouts = (dayCount: number): WorkoutSample[] =>
    workouts.filter(({ startMs }) => startMs >= endMs - dayCount * MS_PER_DAY && startMs < endMs);
  const results = listWorkouts(1).map(isIntenseWorkout);
  if (results.length === 0) {
    return hasEnergy && listWorkouts(WORKOUT_HISTORY_DAY_COUNT).length > 0 ? false : null;
  }
  if (results.includes(true)) {
    return true;
  }
  return results.includes(null) ? null : false;
}

/** Returns a function that gives the activity fields of the 24 h before a target. */
export function createActivityLookup(
  energySamples: EnergySample[],
  workouts: WorkoutSample[],
): ValueLookup {
  const listEnergySamples = createOverlapIndex(energySamples);
  const getEnergyKcal = (range: TimeRange): number | null =>
    sumEnergyKcal(listEnergySamples(range), range);
  // A Health Connect workout has no energy of its own.
  const measuredWorkouts = workouts.map((workout) => ({
    ...workout,
    energyKcal: workout.energyKcal ?? getEnergyKcal(workout),
  }));

  return ({ timestampMs }) => {
    const energyKcal = getEnergyKcal({ startMs: timestampMs - MS_PER_DAY, endMs: timestampMs });
    return {
      activeKcal24h: roundMeasurement(energyKcal),
      intenseWorkout: hasIntenseWorkout(measuredWorkouts, timestampMs, energyKcal !== null),
    };
  };
}
