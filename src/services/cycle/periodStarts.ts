import { listPeriodStarts } from '../../data/periodStartRepository';
import { findConflictingStart } from '../../domain/cycle/periodStarts';
import { getToday } from '../../domain/instants';
import type { PeriodStart } from '../../types/context';
import type { Dependencies } from '../../types/dependencies';
import type { CalendarDate } from '../../types/primitives';
import { changePeriodStarts } from './cycleFields';

export function loadPeriodStarts({ database }: Dependencies): Promise<PeriodStart[]> {
  return database.runQuery(listPeriodStarts);
}

/** Stores a manual period start on `date`, in place of the one on `replacedDate` if given. */
export async function savePeriodStart(
  dependencies: Dependencies,
  date: CalendarDate,
  replacedDate?: CalendarDate,
): Promise<void> {
  if (date > getToday(dependencies.clock)) {
    throw new RangeError(`date must not be in the future, got ${date}`);
  }
  await dependencies.database.runTransaction((connection) =>
    changePeriodStarts(dependencies, connection, (storedStarts) => {
      const otherStarts = storedStarts.filter((start) => start.date !== replacedDate);
      const conflict = findConflictingStart(otherStarts, date);
      if (conflict) {
        throw new RangeError(`date ${date} is too close to the period start ${conflict.date}`);
      }
      return [...otherStarts, { date, source: 'manual' }];
    }),
  );
}

export function deletePeriodStart(dependencies: Dependencies, date: CalendarDate): Promise<void> {
  return dependencies.database.runTransaction((connection) =>
    changePeriodStarts(dependencies, connection, (storedStarts) =>
      storedStarts.filter((start) => start.date !== date),
    ),
  );
}
