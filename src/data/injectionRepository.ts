import type { SqlConnection } from '../types/database';
import { type Injection, injectionSchema } from '../types/medication';
import type { DateRange } from '../types/primitives';
import { getInstantBounds } from './instantBounds';
import { defineTable } from './table';

export const injectionTable = defineTable({
  name: 'injections',
  schema: injectionSchema,
  keyColumns: ['id'],
});

export function listInjections(connection: SqlConnection, range: DateRange): Promise<Injection[]> {
  return injectionTable.selectAll(
    connection,
    'WHERE givenAt >= ? AND givenAt < ? ORDER BY givenAt',
    getInstantBounds(range),
  );
}

/** Returns the latest injection of each medication. */
export function listLatestInjections(connection: SqlConnection): Promise<Injection[]> {
  return injectionTable.selectAll(
    connection,
    `WHERE rowid IN (
       SELECT (
         SELECT rowid FROM injections
         WHERE medicationId = medications.id ORDER BY givenAt DESC LIMIT 1
       ) FROM medications
     )`,
  );
}

export function findInjection(
  connection: SqlConnection,
  injectionId: string,
): Promise<Injection | null> {
  return injectionTable.selectFirst(connection, 'WHERE id = ?', [injectionId]);
}

export function upsertInjection(connection: SqlConnection, injection: Injection): Promise<void> {
  return injectionTable.upsertRows(connection, [injection]);
}

export async function deleteInjectionRow(
  connection: SqlConnection,
  injectionId: string,
): Promise<void> {
  await connection.runStatement('DELETE FROM injections WHERE id = ?', [injectionId]);
}
