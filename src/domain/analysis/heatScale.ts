import type { LocationCounts } from './attackStatistics';

export const HEAT_LEVELS = [1, 2, 3, 4] as const;

export type HeatLevel = (typeof HEAT_LEVELS)[number];

/** One shade of the heatmap, and the attack counts that it stands for. Bounds are inclusive. */
export interface HeatBand {
  level: HeatLevel;
  minCount: number;
  maxCount: number;
}

/** Splits the counts from 1 to the highest into at most four equal bands, lightest first. */
export function listHeatBands(locationCounts: LocationCounts): HeatBand[] {
  const bandWidth = Math.max(0, ...Object.values(locationCounts)) / HEAT_LEVELS.length;
  return HEAT_LEVELS.map((level) => ({
    level,
    minCount: Math.floor((level - 1) * bandWidth) + 1,
    maxCount: Math.floor(level * bandWidth),
  })).filter(({ minCount, maxCount }) => minCount <= maxCount);
}

/** Returns null for a zone without an attack, which is not shaded. */
export function findHeatLevel(bands: HeatBand[], attackCount = 0): HeatLevel | null {
  return bands.findLast(({ minCount }) => attackCount >= minCount)?.level ?? null;
}

export function formatHeatBand({ minCount, maxCount }: HeatBand): string {
  return minCount === maxCount ? String(minCount) : `${minCount}–${maxCount}`;
}
