import { computePearsonR } from '../statistics/pearson';
import type { Factor, FactorField, FactorSeries } from './factors';
import { collectSample, type TimelineDay } from './timeline';

export const MIN_CORRELATION_SAMPLE_COUNT = 30;
export const MIN_NOTABLE_R = 0.3;

/** A night is stored on the date of its evening, so these are read from the day before. */
const SLEEP_FIELDS: FactorField[] = [
  'sleepMin',
  'sleepEfficiency',
  'deepMin',
  'remMin',
  'awakenings',
  'wakeTimeSdMin',
];

export type NullCorrelationReason =
  'onlyYesAnswers' | 'insufficientData' | 'constantFactor' | 'noAttackDay' | 'onlyAttackDays';

export interface Correlation {
  factorId: string;
  factor: Factor;
  pearsonR: number | null;
  /** Why `pearsonR` is null. */
  nullReason: NullCorrelationReason | null;
  sampleCount: number;
  isNotable: boolean;
}

function getNullReason(
  factor: Factor,
  values: number[],
  outcomes: number[],
): NullCorrelationReason {
  if (factor.kind === 'habit' && values.includes(1) && !values.includes(0)) {
    return 'onlyYesAnswers';
  }
  if (values.length < MIN_CORRELATION_SAMPLE_COUNT) {
    return 'insufficientData';
  }
  if (!outcomes.includes(1)) {
    return 'noAttackDay';
  }
  return outcomes.includes(0) ? 'constantFactor' : 'onlyAttackDays';
}

/** Correlates a factor with the 0/1 attack indicator over `trackedDays`. */
export function computeCorrelation(
  { factorId, factor, series }: FactorSeries,
  trackedDays: TimelineDay[],
): Correlation {
  const lagDays = factor.kind === 'context' && SLEEP_FIELDS.includes(factor.field) ? 1 : 0;
  const { days, values } = collectSample(trackedDays, series, lagDays);
  const outcomes = days.map(({ isAttackDay }) => Number(isAttackDay));
  const pearsonR =
    values.length >= MIN_CORRELATION_SAMPLE_COUNT ? computePearsonR(values, outcomes) : null;
  return {
    factorId,
    factor,
    pearsonR,
    nullReason: pearsonR === null ? getNullReason(factor, values, outcomes) : null,
    sampleCount: values.length,
    isNotable: pearsonR !== null && Math.abs(pearsonR) >= MIN_NOTABLE_R,
  };
}

/** Orders by decreasing |r|, then the factors without an r by decreasing sample count. */
export function compareCorrelations(first: Correlation, second: Correlation): number {
  const getStrength = ({ pearsonR }: Correlation): number =>
    pearsonR === null ? -1 : Math.abs(pearsonR);
  return getStrength(second) - getStrength(first) || second.sampleCount - first.sampleCount;
}
