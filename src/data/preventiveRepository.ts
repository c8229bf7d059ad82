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
