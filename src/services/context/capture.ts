import { getSettings } from '../../data/settingsRepository';
import { toError } from '../../domain/errors';
import { getNow } from '../../domain/instants';
import type { SqlConnection } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { Instant } from '../../types/primitives';
import type { Settings } from '../../types/settings';

/** One run of a context job. */
export interface Capture {
  now: Instant;
  /** As they were when the run began. */
  settings: Settings;
  /** Runs `operation` in a transaction. Returns null instead if the journal has been replaced. */
  commitChanges<Result>(
    operation: (connection: SqlConnection, currentSettings: Settings) => Promise<Result>,
  ): Promise<Result | null>;
  /** Resolves to null if `promise` rejects, and makes the run reject once it has finished. */
  deferError<Result>(promise: Promise<Result>): Promise<Result | null>;
}

/** Runs `operation`, unless the disclaimer has not been accepted. */
export async function runCapture(
  { database, clock }: Dependencies,
  operation: (capture: Capture) => Promise<void>,
): Promise<void> {
  const settings = await database.runQuery(getSettings);
  if (settings.disclaimerAcceptedAt === null) {
    return;
  }
  const errors: Error[] = [];

  await operation({
    now: getNow(clock),
    settings,
    commitChanges: (writeChanges) =>
      database.runTransaction(async (connection) => {
        // The acceptance time identifies a journal: deleting or replacing the journal changes it.
        const currentSettings = await getSettings(connection);
        return currentSettings.disclaimerAcceptedAt === settings.disclaimerAcceptedAt
          ? writeChanges(connection, currentSettings)
          : null;
      }),
    deferError: (promise) =>
      promise.catch((error: unknown) => {
        errors.push(toError(error));
        return null;
      }),
  });

  if (errors[0]) {
    throw errors[0];
  }
}
