import { type StartRequest, startRequestSchema } from '../types/attack';
import type { SqlConnection } from '../types/database';
import { defineTable } from './table';

/** The requests that await the user's answer to "Same attack, or a new one?". */
export const startRequestTable = defineTable({
  name: 'startRequests',
  schema: startRequestSchema,
  keyColumns: ['id'],
});

export function listStartRequests(connection: SqlConnection): Promise<StartRequest[]> {
  return startRequestTable.selectAll(connection, 'ORDER BY unixepoch(requestedAt)');
}

export function upsertStartRequest(
  connection: SqlConnection,
  request: StartRequest,
): Promise<void> {
  return startRequestTable.upsertRows(connection, [request]);
}

export async function deleteStartRequest(
  connection: SqlConnection,
  requestId: string,
): Promise<void> {
  await connection.runStatement('DELETE FROM startRequests WHERE id = ?', [requestId]);
}
