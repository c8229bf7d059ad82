import type { PainZoneId } from '../../constants/painZones';
import type { Attack, TriptanEfficacy } from '../../types/attack';
import { getAttackDurationMin } from '../attacks/coverage';
import { getWeekdayIndex } from '../dates';
import { getInstantDate, getInstantTime } from '../instants';
import { computeMean, computeMedian } from '../statistics/descriptive';

const DAYS_PER_WEEK = 7;

/** The CSV import gives one of these start times to a row that has none. */
const IMPORT_DEFAULT_TIMES = ['00:00', '12:00'];

/** `startTime` is inclusive and `endTime` exclusive. */
const DAY_PARTS = [
  { name: 'night', startTime: '00:00', endTime: '06:00' },
  { name: 'morning', startTime: '06:00', endTime: '12:00' },
  { name: 'afternoon', startTime: '12:00', endTime: '18:00' },
  { name: 'evening', startTime: '18:00', endTime: '24:00' },
] as const;

type DayPart = (typeof DAY_PARTS)[number];

/** The number of attacks per zone. A zone without an attack is absent. */
export type LocationCounts = Partial<Record<PainZoneId, number>>;

export interface TriptanEfficacySummary {
  ratedCount: number;
  countsByRating: Record<TriptanEfficacy, number>;
  /** The share of rated attacks with good relief or better, or null if none is rated. */
  reliefRatio: number | null;
}

export interface AttackSeverity {
  /** Over the attacks with a known end. */
  medianDurationMin: number | null;
  meanIntensity: number | null;
  triptanEfficacy: TriptanEfficacySummary;
}

export interface OnsetCounts {
  byDayPart: (DayPart & { onsetCount: number })[];
  /** Imported attacks that `byDayPart` omits, because their start time may be a default. */
  untimedCount: number;
  /** Monday first. */
  byWeekday: number[];
}

export function summarizeTriptanEfficacy(attacks: Attack[]): TriptanEfficacySummary {
  const ratings = attacks.flatMap(({ triptanEfficacy }) => triptanEfficacy ?? []);
  const countsByRating = { 0: 0, 1: 0, 2: 0, 3: 0 };
  for (const rating of ratings) {
    countsByRating[rating]++;
  }
  const reliefCount = countsByRating[2] + countsByRating[3];
  return {
    ratedCount: ratings.length,
    countsByRating,
    reliefRatio: ratings.length === 0 ? null : reliefCount / ratings.length,
  };
}

export function summarizeSeverity(attacks: Attack[]): AttackSeverity {
  return {
    medianDurationMin: computeMedian(
      attacks.flatMap((attack) => getAttackDurationMin(attack) ?? []),
    ),
    meanIntensity: computeMean(attacks.flatMap(({ intensity }) => intensity ?? [])),
    triptanEfficacy: summarizeTriptanEfficacy(attacks),
  };
}

export function countLocations(attacks: Attack[]): LocationCounts {
  const locationCounts: LocationCounts = {};
  for (const zoneId of attacks.flatMap(({ locations }) => [...new Set(locations)])) {
    locationCounts[zoneId] = (locationCounts[zoneId] ?? 0) + 1;
  }
  return locationCounts;
}

function hasStartTime({ source, startAt }: Attack): boolean {
  return source !== 'import' || !IMPORT_DEFAULT_TIMES.includes(getInstantTime(startAt));
}

/** Uses each attack's own UTC offset. */
export function countOnsets(attacks: Attack[]): OnsetCounts {
  const times = attacks.filter(hasStartTime).map(({ startAt }) => getInstantTime(startAt));
  const weekdayIndexes = attacks.map(({ startAt }) => getWeekdayIndex(getInstantDate(startAt)));
  return {
    byDayPart: DAY_PARTS.map((dayPart) => ({
      ...dayPart,
      onsetCount: times.filter((time) => time >= dayPart.startTime && time < dayPart.endTime)
        .length,
    })),
    untimedCount: attacks.length - times.length,
    byWeekday: Array.from(
      { length: DAYS_PER_WEEK },
      (_, weekdayIndex) => weekdayIndexes.filter((index) => index === weekdayIndex).length,
    ),
  };
}
