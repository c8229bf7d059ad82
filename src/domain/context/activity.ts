import type { EnergySample, WorkoutSample } from '../../types/health';
import type { TimeRange } from '../../types/timeRange';
import { groupByKey } from '../collections';
import { computeSum } from '../statistics/descriptive';
import { roundMeasurement } from './rounding';
import type { ValueLookup } from './targets';
import { createOverlapIndex, getDurationMs, getOverlapMs, MS_PER_DAY } from './timeRanges';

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

/** The absence of workouts means "no" only if `hasEnergy` shows that a device was recording. */
function hasIntenseWorkout(workouts: WorkoutSample[], hasEnergy: boolean): boolean | null {
  const results = workouts.map(isIntenseWorkout);
  if (results.includes(true)) {
    return true;
  }
  const isUnknown = results.includes(null) || (workouts.length === 0 && !hasEnergy);
  return isUnknown ? null : false;
}

/** Returns a function that gives the activity of 24 h. `workouts` is undefined if it was not read. */
export function createActivityLookup(
  energySamples: EnergySample[],
  workouts: WorkoutSample[] | undefined,
): ValueLookup {
  const listEnergySamples = createOverlapIndex(energySamples);
  const getEnergyKcal = (range: TimeRange): number | null =>
    sumEnergyKcal(listEnergySamples(range), range);
  // A Health Connect workout has no energy of its own.
  const measuredWorkouts = workouts?.map((workout) => ({
    ...workout,
    energyKcal: workout.energyKcal ?? getEnergyKcal(workout),
  }));

  return ({ timestampMs }) => {
    const range = { startMs: timestampMs - MS_PER_DAY, endMs: timestampMs };
    const energyKcal = getEnergyKcal(range);
    const recentWorkouts = measuredWorkouts?.filter(
      ({ startMs }) => startMs >= range.startMs && startMs < range.endMs,
    );
    return {
      activeKcal24h: roundMeasurement(energyKcal),
      intenseWorkout: recentWorkouts
        ? hasIntenseWorkout(recentWorkouts, energyKcal !== null)
        : null,
    };
  };
}
