import { createCycleLookup } from '../../src/domain/cycle/cycleValues';
import { addDays, getTrailingRange, listDates } from '../../src/domain/dates';
import { isPressureDrop, isShortSleep } from '../../src/domain/evidence/exposures';
import { getInstantDate } from '../../src/domain/instants';
import { type Attack, attackSchema } from '../../src/types/attack';
import type { DailyContext } from '../../src/types/context';
import { type Journal, JOURNAL_FORMAT_VERSION, journalSchema } from '../../src/types/journal';
import type { CalendarDate } from '../../src/types/primitives';
import { generatePeriodStarts } from '../scenarios/generateContexts';
import { createSeededRandom, type SeededRandom } from '../seededRandom';
import { simulateContexts } from './simulateContexts';

export const SIMULATION_NOW = '2026-06-30T23:30:00+00:00';

/** The exposure that each simulated trigger should be found as. */
export const TRIGGER_EXPOSURE_IDS = {
  sleep: 'shortSleep',
  pressure: 'pressureDrop',
  menstrual: 'perimenstrual',
  habit: 'habit:alcohol:sameDay',
};

const HABIT_YES_RATES = { alcohol: 0.2, stress: 0.3, skippedMeal: 0.15, coffee: 0.4 };
const MIN_ONSET_RISK = 0.08;
const MAX_ONSET_RISK = 0.16;
const TRIGGER_RISK_RATIO = 3;
/** Attacks last 1 day (60%), 2 days (30%) or 3 days (10%). */
const DEFAULT_ATTACK_DAY_COUNTS = [1, 1, 1, 1, 1, 1, 2, 2, 2, 3];
const ATTACK_DAY_ACTIVITY_RATIO = 0.8;
const ATTACK_DAY_HRV_RATIO = 0.9;

export type Trigger = keyof typeof TRIGGER_EXPOSURE_IDS;

export interface PatientOptions {
  seed: number;
  dayCount: number;
  /** Triples the onset risk on about a fifth of the days. */
  trigger?: Trigger;
  /** Multiplies the base risk from the middle of the journal on, as a new treatment would. */
  secondHalfRiskRatio?: number;
  /** Each attack's length in days is drawn from this list. */
  attackDayCounts?: number[];
}

function simulateJournalWithoutAttacks(random: SeededRandom, dayCount: number): Journal {
  const range = getTrailingRange(getInstantDate(SIMULATION_NOW), dayCount);
  const dates = listDates(range);
  const createdAt = `${range.startDate}T00:00:00+00:00`;
  const journal = journalSchema.parse({
    formatVersion: JOURNAL_FORMAT_VERSION,
    settings: { journalStartDate: range.startDate, cycleMode: 'health' },
    habits: Object.keys(HABIT_YES_RATES).map((id) => ({ id, name: id, createdAt })),
  });
  return {
    ...journal,
    dailyContexts: simulateContexts(random, dates),
    periodStarts: generatePeriodStarts({ random, range }),
    habitEntries: Object.entries(HABIT_YES_RATES).flatMap(([habitId, yesRate]) =>
      dates.map((date) => ({ habitId, date, value: random.drawBoolean(yesRate) })),
    ),
  };
}

/** Returns whether `trigger` raises the risk on each day of `journal`. */
function listTriggerFlags(journal: Journal, trigger: Trigger): boolean[] {
  const { dailyContexts, habitEntries, settings, periodStarts } = journal;
  switch (trigger) {
    case 'sleep':
      return [false, ...dailyContexts.map(({ sleepMin }) => isShortSleep(Number(sleepMin)))];
    case 'pressure':
      return dailyContexts.map(({ pressureDelta24h }) => isPressureDrop(Number(pressureDelta24h)));
    case 'menstrual': {
      const getCycleValues = createCycleLookup(settings, periodStarts);
      return dailyContexts.map(({ date }) => getCycleValues(date).perimenstrual === true);
    }
    case 'habit':
      return habitEntries.filter(({ habitId }) => habitId === 'alcohol').map(({ value }) => value);
  }
}

function createAttack(startDate: CalendarDate, dayCount: number): Attack {
  return attackSchema.parse({
    id: `attack-${startDate}`,
    startAt: `${startDate}T08:00:00+00:00`,
    endAt: `${addDays(startDate, dayCount - 1)}T20:00:00+00:00`,
    status: 'closed',
  });
}

function applyAttackEffects(context: DailyContext): void {
  context.activeKcal24h = Number(context.activeKcal24h) * ATTACK_DAY_ACTIVITY_RATIO;
  context.hrvSdnnMs = Number(context.hrvSdnnMs) * ATTACK_DAY_HRV_RATIO;
}

/** Returns the journal of a simulated patient, ending at `SIMULATION_NOW`. */
export function simulatePatient({
  seed,
  dayCount,
  trigger,
  secondHalfRiskRatio = 1,
  attackDayCounts = DEFAULT_ATTACK_DAY_COUNTS,
}: PatientOptions): Journal {
  const random = createSeededRandom(seed);
  const journal = simulateJournalWithoutAttacks(random, dayCount);
  const triggerFlags = trigger === undefined ? [] : listTriggerFlags(journal, trigger);
  const baseRisk = MIN_ONSET_RISK + random.drawUniform() * (MAX_ONSET_RISK - MIN_ONSET_RISK);

  let lastAttackDayIndex = -Infinity;
  journal.dailyContexts.forEach((context, dayIndex) => {
    const onsetRisk =
      baseRisk *
      (triggerFlags[dayIndex] ? TRIGGER_RISK_RATIO : 1) *
      (dayIndex >= dayCount / 2 ? secondHalfRiskRatio : 1);
    // Without a free day between them, two attacks would be one longer attack.
    if (dayIndex > lastAttackDayIndex + 1 && random.drawBoolean(onsetRisk)) {
      const attackDayCount = Math.min(random.drawItem(attackDayCounts), dayCount - dayIndex);
      lastAttackDayIndex = dayIndex + attackDayCount - 1;
      journal.attacks.push(createAttack(context.date, attackDayCount));
    }
    if (dayIndex <= lastAttackDayIndex) {
      applyAttackEffects(context);
    }
  });
  return journal;
}
