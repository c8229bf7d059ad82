import { listHabitEntries, listHabits } from '../../data/habitRepository';
import { getTrailingRange, listDates } from '../../domain/dates';
import { getToday } from '../../domain/instants';
import type { Dependencies } from '../../types/dependencies';
import type { Habit, HabitEntry } from '../../types/habit';
import type { CalendarDate } from '../../types/primitives';

export interface HabitWeek {
  /** The last 7 days, ending today. */
  dates: CalendarDate[];
  /** Includes archived habits. */
  habits: Habit[];
  entries: HabitEntry[];
}

export function loadHabitWeek({ database, clock }: Dependencies): Promise<HabitWeek> {
  const range = getTrailingRange(getToday(clock), 7);
  return database.runQuery(async (connection) => ({
    dates: listDates(range),
    habits: await listHabits(connection),
    entries: await listHabitEntries(connection, range),
  }));
}
