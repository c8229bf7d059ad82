// docs/analyses.md gives the method, its simulated error rates and its limits.
import type { DateRange } from '../../types/primitives';
import type { FactorSeries } from '../analysis/factors';
import { selectTrackedDays, type TimelineDay } from '../analysis/timeline';
import { findRejectionThreshold } from '../statistics/benjaminiHochberg';
import {
  computeMantelHaenszelPValue,
  computeMantelHaenszelRiskRatio,
  type ContingencyTable,
  type RiskRatio,
} from '../statistics/mantelHaenszel';
import { type Exposure, type ExposureRule, listExposureRules } from './exposures';
import { findUnmetRequirement, type Requirement } from './requirements';
import { type ExposureTables, tabulateExposure } from './tabulateExposure';

const SUPPORTED_FALSE_DISCOVERY_RATE = 0.05;
const POSSIBLE_FALSE_DISCOVERY_RATE = 0.2;

export type EvidenceLevel = 'supported' | 'possible' | 'none' | 'insufficientData';

interface ExposureTest extends Exposure {
  /** The factors that the exposure is read from. */
  factorIds: string[];
  /** At-risk days with a value. A case is an onset. */
  counts: ContingencyTable;
  /** From the first to the last day counted, or null if there is none. */
  range: DateRange | null;
  /** Null once the exposure has enough data to be tested. */
  unmetRequirement: Requirement | null;
  /** Unadjusted; null if the exposure is not tested. */
  pValue: number | null;
  /** Null if the exposure is not tested, or if one group has no onset. */
  riskRatio: RiskRatio | null;
}

export interface Evidence extends ExposureTest {
  level: EvidenceLevel;
}

function testExposure(rule: ExposureRule, { strata, counts, range }: ExposureTables): ExposureTest {
  const { exposureId, kind, category, habitName, sources } = rule;
  const unmetRequirement = findUnmetRequirement(counts);
  return {
    exposureId,
    kind,
    category,
    habitName,
    factorIds: sources.map(({ factorId }) => factorId),
    counts,
    range,
    unmetRequirement,
    pValue: unmetRequirement === null ? computeMantelHaenszelPValue(strata) : null,
    riskRatio: unmetRequirement === null ? computeMantelHaenszelRiskRatio(strata) : null,
  };
}

function assignLevels(tests: ExposureTest[]): Evidence[] {
  const pValues = tests.flatMap(({ pValue }) => pValue ?? []);
  const supportedThreshold = findRejectionThreshold(pValues, SUPPORTED_FALSE_DISCOVERY_RATE);
  const possibleThreshold = findRejectionThreshold(pValues, POSSIBLE_FALSE_DISCOVERY_RATE);

  function getLevel(pValue: number | null): EvidenceLevel {
    if (pValue === null) {
      return 'insufficientData';
    }
    if (pValue <= supportedThreshold) {
      return 'supported';
    }
    return pValue <= possibleThreshold ? 'possible' : 'none';
  }

  return tests.map((test) => ({ ...test, level: getLevel(test.pValue) }));
}

function compareEvidence(first: Evidence, second: Evidence): number {
  if (first.pValue === null || second.pValue === null) {
    return Number(first.pValue === null) - Number(second.pValue === null);
  }
  return first.pValue - second.pValue;
}

/** Tests every exposure over the tracked days of `range`. The strongest evidence comes first. */
export function computeEvidence(
  timeline: TimelineDay[],
  factorSeries: FactorSeries[],
  range: DateRange,
): Evidence[] {
  const atRiskDays = selectTrackedDays(timeline, range).filter(
    ({ index }) => !timeline[index - 1]?.isAttackDay,
  );
  const tests = listExposureRules(factorSeries).map((rule) =>
    testExposure(rule, tabulateExposure(rule, atRiskDays, timeline.length)),
  );
  return assignLevels(tests).sort(compareEvidence);
}
