import { mergeDateRanges, type Tracking } from '../domain/trackedDays';
import type { SqlConnection } from '../types/database';
import type { CalendarDate } from '../types/primitives';
import { type UntrackedRange, untrackedRangeSchema } from '../types/settings';
import { getSettings } from './settingsRepository';
import { defineTable } from './table';

export const untrackedRangeTable = defineTable({
  name: 'untrackedRanges',
  schema: untrackedRangeSchema,
  keyColumns: ['startDate', 'endDate'],
});

export function listUntrackedRanges(connection: SqlConnection): Promise<UntrackedRange[]> {
  return untrackedRangeTable.selectAll(connection, 'ORDER BY startDate');
}

export async function replaceUntrackedRanges(
  connection: SqlConnection,
  ranges: UntrackedRange[],
): Promise<void> {
  await connection.runStatement('DELETE FROM untrackedRanges');
  await untrackedRangeTable.insertRows(connection, mergeDateRanges(ranges));
}

export async function addUntrackedRange(
  connection: SqlConnection,
  range: UntrackedRange,
): Promise<void> {
  await replaceUntrackedRanges(connection, [...(await listUntrackedRanges(connection)), range]);
}

export async function getTracking(
  connection: SqlConnection,
  today: CalendarDate,
): Promise<Tracking> {
  const { journalStartDate } = await getSettings(connection);
  return { journalStartDate, untrackedRanges: await listUntrackedRanges(connection), today };
}
