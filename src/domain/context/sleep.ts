import type { ContextValues } from '../../types/context';
import type { Clock } from '../../types/device';
import type { SleepSample, SleepStage } from '../../types/health';
import { groupByKey } from '../collections';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../instants';
import { computeStandardDeviation, computeSum } from '../statistics/descriptive';
import { getTargetNight, getTimeInNightMs, groupByNight, listPreviousValues } from './nights';
import { roundMeasurement, roundNumber } from './rounding';
import type { ValueLookup } from './targets';
import { clusterRanges, getDurationMs } from './timeRanges';

const KNOWN_STAGES: SleepStage[] = ['light', 'deep', 'rem'];
const ASLEEP_STAGES: SleepStage[] = ['asleep', ...KNOWN_STAGES];
const MIN_SESSION_GAP_MS = MS_PER_HOUR;
const MIN_AWAKENING_MS = MS_PER_MINUTE;
const WAKE_TIME_NIGHT_COUNT = 7;
const MIN_WAKE_TIME_COUNT = 3;

function filterStages(samples: SleepSample[], stages: SleepStage[]): SleepSample[] {
  return samples.filter(({ stage }) => stages.includes(stage));
}

/** Overlapping samples count once. */
function sumStageMin(samples: SleepSample[], stages: SleepStage[]): number {
  const ranges = clusterRanges(filterStages(samples, stages), 0);
  return computeSum(ranges.map(getDurationMs)) / MS_PER_MINUTE;
}

function isStaged(samples: SleepSample[]): boolean {
  return samples.some(({ stage }) => KNOWN_STAGES.includes(stage));
}

function groupBySource(samples: SleepSample[]): SleepSample[][] {
  return [...groupByKey(samples, ({ sourceId }) => sourceId).values()];
}

/** Returns the samples of one source: a staged one if there is one, then that with most sleep. */
function selectSource(samples: SleepSample[]): SleepSample[] {
  const [sourceSamples = []] = groupBySource(samples).sort(
    (a, b) =>
      Number(isStaged(b)) - Number(isStaged(a)) ||
      sumStageMin(b, ASLEEP_STAGES) - sumStageMin(a, ASLEEP_STAGES),
  );
  return sourceSamples;
}

/** Whole sessions are assigned to nights, so a late morning counts and a separate nap does not. */
function groupSamplesByNight(clock: Clock, samples: SleepSample[]): Map<number, SleepSample[]> {
  const sessions = groupBySource(samples).flatMap((sourceSamples) =>
    clusterRanges(sourceSamples, MIN_SESSION_GAP_MS),
  );
  return new Map(
    [...groupByNight(clock, sessions)].map(([nightNumber, nightSessions]) => [
      nightNumber,
      selectSource(nightSessions.flatMap(({ items }) => items)),
    ]),
  );
}

function truncateSamples(samples: SleepSample[], endMs: number): SleepSample[] {
  return samples
    .filter(({ startMs }) => startMs < endMs)
    .map((sample) => ({ ...sample, endMs: Math.min(sample.endMs, endMs) }));
}

function getLatestEndMs(samples: SleepSample[]): number {
  return Math.max(...samples.map(({ endMs }) => endMs));
}

function summarizeNight(samples: SleepSample[]): Partial<ContextValues> {
  const sleepMin = sumStageMin(samples, ASLEEP_STAGES);
  const bedtimeMs = Math.min(...samples.map(({ startMs }) => startMs));
  const inBedMin = (getLatestEndMs(samples) - bedtimeMs) / MS_PER_MINUTE;
  const sleepRanges = clusterRanges(filterStages(samples, ASLEEP_STAGES), MIN_AWAKENING_MS);
  // A source that records only "asleep" would give every night 100% and no awakening.
  const recordsWakefulness = samples.some(({ stage }) => stage !== 'asleep');
  const hasStages = isStaged(samples);
  return {
    sleepMin: Math.round(sleepMin),
    sleepEfficiency: recordsWakefulness ? roundNumber(sleepMin / inBedMin, 2) : null,
    awakenings: recordsWakefulness ? sleepRanges.length - 1 : null,
    deepMin: hasStages ? Math.round(sumStageMin(samples, ['deep'])) : null,
    remMin: hasStages ? Math.round(sumStageMin(samples, ['rem'])) : null,
  };
}

/** Returns null for a night without sleep. */
function findWakeTimeMin(clock: Clock, nightNumber: number, samples: SleepSample[]): number | null {
  const asleepSamples = filterStages(samples, ASLEEP_STAGES);
  return asleepSamples.length === 0
    ? null
    : getTimeInNightMs(clock, nightNumber, getLatestEndMs(asleepSamples)) / MS_PER_MINUTE;
}

/** Returns a function that gives the sleep fields. An attack's night ends at its start. */
export function createSleepLookup(clock: Clock, samples: SleepSample[]): ValueLookup {
  const samplesByNight = groupSamplesByNight(
    clock,
    samples.filter((sample) => getDurationMs(sample) > 0),
  );
  const wakeTimesByNight = new Map(
    [...samplesByNight].map(([nightNumber, nightSamples]) => [
      nightNumber,
      findWakeTimeMin(clock, nightNumber, nightSamples),
    ]),
  );

  return (target) => {
    const nightNumber = getTargetNight(clock, target, (candidate) =>
      filterStages(samplesByNight.get(candidate) ?? [], ASLEEP_STAGES),
    );
    const wholeNight = samplesByNight.get(nightNumber) ?? [];
    const nightSamples =
      target.kind === 'attack' ? truncateSamples(wholeNight, target.timestampMs) : wholeNight;
    const wakeTimeMin = findWakeTimeMin(clock, nightNumber, nightSamples);
    if (wakeTimeMin === null) {
      return {};
    }
    const wakeTimesMin = [
      wakeTimeMin,
      ...listPreviousValues(wakeTimesByNight, nightNumber, WAKE_TIME_NIGHT_COUNT - 1),
    ];
    const wakeTimeSdMin =
      wakeTimesMin.length >= MIN_WAKE_TIME_COUNT ? computeStandardDeviation(wakeTimesMin) : null;
    return { ...summarizeNight(nightSamples), wakeTimeSdMin: roundMeasurement(wakeTimeSdMin) };
  };
}
