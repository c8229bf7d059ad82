import type { ContingencyTable } from '../statistics/mantelHaenszel';

/** In the order in which they are checked. */
const REQUIREMENT_KINDS = ['days', 'onsets', 'exposedDays', 'unexposedDays'] as const;
const MIN_COUNTS = { days: 30, onsets: 5, exposedDays: 5, unexposedDays: 5 };

/** One of the sample sizes that an exposure needs before it is tested. */
export interface Requirement {
  kind: (typeof REQUIREMENT_KINDS)[number];
  count: number;
  minCount: number;
}

/** Returns the first requirement that `table` does not meet, or null if it can be tested. */
export function findUnmetRequirement(table: ContingencyTable): Requirement | null {
  const counts = {
    days: table.exposedCount + table.unexposedCount,
    onsets: table.exposedCaseCount + table.unexposedCaseCount,
    exposedDays: table.exposedCount,
    unexposedDays: table.unexposedCount,
  };
  const kind = REQUIREMENT_KINDS.find((candidate) => counts[candidate] < MIN_COUNTS[candidate]);
  return kind === undefined ? null : { kind, count: counts[kind], minCount: MIN_COUNTS[kind] };
}

/** Returns the unmet requirement of the exposure that is nearest to being tested. */
export function findNearestRequirement(unmetRequirements: Requirement[]): Requirement | null {
  const getRank = ({ kind }: Requirement): number => REQUIREMENT_KINDS.indexOf(kind);
  const [nearestRequirement = null] = [...unmetRequirements].sort(
    (a, b) => getRank(b) - getRank(a) || b.count - a.count,
  );
  return nearestRequirement;
}
