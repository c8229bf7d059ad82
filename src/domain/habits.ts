import type { Habit, HabitEntry } from '../types/habit';
import type { CalendarDate } from '../types/primitives';
import { getInstantDate } from './instants';
import { normalizeText } from './text';

export const MAX_HABIT_NAME_LENGTH = 40;

export type HabitNameError = 'empty' | 'tooLong' | 'duplicate';

/** Returns null for a valid name. `otherHabits` includes the archived ones. */
export function validateHabitName(name: string, otherHabits: Habit[]): HabitNameError | null {
  const characterCount = [...name.trim().normalize()].length;
  if (characterCount === 0) {
    return 'empty';
  }
  if (characterCount > MAX_HABIT_NAME_LENGTH) {
    return 'tooLong';
  }
  const isDuplicate = otherHabits.some(
    (habit) => normalizeText(habit.name) === normalizeText(name),
  );
  return isDuplicate ? 'duplicate' : null;
}

/** Returns null for an unanswered day. */
export function findHabitAnswer(
  entries: HabitEntry[],
  habitId: string,
  date: CalendarDate,
): boolean | null {
  return entries.find((entry) => entry.date === date && entry.habitId === habitId)?.value ?? null;
}

export function listUnansweredHabits(
  habits: Habit[],
  entries: HabitEntry[],
  date: CalendarDate,
): Habit[] {
  const answeredIds = entries.filter((entry) => entry.date === date).map(({ habitId }) => habitId);
  return habits.filter(({ id, archived }) => !archived && !answeredIds.includes(id));
}

/** Counts the `dates` that lack the answer of a habit that already existed. */
export function countIncompleteDays(
  habits: Habit[],
  entries: HabitEntry[],
  dates: CalendarDate[],
): number {
  return dates.filter((date) =>
    listUnansweredHabits(habits, entries, date).some(
      ({ createdAt }) => getInstantDate(createdAt) <= date,
    ),
  ).length;
}
