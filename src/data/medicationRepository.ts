import type { SqlConnection } from '../types/database';
import { type Medication, medicationSchema } from '../types/medication';
import type { CalendarDate } from '../types/primitives';
import { defineTable } from './table';

export const medicationTable = defineTable({
  name: 'medications',
  schema: medicationSchema,
  keyColumns: ['id'],
  booleanColumns: ['isPreventive', 'archived'],
});

/** Includes archived medications, which earlier records still refer to. */
export function listMedications(connection: SqlConnection): Promise<Medication[]> {
  return medicationTable.selectAll(connection);
}

export function upsertMedication(connection: SqlConnection, medication: Medication): Promise<void> {
  return medicationTable.upsertRows(connection, [medication]);
}

export function findMedication(
  connection: SqlConnection,
  medicationId: string,
): Promise<Medication | null> {
  return medicationTable.selectFirst(connection, 'WHERE id = ?', [medicationId]);
}

export async function insertMedicationIfAbsent(
  connection: SqlConnection,
  medication: Medication,
): Promise<void> {
  if ((await findMedication(connection, medication.id)) === null) {
    await medicationTable.insertRows(connection, [medication]);
  }
}

export async function setInjectionStopDate(
  connection: SqlConnection,
  medicationId: string,
  stopDate: CalendarDate | null,
): Promise<void> {
  await connection.runStatement('UPDATE medications SET injectionStopDate = ? WHERE id = ?', [
    stopDate,
    medicationId,
  ]);
}
