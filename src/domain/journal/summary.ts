import type { Journal, JournalTableName } from '../../types/journal';
import type { CalendarDate } from '../../types/primitives';
import { getInstantDate } from '../instants';
import { TABLE_SCHEMAS } from './tableSchemas';

/** What the user compares before one journal replaces another. */
export interface JournalSummary {
  rowCounts: Record<JournalTableName, number>;
  firstAttackDate: CalendarDate | null;
  lastAttackDate: CalendarDate | null;
}

export function summarizeJournal(journal: Journal): JournalSummary {
  const attackDates = journal.attacks.map(({ startAt }) => getInstantDate(startAt)).sort();
  const rowCounts = TABLE_SCHEMAS.map(({ tableName }) => [tableName, journal[tableName].length]);
  return {
    rowCounts: Object.fromEntries(rowCounts),
    firstAttackDate: attackDates.at(0) ?? null,
    lastAttackDate: attackDates.at(-1) ?? null,
  };
}

export function hasJournalRows({ rowCounts }: JournalSummary): boolean {
  return Object.values(rowCounts).some((rowCount) => rowCount > 0);
}
