import type { SqlConnection } from '../types/database';
import { type Habit, type HabitEntry, habitEntrySchema, habitSchema } from '../types/habit';
import type { DateRange } from '../types/primitives';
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
