import type { SqlConnection } from '../types/database';
import {
  type PreventiveDose,
  preventiveDoseSchema,
  type PreventiveSchedule,
  preventiveScheduleSchema,
} from '../types/medication';
import type { DateRange } from '../types/primitives';
import { defineTable } from './table';

export const preventiveScheduleTable = defineTable({
  name: 'preventiveSchedules',
  schema: preventiveScheduleSchema,
  keyColumns: ['id'],
  jsonColumns: ['reminderTimes'],
});

export const preventiveDoseTable = defineTable({
  name: 'preventiveDoses',
  schema: preventiveDoseSchema,
  keyColumns: ['medicationId', 'date', 'doseIndex'],
  booleanColumns: ['taken'],
});

export function listPreventiveSchedules(connection: SqlConnection): Promise<PreventiveSchedule[]> {
  return preventiveScheduleTable.selectAll(connection, 'ORDER BY startDate');
}

export function listPreventiveDoses(
  connection: SqlConnection,
  range: DateRange,
): Promise<PreventiveDose[]> {
  return preventiveDoseTable.selectAll(connection, 'WHERE date BETWEEN ? AND ? ORDER BY date', [
    range.startDate,
    range.endDate,
  ]);
}

export function upsertPreventiveSchedule(
  connection: SqlConnection,
  schedule: PreventiveSchedule,
): Promise<void> {
  return preventiveScheduleTable.upsertRows(connection, [schedule]);
}

export function upsertPreventiveDose(
  connection: SqlConnection,
  dose: PreventiveDose,
): Promise<void> {
  return preventiveDoseTable.upsertRows(connection, [dose]);
}

/** Also deletes its medication's doses on the dates that no other schedule covers. */
export async function deletePreventiveSchedule(
  connection: SqlConnection,
  scheduleId: string,
): Promise<void> {
  const coveringScheduleIds = `
    SELECT id FROM preventiveSchedules
    WHERE medicationId = dose.medicationId
      AND dose.date BETWEEN startDate AND coalesce(endDate, dose.date)`;
  await connection.runStatement(
    `DELETE FROM preventiveDoses AS dose
     WHERE EXISTS (${coveringScheduleIds} AND id = ?1)
       AND NOT EXISTS (${coveringScheduleIds} AND id <> ?1)`,
    [scheduleId],
  );
  await connection.runStatement('DELETE FROM preventiveSchedules WHERE id = ?', [scheduleId]);
}
