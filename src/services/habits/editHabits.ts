import { deleteHabitRow, listHabits, upsertHabit } from '../../data/habitRepository';
import { validateHabitName } from '../../domain/habits';
import { getNow } from '../../domain/instants';
import type { Dependencies } from '../../types/dependencies';
import type { Habit } from '../../types/habit';

/** Renames `storedHabit`, or creates a habit if it is null. */
export function saveHabit(
  { database, clock, random }: Dependencies,
  storedHabit: Habit | null,
  name: string,
): Promise<void> {
  const habit = storedHabit ?? { id: random.createId(), createdAt: getNow(clock), archived: false };
  return database.runTransaction(async (connection) => {
    const otherHabits = (await listHabits(connection)).filter(({ id }) => id !== habit.id);
    const nameError = validateHabitName(name, otherHabits);
    if (nameError !== null) {
      throw new RangeError(`name is invalid (${nameError}), got ${JSON.stringify(name)}`);
    }
    await upsertHabit(connection, { ...habit, name: name.trim() });
  });
}

export function setHabitArchived(
  { database }: Dependencies,
  habit: Habit,
  archived: boolean,
): Promise<void> {
  return database.runTransaction((connection) => upsertHabit(connection, { ...habit, archived }));
}

export function deleteHabit({ database }: Dependencies, habitId: string): Promise<void> {
  return database.runTransaction((connection) => deleteHabitRow(connection, habitId));
}
