import initSqlJs from 'sql.js';
import type { SqlConnection, SqlValue } from '../../src/types/database';

export interface SqlJsConnection extends SqlConnection {
  /** Returns the database file. sql.js reopens the database for this, which resets its PRAGMAs. */
  exportFile(): Uint8Array;
}

/** Opens an in-memory SQLite database, empty or from `fileBytes`. */
export async function openSqlJsConnection(fileBytes?: Uint8Array): Promise<SqlJsConnection> {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);

  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async runStatement(sql, parameters = []) {
      return database.run(sql, parameters).getRowsModified();
    },
    async selectRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    exportFile: () => database.export(),
  };
}
