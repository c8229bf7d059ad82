import type { SqlConnection } from '../types/database';
import { type MedicationIntake, medicationIntakeSchema } from '../types/medication';
import type { DateRange } from '../types/primitives';
import { getInstantBounds } from './instantBounds';
import { defineTable } from './table';

export const intakeTable = defineTable({
  name: 'medicationIntakes',
  schema: medicationIntakeSchema,
  keyColumns: ['id'],
});

export function findIntake(
  connection: SqlConnection,
  intakeId: string,
): Promise<MedicationIntake | null> {
  return intakeTable.selectFirst(connection, 'WHERE id = ?', [intakeId]);
}

export function listIntakes(
  connection: SqlConnection,
  range: DateRange,
): Promise<MedicationIntake[]> {
  return intakeTable.selectAll(
    connection,
    'WHERE takenAt >= ? AND takenAt < ? ORDER BY takenAt',
    getInstantBounds(range),
  );
}

export function listAttackIntakes(
  connection: SqlConnection,
  attackIds: string[],
): Promise<MedicationIntake[]> {
  return intakeTable.selectAll(
    connection,
    'WHERE attackId IN (SELECT value FROM json_each(?)) ORDER BY takenAt',
    [JSON.stringify(attackIds)],
  );
}

/** Returns the latest intake of each medication, most recent first. */
export function listLatestIntakes(connection: SqlConnection): Promise<MedicationIntake[]> {
  return intakeTable.selectAll(
    connection,
    `WHERE rowid IN (
       SELECT (
         SELECT rowid FROM medicationIntakes
         WHERE medicationId = medications.id ORDER BY takenAt DESC LIMIT 1
       ) FROM medications
     ) ORDER BY takenAt DESC`,
  );
}

export function upsertIntakes(
  connection: SqlConnection,
  intakes: MedicationIntake[],
): Promise<void> {
  return intakeTable.upsertRows(connection, intakes);
}

export async function deleteIntakes(connection: SqlConnection, intakeIds: string[]): Promise<void> {
  await connection.runStatement(
    'DELETE FROM medicationIntakes WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(intakeIds)],
  );
}
