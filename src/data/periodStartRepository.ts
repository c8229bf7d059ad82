import { type PeriodStart, periodStartSchema } from '../types/context';
import type { SqlConnection } from '../types/database';
import type { CalendarDate } from '../types/primitives';
import { defineTable } from './table';

export const periodStartTable = defineTable({
  name: 'periodStarts',
  schema: periodStartSchema,
  keyColumns: ['date'],
});

export function listPeriodStarts(connection: SqlConnection): Promise<PeriodStart[]> {
  return periodStartTable.selectAll(connection, 'ORDER BY date');
}

export function findLatestHealthPeriodStart(
  connection: SqlConnection,
  startDate: CalendarDate,
): Promise<PeriodStart | null> {
  const clauses = "WHERE date >= ? AND source = 'health' ORDER BY date DESC";
  return periodStartTable.selectFirst(connection, clauses, [startDate]);
}

export async function replacePeriodStarts(
  connection: SqlConnection,
  periodStarts: PeriodStart[],
): Promise<void> {
  await connection.runStatement('DELETE FROM periodStarts');
  await periodStartTable.insertRows(connection, periodStarts);
}
