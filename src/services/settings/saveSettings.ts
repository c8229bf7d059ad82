import { updateSettings } from '../../data/settingsRepository';
import type { Dependencies } from '../../types/dependencies';
import type { Settings } from '../../types/settings';

export function saveSettings(
  { database }: Dependencies,
  changes: Partial<Settings>,
): Promise<void> {
  return database.runTransaction((connection) => updateSettings(connection, changes));
}
