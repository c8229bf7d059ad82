import { createCycleLookup } from '../../src/domain/cycle/cycleValues';
import { addDays, getTrailingRange, listDates } from '../../src/domain/dates';
import { getInstantDate, getToday, resolveLocalTime } from '../../src/domain/instants';
import type { Attack } from '../../src/types/attack';
import {
  type ContextSnapshot,
  contextSnapshotSchema,
  type DailyContext,
} from '../../src/types/context';
import type { Clock } from '../../src/types/device';
import { type Journal, JOURNAL_FORMAT_VERSION } from '../../src/types/journal';
import type { CalendarDate } from '../../src/types/primitives';
import { type Language, settingsSchema } from '../../src/types/settings';
import { createSeededRandom, type SeededRandom } from '../seededRandom';
import { generateAttacks } from './generateAttacks';
import { generateDailyContexts, generatePeriodStarts } from './generateContexts';
import { generateHabits } from './generateHabits';
import { generateTreatments } from './generateTreatments';
import type { GeneratorContext, PatientProfile } from './generatorContext';

const BASE_ONSET_RISK = { episodic: 0.12, chronic: 0.55 };
const TRIGGER_RISK_RATIO = 3.5;
const TREATMENT_RISK_RATIO = 0.6;

interface JournalOptions {
  clock: Clock;
  seed: number;
  dayCount: number;
  profile: PatientProfile;
  language?: Language;
}

function drawUuid(random: SeededRandom): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    random.drawInteger(0, 15).toString(16),
  );
}

/** Approximates each snapshot with the previous day's context, which holds the night before. */
function attachSnapshots(
  { createId }: GeneratorContext,
  attacks: Attack[],
  contextsByDate: Map<CalendarDate, DailyContext>,
): ContextSnapshot[] {
  return attacks.map((attack) => {
    const values = contextsByDate.get(addDays(getInstantDate(attack.startAt), -1));
    attack.contextId = createId();
    return contextSnapshotSchema.parse({
      ...values,
      id: attack.contextId,
      capturedAt: attack.startAt,
    });
  });
}

/**
 * Returns the journal of an invented patient, ending today. Short nights, alcohol the day before
 * and the first days of a period raise the risk of an attack, and the injections lower it.
 */
export function generateJournal({
  clock,
  seed,
  dayCount,
  profile,
  language = 'en',
}: JournalOptions): Journal {
  const random = createSeededRandom(seed);
  const range = getTrailingRange(getToday(clock), dayCount);
  const context: GeneratorContext = {
    clock,
    random,
    language,
    profile,
    range,
    pastDates: listDates(range).slice(0, -1),
    createId: () => drawUuid(random),
  };

  const settings = settingsSchema.parse({
    journalStartDate: range.startDate,
    language,
    cycleMode: 'health',
    disclaimerAcceptedAt: resolveLocalTime(clock, range.startDate, '09:00'),
  });
  const periodStarts = generatePeriodStarts(context);
  const dailyContexts = generateDailyContexts(context, createCycleLookup(settings, periodStarts));
  const contextsByDate = new Map(dailyContexts.map((day) => [day.date, day]));
  const { alcoholDates, ...habitTables } = generateHabits(context);
  const { acuteMedications, firstInjectionDate, ...treatmentTables } = generateTreatments(context);

  function getOnsetRisk(date: CalendarDate): number {
    const previousDate = addDays(date, -1);
    const isTriggered =
      (contextsByDate.get(previousDate)?.sleepMin ?? Infinity) < 360 ||
      (contextsByDate.get(date)?.cycleDay ?? Infinity) <= 3 ||
      alcoholDates.has(previousDate);
    const isTreated = profile === 'episodic' && date > firstInjectionDate;
    return (
      BASE_ONSET_RISK[profile] *
      (isTriggered ? TRIGGER_RISK_RATIO : 1) *
      (isTreated ? TREATMENT_RISK_RATIO : 1)
    );
  }

  const { attacks, medicationIntakes } = generateAttacks(context, acuteMedications, getOnsetRisk);
  return {
    formatVersion: JOURNAL_FORMAT_VERSION,
    settings,
    attacks,
    medicationIntakes,
    contextSnapshots: attachSnapshots(context, attacks, contextsByDate),
    dailyContexts,
    periodStarts,
    ...habitTables,
    ...treatmentTables,
    untrackedRanges: [],
    startRequests: [],
  };
}
