import { contextSnapshotSchema, type DailyContext, dailyContextSchema } from '../types/context';
import type { SqlConnection } from '../types/database';
import type { DateRange } from '../types/primitives';
import { defineTable } from './table';

export const contextSnapshotTable = defineTable({
  name: 'contextSnapshots',
  schema: contextSnapshotSchema,
  keyColumns: ['id'],
  booleanColumns: ['intenseWorkout'],
  jsonColumns: ['missing'],
});

export const dailyContextTable = defineTable({
  name: 'dailyContexts',
  schema: dailyContextSchema,
  keyColumns: ['date'],
  booleanColumns: ['intenseWorkout'],
  jsonColumns: ['missing'],
});

export function listDailyContexts(
  connection: SqlConnection,
  range: DateRange,
): Promise<DailyContext[]> {
  return dailyContextTable.selectAll(connection, 'WHERE date BETWEEN ? AND ? ORDER BY date', [
    range.startDate,
    range.endDate,
  ]);
}

/** The foreign key sets the attack's `contextId` to null. */
export async function deleteContextSnapshot(
  connection: SqlConnection,
  snapshotId: string,
): Promise<void> {
  await connection.runStatement('DELETE FROM contextSnapshots WHERE id = ?', [snapshotId]);
}
