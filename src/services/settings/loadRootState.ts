import { findOpenAttack } from '../../data/attackRepository';
import { getSettings } from '../../data/settingsRepository';
import type { Dependencies } from '../../types/dependencies';
import type { Settings } from '../../types/settings';
import { applyTimeout } from '../timeout';

interface RootState {
  settings: Settings;
  hasOpenAttack: boolean;
}

/** Loads what the app needs before its first screen. */
export function loadRootState({ database }: Dependencies): Promise<RootState> {
  const rootState = database.runQuery(async (connection) => ({
    settings: await getSettings(connection),
    hasOpenAttack: (await findOpenAttack(connection)) !== null,
  }));
  return applyTimeout(rootState, 'loadRootState');
}
