import type { z } from 'zod';
import type { SqlConnection, SqlValue } from '../types/database';

/** Far below SQLite's limit of 32,766 bound parameters; larger statements are no faster. */
const MAX_PARAMETER_COUNT = 2_000;

type Column<Entity> = keyof Entity & string;

interface TableDefinition<Entity> {
  name: string;
  /** Its keys are the column names. */
  schema: z.ZodType<Entity> & { shape: z.ZodRawShape };
  keyColumns: string[];
  booleanColumns?: Column<NoInfer<Entity>>[];
  jsonColumns?: Column<NoInfer<Entity>>[];
}

/** Maps entities to rows. SQL fragments are constants; user text goes in `parameters`. */
export interface Table<Entity> {
  name: string;
  columns: Column<Entity>[];
  /** `clauses` follows `FROM <name>`, for example `WHERE date >= ? ORDER BY date`. */
  selectAll(
    connection: SqlConnection,
    clauses?: string,
    parameters?: SqlValue[],
  ): Promise<Entity[]>;
  selectFirst(
    connection: SqlConnection,
    clauses?: string,
    parameters?: SqlValue[],
  ): Promise<Entity | null>;
  /** Rejects on an existing key. */
  insertRows(connection: SqlConnection, entities: Entity[]): Promise<void>;
  /** Updates the row with the same key, if there is one. */
  upsertRows(connection: SqlConnection, entities: Entity[]): Promise<void>;
}

export function defineTable<Entity>(definition: TableDefinition<Entity>): Table<Entity> {
  const { name, keyColumns, booleanColumns = [], jsonColumns = [] } = definition;
  const columns = Object.keys(definition.schema.shape) as Column<Entity>[];
  const columnList = columns.join(', ');
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns.map((column) => `${column} = excluded.${column}`).join(', ');
  const upsertClause = `ON CONFLICT (${keyColumns.join(', ')}) DO UPDATE SET ${assignments}`;

  function encodeEntity(entity: Entity): SqlValue[] {
    return columns.map((column) => {
      const value = entity[column];
      if (jsonColumns.includes(column)) {
        return JSON.stringify(value);
      }
      return typeof value === 'boolean' ? Number(value) : (value as SqlValue);
    });
  }

  /** Converts `row` in place, which saves a copy of each row on large reads. */
  function decodeRow(row: Record<string, unknown>): Entity {
    for (const column of booleanColumns) {
      row[column] = row[column] === null ? null : row[column] === 1;
    }
    for (const column of jsonColumns) {
      row[column] = JSON.parse(row[column] as string);
    }
    return row as Entity;
  }

  async function selectAll(
    connection: SqlConnection,
    clauses = '',
    parameters: SqlValue[] = [],
  ): Promise<Entity[]> {
    const sql = `SELECT ${columnList} FROM ${name} ${clauses}`;
    return (await connection.selectRows(sql, parameters)).map(decodeRow);
  }

  async function writeRows(
    connection: SqlConnection,
    entities: Entity[],
    conflictClause: string,
  ): Promise<void> {
    const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
    for (let startIndex = 0; startIndex < entities.length; startIndex += batchSize) {
      const batch = entities.slice(startIndex, startIndex + batchSize);
      const placeholders = batch.map(() => rowPlaceholders).join(', ');
      await connection.runStatement(
        `INSERT INTO ${name} (${columnList}) VALUES ${placeholders} ${conflictClause}`,
        batch.flatMap(encodeEntity),
      );
    }
  }

  return {
    name,
    columns,
    selectAll,
    async selectFirst(connection, clauses = '', parameters = []) {
      const [entity] = await selectAll(connection, `${clauses} LIMIT 1`, parameters);
      return entity ?? null;
    },
    insertRows: (connection, entities) => writeRows(connection, entities, ''),
    upsertRows: (connection, entities) => writeRows(connection, entities, upsertClause),
  };
}
