import type { SqlConnection, SqlOperation } from '../types/database';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: SqlOperation<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
    // The caller needs the original error.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
