import type { PeriodStart } from '../../types/context';
import type { Clock } from '../../types/device';
import type { MenstrualFlowSample } from '../../types/health';
import type { CalendarDate } from '../../types/primitives';
import { countDaysBetween } from '../dates';
import { getInstantDate, toInstant, toLocalInstant } from '../instants';

/** Two dates that are closer than this belong to one period. */
const MIN_DAYS_BETWEEN_PERIODS = 10;

/** The menstrual flow that a health store returned for a range beginning at `startMs`. */
export interface FlowHistory {
  samples: MenstrualFlowSample[];
  startMs: number;
}

interface FlowDay {
  date: CalendarDate;
  isCycleStart: boolean | null;
}

function isSamePeriod(first: CalendarDate, second: CalendarDate): boolean {
  return Math.abs(countDaysBetween(first, second)) < MIN_DAYS_BETWEEN_PERIODS;
}

/** Returns the start that is too close to `date` for both to be the first day of a period. */
export function findConflictingStart(
  periodStarts: PeriodStart[],
  date: CalendarDate,
): PeriodStart | undefined {
  return periodStarts.find((start) => isSamePeriod(start.date, date));
}

/** Returns the earliest date on which the two lists differ, or undefined if they are equal. */
export function findFirstDifference(
  firstStarts: PeriodStart[],
  secondStarts: PeriodStart[],
): CalendarDate | undefined {
  const firstSources = new Map(firstStarts.map(({ date, source }) => [date, source]));
  const secondSources = new Map(secondStarts.map(({ date, source }) => [date, source]));
  return [...firstSources.keys(), ...secondSources.keys()]
    .filter((date) => firstSources.get(date) !== secondSources.get(date))
    .sort()[0];
}

function listFlowDays(clock: Clock, samples: MenstrualFlowSample[]): FlowDay[] {
  return [...samples]
    .sort((a, b) => a.timestampMs - b.timestampMs)
    .map(({ timestampMs, utcOffsetMin, isCycleStart }) => {
      const instant = toInstant(timestampMs, utcOffsetMin ?? clock.getUtcOffsetMin(timestampMs));
      return { date: getInstantDate(instant), isCycleStart };
    });
}

/** Returns the marked starts, then each unmarked day that follows 10 days known to have no flow. */
function listStartCandidates(flowDays: FlowDay[], historyStartDate: CalendarDate): CalendarDate[] {
  const markedDays = flowDays.filter(({ isCycleStart }) => isCycleStart);
  const inferredDays = flowDays.filter(
    ({ date, isCycleStart }, index) =>
      isCycleStart === null && !isSamePeriod(flowDays[index - 1]?.date ?? historyStartDate, date),
  );
  return [...markedDays, ...inferredDays].map(({ date }) => date);
}

/**
 * Returns `storedStarts` with those from the health store brought up to date. A manual start takes
 * precedence. Starts before the first sample are kept, because a store returns no sample for a time
 * that the app may not read.
 */
export function mergeHealthPeriodStarts(
  clock: Clock,
  storedStarts: PeriodStart[],
  { samples, startMs }: FlowHistory,
): PeriodStart[] {
  const flowDays = listFlowDays(clock, samples);
  const [firstDay] = flowDays;
  if (firstDay === undefined) {
    return storedStarts;
  }
  const isSuperseded = (date: CalendarDate): boolean =>
    date >= firstDay.date || (firstDay.isCycleStart === true && isSamePeriod(date, firstDay.date));
  const starts = storedStarts.filter(
    ({ date, source }) => source === 'manual' || !isSuperseded(date),
  );
  const historyStartDate = getInstantDate(toLocalInstant(clock, startMs));
  for (const date of listStartCandidates(flowDays, historyStartDate)) {
    if (!findConflictingStart(starts, date)) {
      starts.push({ date, source: 'health' });
    }
  }
  return starts;
}
