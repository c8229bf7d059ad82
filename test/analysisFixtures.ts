import { computeAnalysis } from '../src/domain/analysis/computeAnalysis';
import { addDays, getTrailingRange, listDates } from '../src/domain/dates';
import type { Attack } from '../src/types/attack';
import type { DailyContext } from '../src/types/context';
import {
  buildAttack,
  buildDailyContext,
  buildHabit,
  buildJournal,
  type JournalOverrides,
} from './builders';

export const TODAY = '2026-06-30';

interface AnalysisOverrides extends JournalOverrides {
  now?: string;
  periodDayCount?: number;
}

/** Analyses a journal that began on 1 January 2026. The default period is June 2026. */
export function analyzeJournal({
  now = `${TODAY}T15:00:00+02:00`,
  periodDayCount = 30,
  ...overrides
}: AnalysisOverrides) {
  return computeAnalysis({ ...buildJournal(overrides), now, periodDayCount });
}

export function getPastDate(daysAgo: number) {
  return addDays(TODAY, -daysAgo);
}

/** Returns the `dayCount` dates that end today, oldest first. */
export function listLastDates(dayCount: number) {
  return listDates(getTrailingRange(TODAY, dayCount));
}

/** Each attack covers its start date only. */
export function buildAttacksOn(dates: string[], overrides: Partial<Attack> = {}) {
  return dates.map((date) => buildAttack({ startAt: `${date}T08:00:00+02:00`, ...overrides }));
}

export function buildContexts(
  dates: string[],
  getValues: (date: string, index: number) => Partial<DailyContext>,
) {
  return dates.map((date, index) => buildDailyContext({ date, ...getValues(date, index) }));
}

/** The habit `alcohol`, answered on each of `dates`. */
export function buildAlcoholHabit(dates: string[], yesDates: string[]) {
  return {
    habits: [buildHabit({ id: 'alcohol', name: 'Alcohol' })],
    habitEntries: dates.map((date) => ({
      habitId: 'alcohol',
      date,
      value: yesDates.includes(date),
    })),
  };
}

/** An attack every fifth day, back from today, with alcohol on exactly those days. */
export function buildAlcoholJournal(dayCount: number) {
  const dates = listLastDates(dayCount);
  const attackDates = dates.filter((_date, index) => (dayCount - 1 - index) % 5 === 0);
  return {
    settings: { journalStartDate: getPastDate(dayCount - 1) },
    attacks: buildAttacksOn(attackDates),
    ...buildAlcoholHabit(dates, attackDates),
  };
}
