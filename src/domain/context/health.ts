import type { Clock } from '../../types/device';
import {
  HEALTH_DATA_TYPES,
  type HealthDataType,
  type HealthSamples,
  type HealthStore,
  type MeasurementType,
  type PointSample,
} from '../../types/health';
import type { CycleMode } from '../../types/settings';
import type { TimeRange } from '../../types/timeRange';
import { MS_PER_DAY } from '../dates';
import { computeMean } from '../statistics/descriptive';
import { createActivityLookup, WORKOUT_HISTORY_DAY_COUNT } from './activity';
import { HRV_FIELDS } from './fields';
import { roundMeasurement } from './rounding';
import { createSleepLookup } from './sleep';
import type { ValueLookup } from './targets';
import { createWristTemperatureLookup } from './wristTemperature';

/** The history that one value needs, with a margin: Health Connect filters by a record's start. */
const LOOKBACK_DAY_COUNTS: Record<MeasurementType, number> = {
  sleep: 9,
  hrv: 1,
  restingHr: 1,
  wristTemperature: 33,
  activeEnergy: 2,
  workouts: WORKOUT_HISTORY_DAY_COUNT,
};

/** Returns the types that the app asks for and reads. */
export function listUsedHealthTypes(cycleMode: CycleMode): HealthDataType[] {
  return HEALTH_DATA_TYPES.filter((type) => type !== 'menstrualFlow' || cycleMode === 'health');
}

/** Returns the range of samples that `targetSpan` needs. A day's night ends on the next day. */
export function getHealthReadRange(
  type: MeasurementType,
  targetSpan: TimeRange,
  nowMs: number,
): TimeRange {
  return {
    startMs: targetSpan.startMs - LOOKBACK_DAY_COUNTS[type] * MS_PER_DAY,
    endMs: Math.min(targetSpan.endMs + MS_PER_DAY, nowMs),
  };
}

function computeDailyMean(samples: PointSample[], endMs: number): number | null {
  const startMs = endMs - MS_PER_DAY;
  const recentSamples = samples.filter(
    ({ timestampMs }) => timestampMs > startMs && timestampMs <= endMs,
  );
  return computeMean(recentSamples.map(({ value }) => value));
}

/** Returns a function that gives the health fields. `samples` lacks the types that were not read. */
export function createHealthLookup(
  clock: Clock,
  store: HealthStore,
  samples: Partial<HealthSamples>,
): ValueLookup {
  const { sleep = [], hrv = [], restingHr = [], wristTemperature = [] } = samples;
  const getSleep = createSleepLookup(clock, sleep);
  const getWristTemperature = createWristTemperatureLookup(clock, store, wristTemperature);
  const getActivity = createActivityLookup(samples.activeEnergy ?? [], samples.workouts ?? []);

  return (target) => ({
    ...getSleep(target),
    ...getWristTemperature(target),
    ...getActivity(target),
    [HRV_FIELDS[store]]: roundMeasurement(computeDailyMean(hrv, target.timestampMs), 1),
    restingHr: roundMeasurement(computeDailyMean(restingHr, target.timestampMs)),
  });
}
