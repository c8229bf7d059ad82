import type { ContingencyTable } from '../statistics/mantelHaenszel';

export const MIN_EVIDENCE_DAY_COUNT = 30;

const MIN_GROUP_COUNT = 5;

/** One of the sample sizes that an exposure needs before it is tested. */
export interface Requirement {
  kind: 'days' | 'exposedDays' | 'unexposedDays' | 'onsets';
  count: number;
  minCount: number;
}

export function countTableDays({ exposedCount, unexposedCount }: ContingencyTable): number {
  return exposedCount + unexposedCount;
}

/** Returns the first requirement that `counts` do not meet, or null if they can be tested. */
export function findUnmetRequirement(counts: ContingencyTable): Requirement | null {
  const onsetCount = counts.exposedCaseCount + counts.unexposedCaseCount;
  const requirements: Requirement[] = [
    { kind: 'days', count: countTableDays(counts), minCount: MIN_EVIDENCE_DAY_COUNT },
    { kind: 'exposedDays', count: counts.exposedCount, minCount: MIN_GROUP_COUNT },
    { kind: 'unexposedDays', count: counts.unexposedCount, minCount: MIN_GROUP_COUNT },
    { kind: 'onsets', count: onsetCount, minCount: MIN_GROUP_COUNT },
  ];
  return requirements.find(({ count, minCount }) => count < minCount) ?? null;
}
