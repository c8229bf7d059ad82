import type { z } from 'zod';
import type { SqlConnection } from '../types/database';

/**
 * One value that belongs to this installation, such as the latest coordinates. It is in no export
 * or backup, a restore leaves it unchanged, and "Delete all data" removes it.
 */
export interface DeviceStateEntry<Value> {
  getValue(connection: SqlConnection): Promise<Value>;
  setValue(connection: SqlConnection, value: Value): Promise<void>;
}

export function defineDeviceState<Value>(
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): DeviceStateEntry<Value> {
  return {
    async getValue(connection) {
      const [row] = await connection.selectRows<{ value: string }>(
        'SELECT value FROM deviceState WHERE key = ?',
        [key],
      );
      return row ? schema.parse(JSON.parse(row.value)) : defaultValue;
    },
    async setValue(connection, value) {
      // The WHERE clause keeps an unchanged value from notifying the change listeners.
      await connection.runStatement(
        `INSERT INTO deviceState (key, value) VALUES (?, ?)
         ON CONFLICT (key) DO UPDATE SET value = excluded.value WHERE value != excluded.value`,
        [key, JSON.stringify(value)],
      );
    },
  };
}

export async function clearDeviceState(connection: SqlConnection): Promise<void> {
  await connection.runStatement('DELETE FROM deviceState');
}
