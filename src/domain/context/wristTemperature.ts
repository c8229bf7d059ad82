import type { Clock } from '../../types/device';
import type { HealthStore, TemperatureSample } from '../../types/health';
import { computeMean, computeMedian } from '../statistics/descriptive';
import { getTargetNight, groupByNight, listPreviousValues } from './nights';
import { roundNumber } from './rounding';
import type { ValueLookup } from './targets';

const BASELINE_NIGHT_COUNT = 30;
const MIN_BASELINE_VALUE_COUNT = 5;

/** Returns a function that gives a night's wrist temperature relative to the user's baseline. */
export function createWristTemperatureLookup(
  clock: Clock,
  store: HealthStore,
  samples: TemperatureSample[],
): ValueLookup {
  const samplesByNight = groupByNight(clock, samples);
  const valuesByNight = new Map(
    [...samplesByNight].map(([nightNumber, nightSamples]) => [
      nightNumber,
      computeMean(nightSamples.flatMap(({ valuesC }) => valuesC)),
    ]),
  );

  function computeBaselineC(nightNumber: number): number | null {
    if (store === 'healthConnect') {
      // Its values are already relative to a baseline.
      return 0;
    }
    const valuesC = listPreviousValues(valuesByNight, nightNumber, BASELINE_NIGHT_COUNT);
    return valuesC.length >= MIN_BASELINE_VALUE_COUNT ? computeMedian(valuesC) : null;
  }

  return (target) => {
    const nightNumber = getTargetNight(
      clock,
      target,
      (candidate) => samplesByNight.get(candidate) ?? [],
    );
    const valueC = valuesByNight.get(nightNumber) ?? null;
    const baselineC = computeBaselineC(nightNumber);
    return {
      wristTempDeltaC:
        valueC === null || baselineC === null ? null : roundNumber(valueC - baselineC, 2),
    };
  };
}
