import { createFakeClock } from '../dev/fakeClock';
import { generateJournal } from '../dev/scenarios/generateJournal';
import type { PatientProfile } from '../dev/scenarios/generatorContext';
import { createSeededRandom } from '../dev/seededRandom';
import type { Journal } from '../src/types/journal';
import { buildHabit, buildIntake, buildMedication, buildPreventiveSchedule } from './builders';

/** The 180 days that end on this date overlap seven months. */
export const REPORT_NOW = '2026-06-20T15:00:00+02:00';

/** Names and notes are in French, which is the longer language. The app is in English. */
export function buildPatientJournal(profile: PatientProfile): Journal {
  const clock = createFakeClock({ now: REPORT_NOW, timeZone: 'Europe/Paris' });
  const journal = generateJournal({ clock, seed: 7, dayCount: 400, profile, language: 'fr' });
  return { ...journal, settings: { ...journal.settings, language: 'en' } };
}

/** Replaces the habits with `habitCount` others whose names have the maximum 40 characters. */
export function replaceHabits(journal: Journal, habitCount: number): Journal {
  const random = createSeededRandom(7);
  const habits = Array.from({ length: habitCount }, (_, index) =>
    buildHabit({ name: `Réunion tardive sans pause ni repas n°${10 + index}` }),
  );
  const habitEntries = habits.flatMap(({ id }) =>
    journal.dailyContexts.map(({ date }) => ({
      habitId: id,
      date,
      value: random.drawBoolean(0.3),
    })),
  );
  return { ...journal, habits, habitEntries };
}

/** Adds an intake in each of the three overuse groups that have no column by default. */
export function addRareOveruseGroups(journal: Journal): Journal {
  const medications = [
    buildMedication({ name: 'Paracétamol + codéine', class: 'combinationAnalgesic' }),
    buildMedication({ name: 'Tramadol', class: 'opioid' }),
    buildMedication({ name: 'Dihydroergotamine', class: 'ergot' }),
  ];
  const intakes = medications.map(({ id }) => buildIntake({ medicationId: id }));
  return {
    ...journal,
    medications: [...journal.medications, ...medications],
    medicationIntakes: [...journal.medicationIntakes, ...intakes],
  };
}

export function addPreventives(journal: Journal, preventiveCount: number): Journal {
  const medications = Array.from({ length: preventiveCount }, (_, index) =>
    buildMedication({ name: `Preventive ${index + 1}`, class: 'preventive', isPreventive: true }),
  );
  const schedules = medications.map(({ id }) =>
    buildPreventiveSchedule({ medicationId: id, dose: '25 mg' }),
  );
  return {
    ...journal,
    medications: [...journal.medications, ...medications],
    preventiveSchedules: [...journal.preventiveSchedules, ...schedules],
  };
}
