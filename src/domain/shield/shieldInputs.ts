import type { DailyContext } from '../../types/context';
import type { Journal } from '../../types/journal';
import type { CalendarDate, DateRange, Instant } from '../../types/primitives';
import { computeCorrelation, MIN_NOTABLE_R } from '../analysis/correlations';
import { buildHabitSeries } from '../analysis/factors';
import { buildTimeline, isMigraine, selectTrackedDays } from '../analysis/timeline';
import { collectAttackDates } from '../attacks/coverage';
import { HRV_FIELDS } from '../context/fields';
import { addDays, getTrailingRange, isDateInRange } from '../dates';
import { isPressureDrop, isShortSleep } from '../evidence/exposures';
import { computeMean, computeStandardDeviation } from '../statistics/descriptive';
import type { Tracking } from '../trackedDays';

const HABIT_PERIOD_DAY_COUNT = 90;
const HRV_BASELINE_DAY_COUNT = 30;
const MIN_HRV_BASELINE_VALUE_COUNT = 7;

export const SHIELD_INPUT_KINDS = ['pressure', 'sleep', 'hrv', 'habit'] as const;

export type ShieldInputKind = (typeof SHIELD_INPUT_KINDS)[number];

export interface ShieldInput {
  kind: ShieldInputKind;
  habitName?: string;
  /** In hPa per 24 h, minutes or ms; 1 or 0 for a habit. Null if the input is missing. */
  value: number | null;
  isPenalized: boolean;
}

export interface ShieldRecords extends Pick<
  Journal,
  'attacks' | 'dailyContexts' | 'habits' | 'habitEntries'
> {
  now: Instant;
  tracking: Tracking;
}

/** The ranges of the daily contexts, and of the attacks and habit entries, that the shield reads. */
export function getShieldRanges(today: CalendarDate): Record<'contexts' | 'habits', DateRange> {
  return {
    contexts: getTrailingRange(today, HRV_BASELINE_DAY_COUNT + 1),
    habits: getTrailingRange(today, HABIT_PERIOD_DAY_COUNT),
  };
}

function evaluateMeasurement(
  kind: ShieldInputKind,
  isPenalized: (value: number) => boolean,
  value: number | null = null,
): ShieldInput {
  return { kind, value, isPenalized: value !== null && isPenalized(value) };
}

/** Compares today's value with a baseline of the same measure, SDNN or RMSSD. */
function evaluateHrv(
  todayContext: DailyContext | undefined,
  baselineContexts: DailyContext[],
): ShieldInput {
  for (const field of Object.values(HRV_FIELDS)) {
    const value = todayContext?.[field] ?? null;
    const baseline = baselineContexts.flatMap((context) => context[field] ?? []);
    if (value !== null && baseline.length >= MIN_HRV_BASELINE_VALUE_COUNT) {
      const threshold = (computeMean(baseline) ?? 0) - (computeStandardDeviation(baseline) ?? 0);
      return { kind: 'hrv', value, isPenalized: value < threshold };
    }
  }
  return { kind: 'hrv', value: null, isPenalized: false };
}

function listContextInputs(dailyContexts: DailyContext[], today: CalendarDate): ShieldInput[] {
  const yesterday = addDays(today, -1);
  const baselineRange = getTrailingRange(yesterday, HRV_BASELINE_DAY_COUNT);
  const baselineContexts = dailyContexts.filter(({ date }) => isDateInRange(date, baselineRange));
  const todayContext = dailyContexts.find(({ date }) => date === today);
  // Last night is stored on the date of its evening.
  const lastNightContext = dailyContexts.find(({ date }) => date === yesterday);
  return [
    evaluateMeasurement('pressure', isPressureDrop, todayContext?.pressureDelta24h),
    evaluateMeasurement('sleep', isShortSleep, lastNightContext?.sleepMin),
    evaluateHrv(todayContext, baselineContexts),
  ];
}

/** Only a habit with r >= 0.3 is an input. An archived one cannot be answered, so is not missing. */
function listHabitInputs(records: ShieldRecords): ShieldInput[] {
  const { now, tracking, attacks, habits, habitEntries } = records;
  const range = getShieldRanges(tracking.today).habits;
  const attackDates = collectAttackDates(attacks.filter(isMigraine), now);
  const timeline = buildTimeline(range, tracking, attackDates);
  const trackedDays = selectTrackedDays(timeline, range);

  return buildHabitSeries(timeline, habits, habitEntries).flatMap((habitSeries) => {
    const { habit } = habitSeries.factor;
    const { pearsonR } = computeCorrelation(habitSeries, trackedDays);
    const value = habitSeries.series.at(-1) ?? null;
    if (pearsonR === null || pearsonR < MIN_NOTABLE_R || (habit.archived && value === null)) {
      return [];
    }
    return { kind: 'habit', habitName: habit.name, value, isPenalized: value === 1 };
  });
}

export function listShieldInputs(records: ShieldRecords): ShieldInput[] {
  return [
    ...listContextInputs(records.dailyContexts, records.tracking.today),
    ...listHabitInputs(records),
  ];
}
