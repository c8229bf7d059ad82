import type { SqlConnection } from '../types/database';
import { type Settings, settingsSchema } from '../types/settings';
import { defineTable } from './table';

/** Holds exactly one row, whose `id` defaults to 1. */
export const settingsTable = defineTable({
  name: 'settings',
  schema: settingsSchema,
  keyColumns: ['id'],
  booleanColumns: ['backupEnabled'],
});

export async function getSettings(connection: SqlConnection): Promise<Settings> {
  const settings = await settingsTable.selectFirst(connection);
  if (settings === null) {
    throw new Error('settings must have 1 row, got 0');
  }
  return settings;
}

export async function insertSettingsIfAbsent(
  connection: SqlConnection,
  settings: Settings,
): Promise<void> {
  if ((await settingsTable.selectFirst(connection)) === null) {
    await settingsTable.insertRows(connection, [settings]);
  }
}

export async function updateSettings(
  connection: SqlConnection,
  changes: Partial<Settings>,
): Promise<void> {
  const settings = settingsSchema.parse({ ...(await getSettings(connection)), ...changes });
  await settingsTable.upsertRows(connection, [settings]);
}
