import { resolveLocalTime } from '../../src/domain/instants';
import type { Journal } from '../../src/types/journal';
import type { CalendarDate } from '../../src/types/primitives';
import type { GeneratorContext } from './generatorContext';

const HABIT_COUNTS = { episodic: 4, chronic: 10 };
const ANSWER_RATE = 0.93;

const HABITS = [
  { en: 'Alcohol', fr: 'Alcool', yesRate: 0.15 },
  { en: 'Skipped meal', fr: 'Repas sauté', yesRate: 0.12 },
  { en: 'Stressful day', fr: 'Journée stressante', yesRate: 0.25 },
  { en: 'Chocolate', fr: 'Chocolat', yesRate: 0.3 },
  { en: 'More than two coffees', fr: 'Plus de deux cafés', yesRate: 0.35 },
  {
    en: 'Screens for more than eight hours',
    fr: 'Plus de huit heures devant un écran',
    yesRate: 0.4,
  },
  { en: 'Not enough water', fr: 'Pas assez d’eau', yesRate: 0.2 },
  { en: 'Strong smells', fr: 'Odeurs fortes', yesRate: 0.08 },
  { en: 'Long journey', fr: 'Long trajet', yesRate: 0.06 },
  { en: 'Nap', fr: 'Sieste', yesRate: 0.15 },
];

interface GeneratedHabits extends Pick<Journal, 'habits' | 'habitEntries'> {
  alcoholDates: Set<CalendarDate>;
}

export function generateHabits(context: GeneratorContext): GeneratedHabits {
  const { clock, random, language, profile, range, pastDates, createId } = context;
  const createdAt = resolveLocalTime(clock, range.startDate, '09:05');
  const answeredDates = pastDates.filter(() => random.drawBoolean(ANSWER_RATE));
  const result: GeneratedHabits = { habits: [], habitEntries: [], alcoholDates: new Set() };

  for (const habit of HABITS.slice(0, HABIT_COUNTS[profile])) {
    const habitId = createId();
    result.habits.push({ id: habitId, name: habit[language], createdAt, archived: false });
    for (const date of answeredDates) {
      const value = random.drawBoolean(habit.yesRate);
      result.habitEntries.push({ habitId, date, value });
      if (value && habit.en === 'Alcohol') {
        result.alcoholDates.add(date);
      }
    }
  }
  return result;
}
