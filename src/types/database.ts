import type { Unsubscribe } from './primitives';

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One open SQLite connection. */
export interface SqlConnection {
  /** Executes any number of statements without parameters. */
  executeScript(sql: string): Promise<void>;
  /** Executes one statement and returns the number of changed rows. */
  runStatement(sql: string, parameters?: SqlValue[]): Promise<number>;
  selectRows<Row = SqlRow>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export type SqlOperation<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * The migrated database. Operations run one at a time in call order, so an operation must await
 * nothing but its own `connection`: awaiting another operation deadlocks.
 */
export interface Database {
  /** Runs `operation` outside a transaction. No other operation interleaves with it. */
  runQuery<Result>(operation: SqlOperation<Result>): Promise<Result>;
  /** Commits if `operation` resolves and rolls back if it rejects. */
  runTransaction<Result>(operation: SqlOperation<Result>): Promise<Result>;
  /** Calls `listener` after each committed transaction that changed a row. */
  addChangeListener(listener: () => void): Unsubscribe;
}
