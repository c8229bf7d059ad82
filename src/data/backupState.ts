import { z } from 'zod';
import { backupDirectorySchema } from '../types/backup';
import type { SqlConnection } from '../types/database';
import { instantSchema } from '../types/primitives';
import { defineDeviceState } from './deviceState';

const backupStateSchema = z.object({
  /** Null if backups go through the share sheet. */
  directory: backupDirectorySchema.nullable().default(null),
  /** The files that this installation wrote to `directory`, oldest first. No other is pruned. */
  fileUris: z.array(z.string()).default([]),
  /** The journal revision that the latest file holds. */
  savedRevision: z.int().nullable().default(null),
  /** The cause, if the latest attempt failed. */
  failureMessage: z.string().nullable().default(null),
  lastSharedAt: instantSchema.nullable().default(null),
});

export type BackupState = z.infer<typeof backupStateSchema>;

export const INITIAL_BACKUP_STATE = backupStateSchema.parse({});

const backupState = defineDeviceState('backup', backupStateSchema, INITIAL_BACKUP_STATE);

export const getBackupState = backupState.getValue;

export async function updateBackupState(
  connection: SqlConnection,
  changes: Partial<BackupState>,
): Promise<void> {
  await backupState.setValue(connection, { ...(await getBackupState(connection)), ...changes });
}
