import type { DateRange } from '../../types/primitives';
import { collectSample, type TimelineDay } from '../analysis/timeline';
import { computeSum } from '../statistics/descriptive';
import type { ContingencyTable } from '../statistics/mantelHaenszel';
import { createQuintilePredicate } from '../statistics/quintile';
import type { ExposureRule } from './exposures';

/** Days are compared within a stratum, so a season or a new treatment cannot pass for a trigger. */
const STRATUM_DAY_COUNT = 56;

export interface ExposureTables {
  /** Counted back from today. A case is an onset. */
  strata: ContingencyTable[];
  /** The sum of `strata`. */
  counts: ContingencyTable;
  /** From the first to the last day counted, or null if there is none. */
  range: DateRange | null;
}

/** Returns whether each day is exposed, by timeline index; null where that is unknown. */
function classifyDays(
  { sources, lagDays, condition }: ExposureRule,
  atRiskDays: TimelineDay[],
  timelineLength: number,
): (boolean | null)[] {
  const exposureFlags = new Array<boolean | null>(timelineLength).fill(null);
  for (const { series } of sources) {
    const { days, values } = collectSample(atRiskDays, series, lagDays);
    const isExposed =
      typeof condition === 'function' ? condition : createQuintilePredicate(values, condition);
    const sampleFlags = values.map(isExposed);
    days.forEach((day, sampleIndex) => {
      exposureFlags[day.index] ??= sampleFlags[sampleIndex] ?? null;
    });
  }
  return exposureFlags;
}

function sumTables(tables: ContingencyTable[]): ContingencyTable {
  const sumCell = (cell: keyof ContingencyTable): number =>
    computeSum(tables.map((table) => table[cell]));
  return {
    exposedCount: sumCell('exposedCount'),
    exposedCaseCount: sumCell('exposedCaseCount'),
    unexposedCount: sumCell('unexposedCount'),
    unexposedCaseCount: sumCell('unexposedCaseCount'),
  };
}

/** Counts the onsets on exposed and unexposed `atRiskDays`. The timeline must end today. */
export function tabulateExposure(
  rule: ExposureRule,
  atRiskDays: TimelineDay[],
  timelineLength: number,
): ExposureTables {
  const exposureFlags = classifyDays(rule, atRiskDays, timelineLength);
  const countedDays = atRiskDays.filter(({ index }) => exposureFlags[index] !== null);

  const tablesByStratum: Record<number, ContingencyTable> = {};
  for (const { index, isAttackDay } of countedDays) {
    const stratumIndex = Math.floor((timelineLength - 1 - index) / STRATUM_DAY_COUNT);
    const table = (tablesByStratum[stratumIndex] ??= sumTables([]));
    // An at-risk day follows a day without an attack, so an attack on it is an onset.
    const onsetCount = isAttackDay ? 1 : 0;
    if (exposureFlags[index]) {
      table.exposedCount++;
      table.exposedCaseCount += onsetCount;
    } else {
      table.unexposedCount++;
      table.unexposedCaseCount += onsetCount;
    }
  }

  const strata = Object.values(tablesByStratum);
  const [firstDay, lastDay] = [countedDays.at(0), countedDays.at(-1)];
  return {
    strata,
    counts: sumTables(strata),
    range: firstDay && lastDay ? { startDate: firstDay.date, endDate: lastDay.date } : null,
  };
}
