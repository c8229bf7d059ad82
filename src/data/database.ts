import type { Database, SqlConnection, SqlOperation } from '../types/database';
import type { Settings } from '../types/settings';
import { migrateDatabase } from './migrations/migrateDatabase';
import { insertSettingsIfAbsent } from './settingsRepository';
import { runInTransaction } from './transaction';

interface DatabaseOptions {
  openConnection(): Promise<SqlConnection>;
  /** Returns the settings row of a new journal. */
  createInitialSettings(): Settings;
}

async function countTotalChanges(connection: SqlConnection): Promise<number> {
  const [row] = await connection.selectRows<{ count: number }>('SELECT total_changes() AS count');
  return row?.count ?? 0;
}

/**
 * Returns one connection behind a queue, because expo-sqlite's own transactions take no lock.
 * The first operation opens and migrates the database; if that fails, the next one tries again.
 */
export function createDatabase(options: DatabaseOptions): Database {
  const changeListeners = new Set<() => void>();
  let connection: SqlConnection | null = null;
  let isInitialized = false;
  let queueTail: Promise<unknown> = Promise.resolve();

  async function getConnection(): Promise<SqlConnection> {
    connection ??= await options.openConnection();
    if (!isInitialized) {
      // secure_delete zeroes deleted rows, so they cannot be recovered from the file.
      await connection.executeScript('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
      await migrateDatabase(connection);
      await insertSettingsIfAbsent(connection, options.createInitialSettings());
      isInitialized = true;
    }
    return connection;
  }

  function runQuery<Result>(operation: SqlOperation<Result>): Promise<Result> {
    const result = queueTail.then(getConnection).then(operation);
    // The caller handles the rejection; the queue only waits for it.
    queueTail = result.catch(() => undefined);
    return result;
  }

  async function runTransaction<Result>(operation: SqlOperation<Result>): Promise<Result> {
    const { result, hasChanges } = await runQuery(async (openedConnection) => {
      const initialChangeCount = await countTotalChanges(openedConnection);
      return runInTransaction(openedConnection, async () => ({
        result: await operation(openedConnection),
        hasChanges: (await countTotalChanges(openedConnection)) > initialChangeCount,
      }));
    });
    if (hasChanges) {
      changeListeners.forEach((listener) => listener());
    }
    return result;
  }

  return {
    runQuery,
    runTransaction,
    addChangeListener(listener) {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },
  };
}
