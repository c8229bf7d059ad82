import type { Database } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';

const queueTails = new WeakMap<Database, Promise<unknown>>();

/**
 * Runs the operations that change the backup state one at a time. Otherwise a running backup could
 * record or prune files after the user has turned backup off or deleted all data.
 */
export function runWithBackupLock<Result>(
  { database }: Dependencies,
  operation: () => Promise<Result>,
): Promise<Result> {
  const result = (queueTails.get(database) ?? Promise.resolve()).then(operation, operation);
  queueTails.set(database, result);
  return result;
}
