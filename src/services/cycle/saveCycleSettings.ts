import { updateSettings } from '../../data/settingsRepository';
import type { CycleSettings } from '../../domain/cycle/cycleValues';
import type { Dependencies } from '../../types/dependencies';
import { updateCycleFields } from './cycleFields';

export function saveCycleSettings(
  dependencies: Dependencies,
  cycleSettings: CycleSettings,
): Promise<void> {
  return dependencies.database.runTransaction(async (connection) => {
    await updateSettings(connection, cycleSettings);
    await updateCycleFields(dependencies, connection);
  });
}
