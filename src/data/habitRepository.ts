import type { SqlConnection } from '../types/database';
import { type Habit, type HabitEntry, habitEntrySchema, habitSchema } from '../types/habit';
import type { CalendarDate, DateRange } from '../types/primitives';
import { defineTable } from './table';

export const habitTable = defineTable({
  name: 'habits',
  schema: habitSchema,
  keyColumns: ['id'],
  booleanColumns: ['archived'],
});

export const habitEntryTable = defineTable({
  name: 'habitEntries',
  schema: habitEntrySchema,
  keyColumns: ['date', 'habitId'],
  booleanColumns: ['value'],
});

/** Includes archived habits, which stay in the analyses. */
export function listHabits(connection: SqlConnection): Promise<Habit[]> {
  return habitTable.selectAll(connection, 'ORDER BY createdAt, rowid');
}

export function listHabitEntries(
  connection: SqlConnection,
  range: DateRange,
): Promise<HabitEntry[]> {
  return habitEntryTable.selectAll(connection, 'WHERE date BETWEEN ? AND ?', [
    range.startDate,
    range.endDate,
  ]);
}

export function upsertHabit(connection: SqlConnection, habit: Habit): Promise<void> {
  return habitTable.upsertRows(connection, [habit]);
}

/** The foreign key deletes the habit's entries. */
export async function deleteHabitRow(connection: SqlConnection, habitId: string): Promise<void> {
  await connection.runStatement('DELETE FROM habits WHERE id = ?', [habitId]);
}

/** A null `value` makes the day unanswered. */
export async function writeHabitAnswer(
  connection: SqlConnection,
  habitId: string,
  date: CalendarDate,
  value: boolean | null,
): Promise<void> {
  if (value === null) {
    await connection.runStatement('DELETE FROM habitEntries WHERE date = ? AND habitId = ?', [
      date,
      habitId,
    ]);
  } else {
    await habitEntryTable.upsertRows(connection, [{ habitId, date, value }]);
  }
}
