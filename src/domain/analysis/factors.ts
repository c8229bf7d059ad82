import {
  type ContextField,
  contextValuesSchema,
  type CyclePhase,
  type DailyContext,
  MALE_CYCLE_PHASES,
  MENSTRUAL_PHASES,
} from '../../types/context';
import type { Habit, HabitEntry } from '../../types/habit';
import type { Journal } from '../../types/journal';
import { createCycleLookup, type CycleValues } from '../cycle/cycleValues';
import type { DailySeries, TimelineDay } from './timeline';

/** `cycleDay` wraps around, so it is not a factor; `cyclePhase` gives one factor per phase. */
const factorFieldSchema = contextValuesSchema.keyof().exclude(['cycleDay', 'cyclePhase']);

export type FactorField = Exclude<ContextField, 'cycleDay' | 'cyclePhase'>;

interface HabitFactor {
  kind: 'habit';
  habit: Habit;
}

/** A candidate trigger. */
export type Factor =
  | { kind: 'context'; field: FactorField }
  | { kind: 'perimenstrual' }
  | { kind: 'cyclePhase'; phase: CyclePhase }
  | HabitFactor;

export interface FactorSeries<SeriesFactor extends Factor = Factor> {
  factorId: string;
  factor: SeriesFactor;
  series: DailySeries;
}

export type FactorRecords = Pick<
  Journal,
  'settings' | 'dailyContexts' | 'periodStarts' | 'habits' | 'habitEntries'
>;

type DailyContexts = (DailyContext | undefined)[];

function toSeriesValue(value: number | boolean | null = null): number | null {
  return typeof value === 'boolean' ? Number(value) : value;
}

function buildContextSeries(contexts: DailyContexts): FactorSeries[] {
  return factorFieldSchema.options.map((field) => ({
    factorId: field,
    factor: { kind: 'context', field },
    series: contexts.map((context) => toSeriesValue(context?.[field])),
  }));
}

/** Returns a series for each of `cyclePhases`, or none if the user has no such cycle. */
function buildPhaseSeries(
  dailyPhases: (CyclePhase | null)[],
  cyclePhases: readonly CyclePhase[],
): FactorSeries[] {
  if (!cyclePhases.some((phase) => dailyPhases.includes(phase))) {
    return [];
  }
  return cyclePhases.map((phase) => ({
    factorId: `cyclePhase:${phase}`,
    factor: { kind: 'cyclePhase', phase },
    series: dailyPhases.map((dayPhase) => (dayPhase === null ? null : Number(dayPhase === phase))),
  }));
}

function buildCycleSeries(cycleValues: CycleValues[], contexts: DailyContexts): FactorSeries[] {
  // A journal file may store phases without the period starts that they were derived from.
  const dailyPhases = cycleValues.map(
    ({ cyclePhase }, index) => cyclePhase ?? contexts[index]?.cyclePhase ?? null,
  );
  return [
    {
      factorId: 'perimenstrual',
      factor: { kind: 'perimenstrual' },
      series: cycleValues.map(({ perimenstrual }) => toSeriesValue(perimenstrual)),
    },
    ...buildPhaseSeries(dailyPhases, MENSTRUAL_PHASES),
    ...buildPhaseSeries(dailyPhases, MALE_CYCLE_PHASES),
  ];
}

/** An unanswered day is missing, not No. */
export function buildHabitSeries(
  timeline: TimelineDay[],
  habits: Habit[],
  habitEntries: HabitEntry[],
): FactorSeries<HabitFactor>[] {
  const habitSeries = habits.map((habit): FactorSeries<HabitFactor> => ({
    factorId: `habit:${habit.id}`,
    factor: { kind: 'habit', habit },
    series: new Array(timeline.length).fill(null),
  }));
  const seriesByHabitId = new Map(
    habitSeries.map(({ factor, series }) => [factor.habit.id, series]),
  );
  const indexByDate = new Map(timeline.map(({ date, index }) => [date, index]));
  for (const { habitId, date, value } of habitEntries) {
    const series = seriesByHabitId.get(habitId);
    const index = indexByDate.get(date);
    if (series !== undefined && index !== undefined) {
      series[index] = Number(value);
    }
  }
  return habitSeries;
}

export function buildFactorSeries(timeline: TimelineDay[], records: FactorRecords): FactorSeries[] {
  const contextsByDate = new Map(records.dailyContexts.map((context) => [context.date, context]));
  const contexts = timeline.map(({ date }) => contextsByDate.get(date));
  const getCycleValues = createCycleLookup(records.settings, records.periodStarts);
  const cycleValues = timeline.map(({ date }) => getCycleValues(date));
  return [
    ...buildContextSeries(contexts),
    ...buildCycleSeries(cycleValues, contexts),
    ...buildHabitSeries(timeline, records.habits, records.habitEntries),
  ];
}
