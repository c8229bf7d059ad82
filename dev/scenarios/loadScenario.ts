import { latestWeatherState, NO_WEATHER } from '../../src/data/contextState';
import { clearDeviceState } from '../../src/data/deviceState';
import { replaceJournal } from '../../src/data/journalRepository';
import { getNow, getToday } from '../../src/domain/instants';
import { updateFlags } from '../../src/stores/flagsStore';
import type { Dependencies } from '../../src/types/dependencies';
import type { Clock } from '../../src/types/device';
import { type Journal, JOURNAL_FORMAT_VERSION, journalSchema } from '../../src/types/journal';
import type { Language } from '../../src/types/settings';
import { LYON } from '../fakeLocation';
import { addRecentOveruse } from './addRecentOveruse';
import { generateJournal } from './generateJournal';

/** Chosen for a recent attack and for evidence that finds all three generated triggers. */
const DEMO_SEED = 510;

const SCENARIOS: Record<string, (clock: Clock, language: Language) => Journal> = {
  empty: (clock, language) =>
    journalSchema.parse({
      formatVersion: JOURNAL_FORMAT_VERSION,
      settings: { journalStartDate: getToday(clock), language },
    }),
  demo: (clock, language) =>
    addRecentOveruse(
      clock,
      generateJournal({ clock, language, seed: DEMO_SEED, dayCount: 365, profile: 'episodic' }),
    ),
  chronic: (clock, language) =>
    generateJournal({ clock, language, seed: DEMO_SEED, dayCount: 3650, profile: 'chronic' }),
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

/** Replaces the dev database with `journal` and skips onboarding. */
export async function loadJournal(dependencies: Dependencies, journal: Journal): Promise<void> {
  const disclaimerAcceptedAt = journal.settings.disclaimerAcceptedAt ?? getNow(dependencies.clock);
  const settings = { ...journal.settings, disclaimerAcceptedAt };
  await dependencies.database.runTransaction(async (connection) => {
    await clearDeviceState(connection);
    // The patient has never moved, so a past attack gets its weather.
    const location = { ...LYON, startMs: 0, endMs: 0 };
    await latestWeatherState.setValue(connection, { ...NO_WEATHER, location });
    await replaceJournal(connection, { ...journal, settings });
  });
  updateFlags(dependencies, { isOnboardingInProgress: false });
}

export async function loadScenario(
  dependencies: Dependencies,
  scenarioName: string,
  language: Language = dependencies.device.getLocale().language,
): Promise<void> {
  const createJournal = SCENARIOS[scenarioName];
  if (createJournal === undefined) {
    throw new RangeError(
      `scenario must be one of ${SCENARIO_NAMES.join(', ')}, got ${scenarioName}`,
    );
  }
  await loadJournal(dependencies, createJournal(dependencies.clock, language));
}
