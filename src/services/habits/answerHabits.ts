// `date` defaults to today as read from the clock, because a screen may be open across midnight.
import { listHabitEntries, listHabits, writeHabitAnswer } from '../../data/habitRepository';
import { findHabitAnswer, listUnansweredHabits } from '../../domain/habits';
import { getToday } from '../../domain/instants';
import type { Dependencies } from '../../types/dependencies';
import type { CalendarDate } from '../../types/primitives';

/** Stores `value`, or clears the answer if it already is `value`. */
export function toggleHabitAnswer(
  { database, clock }: Dependencies,
  habitId: string,
  value: boolean,
  date: CalendarDate = getToday(clock),
): Promise<void> {
  return database.runTransaction(async (connection) => {
    const entries = await listHabitEntries(connection, { startDate: date, endDate: date });
    const isRepeated = findHabitAnswer(entries, habitId, date) === value;
    await writeHabitAnswer(connection, habitId, date, isRepeated ? null : value);
  });
}

export function answerNoToRemainingHabits(
  { database, clock }: Dependencies,
  date: CalendarDate = getToday(clock),
): Promise<void> {
  return database.runTransaction(async (connection) => {
    const entries = await listHabitEntries(connection, { startDate: date, endDate: date });
    for (const habit of listUnansweredHabits(await listHabits(connection), entries, date)) {
      await writeHabitAnswer(connection, habit.id, date, false);
    }
  });
}
