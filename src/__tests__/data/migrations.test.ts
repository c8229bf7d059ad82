import { openSqlJsConnection } from '../../../dev/node/sqlJsConnection';
import { JOURNAL_TABLES } from '../../data/journalRepository';
import { migrateDatabase, NewerDatabaseError } from '../../data/migrations/migrateDatabase';

const CREATE_TABLE = "CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('kept')";
const ADD_COLUMN = 'ALTER TABLE items ADD COLUMN quantity INTEGER DEFAULT 1';

async function openMigratedConnection(migrations?: string[]) {
  const connection = await openSqlJsConnection();
  await migrateDatabase(connection, migrations);
  return connection;
}

describe('migrateDatabase', () => {
  it('applies only the pending scripts', async () => {
    const connection = await openMigratedConnection([CREATE_TABLE]);

    await migrateDatabase(connection, [CREATE_TABLE, ADD_COLUMN]);

    expect(await connection.selectRows('SELECT * FROM items')).toEqual([
      { name: 'kept', quantity: 1 },
    ]);
  });

  it('leaves the file unchanged when a later script fails', async () => {
    const connection = await openMigratedConnection([CREATE_TABLE]);
    const originalFile = connection.exportFile();

    await expect(
      migrateDatabase(connection, [CREATE_TABLE, ADD_COLUMN, 'INVALID']),
    ).rejects.toThrow('syntax error');

    expect(connection.exportFile()).toEqual(originalFile);
  });

  it('refuses a database from a newer version', async () => {
    const connection = await openMigratedConnection([CREATE_TABLE, ADD_COLUMN]);

    await expect(migrateDatabase(connection, [CREATE_TABLE])).rejects.toThrow(NewerDatabaseError);
  });

  it.each(Object.values(JOURNAL_TABLES))(
    'gives $name one column per schema field',
    async ({ name, columns }) => {
      const connection = await openMigratedConnection();

      const rows = await connection.selectRows('SELECT name FROM pragma_table_info(?)', [name]);

      expect(new Set(rows.map((row) => row.name))).toEqual(new Set(columns));
    },
  );
});
