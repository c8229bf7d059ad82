import type { SqlConnection } from '../../types/database';
import { runInTransaction } from '../transaction';
import { INITIAL_SCHEMA } from './001-initialSchema';
import { JOURNAL_REVISION } from './002-journalRevision';

/** The script at index N upgrades `user_version` N to N + 1. A released script never changes. */
const MIGRATIONS = [INITIAL_SCHEMA, JOURNAL_REVISION];

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version must be at most ${supportedVersion}, got ${storedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies all pending `migrations` in one transaction, so a failure changes nothing. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.selectRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }
  if (storedVersion === migrations.length) {
    return;
  }
  await runInTransaction(connection, async () => {
    for (const script of migrations.slice(storedVersion)) {
      await connection.executeScript(script);
    }
    await connection.executeScript(`PRAGMA user_version = ${migrations.length}`);
  });
}
