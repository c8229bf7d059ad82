import { z } from 'zod';
import { defineDeviceState } from '../../data/deviceState';
import type { Dependencies } from '../../types/dependencies';

/** Stored with the journal, so that no failure of another store can open the journal unlocked. */
const isAppLockEnabled = defineDeviceState('isAppLockEnabled', z.boolean(), false);

export function loadAppLockSetting({ database }: Dependencies): Promise<boolean> {
  return database.runQuery(isAppLockEnabled.getValue);
}

export function saveAppLockSetting({ database }: Dependencies, isEnabled: boolean): Promise<void> {
  return database.runTransaction((connection) => isAppLockEnabled.setValue(connection, isEnabled));
}
