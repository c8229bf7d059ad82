import { computeNormalUpperTail } from './normalDistribution';

const CONTINUITY_CORRECTION = 0.5;
const Z_SCORE_95 = 1.959963984540054;

/** A 2x2 table: the size of each group, and how many of its members had the outcome. */
export interface ContingencyTable {
  exposedCount: number;
  exposedCaseCount: number;
  unexposedCount: number;
  unexposedCaseCount: number;
}

/** An estimate and its 95% confidence interval. */
export interface RiskRatio {
  estimate: number;
  lowerBound: number;
  upperBound: number;
}

/** Returns each group's share of cases. Neither group may be empty. */
export function computeRisks(table: ContingencyTable): {
  exposedRisk: number;
  unexposedRisk: number;
} {
  return {
    exposedRisk: table.exposedCaseCount / table.exposedCount,
    unexposedRisk: table.unexposedCaseCount / table.unexposedCount,
  };
}

/** A stratum that lacks one group adds nothing to the test or to the estimate. */
function hasBothGroups(table: ContingencyTable): boolean {
  return table.exposedCount > 0 && table.unexposedCount > 0;
}

/**
 * Returns the one-sided p-value of the Cochran-Mantel-Haenszel test, with continuity correction,
 * for a higher risk in the exposed group. It is 1 if no stratum allows a comparison.
 */
export function computeMantelHaenszelPValue(strata: ContingencyTable[]): number {
  let excessCaseCount = 0;
  let variance = 0;
  for (const table of strata.filter(hasBothGroups)) {
    const { exposedCount, exposedCaseCount, unexposedCount, unexposedCaseCount } = table;
    const total = exposedCount + unexposedCount;
    const caseCount = exposedCaseCount + unexposedCaseCount;
    const marginProduct = exposedCount * unexposedCount * caseCount * (total - caseCount);
    excessCaseCount += exposedCaseCount - (exposedCount * caseCount) / total;
    variance += marginProduct / (total ** 2 * (total - 1));
  }
  if (variance === 0) {
    return 1;
  }
  return computeNormalUpperTail((excessCaseCount - CONTINUITY_CORRECTION) / Math.sqrt(variance));
}

/**
 * Returns the Mantel-Haenszel risk ratio with the Greenland-Robins interval, or null if either
 * group has no case: the ratio is then 0 or infinite, and has no interval.
 */
export function computeMantelHaenszelRiskRatio(strata: ContingencyTable[]): RiskRatio | null {
  let numerator = 0;
  let denominator = 0;
  let varianceNumerator = 0;
  for (const table of strata.filter(hasBothGroups)) {
    const { exposedCount, exposedCaseCount, unexposedCount, unexposedCaseCount } = table;
    const total = exposedCount + unexposedCount;
    const caseCount = exposedCaseCount + unexposedCaseCount;
    numerator += (exposedCaseCount * unexposedCount) / total;
    denominator += (unexposedCaseCount * exposedCount) / total;
    varianceNumerator +=
      (exposedCount * unexposedCount * caseCount - exposedCaseCount * unexposedCaseCount * total) /
      total ** 2;
  }
  if (numerator === 0 || denominator === 0) {
    return null;
  }
  const estimate = numerator / denominator;
  const logStandardError = Math.sqrt(varianceNumerator / (numerator * denominator));
  const errorFactor = Math.exp(Z_SCORE_95 * logStandardError);
  return { estimate, lowerBound: estimate / errorFactor, upperBound: estimate * errorFactor };
}
