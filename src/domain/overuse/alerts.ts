import {
  OVERUSE_GROUPS,
  OVERUSE_THRESHOLD_DAYS,
  type OveruseGroup,
  type OveruseSummary,
} from './summary';

const APPROACH_MARGIN_DAYS = 2;

export const OVERUSE_PERIODS = ['month', 'last30Days'] as const;

type OverusePeriod = (typeof OVERUSE_PERIODS)[number];
export type OveruseByPeriod = Record<OverusePeriod, OveruseSummary>;
export type OveruseLevel = 'reached' | 'approaching';

interface GroupUsage {
  group: OveruseGroup;
  period: OverusePeriod;
  dayCount: number;
}

interface OveruseAlert {
  level: OveruseLevel;
  usages: GroupUsage[];
}

export function getOveruseLevel(group: OveruseGroup, dayCount: number): OveruseLevel | null {
  const remainingDayCount = OVERUSE_THRESHOLD_DAYS[group] - dayCount;
  if (remainingDayCount <= 0) {
    return 'reached';
  }
  return remainingDayCount <= APPROACH_MARGIN_DAYS ? 'approaching' : null;
}

function getHighestUsage(overuse: OveruseByPeriod, group: OveruseGroup): GroupUsage {
  const countDays = (period: OverusePeriod): number => overuse[period].datesByGroup[group].size;
  const period = countDays('last30Days') > countDays('month') ? 'last30Days' : 'month';
  return { group, period, dayCount: countDays(period) };
}

/** Returns the highest level that any group has in either period, with the groups at that level. */
export function findOveruseAlert(overuse: OveruseByPeriod): OveruseAlert | null {
  const allUsages = OVERUSE_GROUPS.map((group) => getHighestUsage(overuse, group));
  for (const level of ['reached', 'approaching'] as const) {
    const usages = allUsages.filter(
      ({ group, dayCount }) => getOveruseLevel(group, dayCount) === level,
    );
    if (usages.length > 0) {
      return { level, usages };
    }
  }
  return null;
}
