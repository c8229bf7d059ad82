// The watch resends a request until it is acknowledged, and a crash can leave a committed request
// in the queue. These entries stop either from recreating an attack that the user has removed.
import { z } from 'zod';
import { getElapsedMs } from '../domain/instants';
import type { StartRequest } from '../types/attack';
import type { SqlConnection } from '../types/database';
import { idSchema, type Instant, instantSchema } from '../types/primitives';
import { defineDeviceState } from './deviceState';

/** The ids are sent to the watch, and WatchConnectivity limits the size of a payload. */
const MAX_HANDLED_ID_COUNT = 500;

const handledIdsState = defineDeviceState('handledStartRequestIds', z.array(idSchema), []);
const cutoffState = defineDeviceState('startRequestCutoff', instantSchema.nullable(), null);

export function listHandledRequestIds(connection: SqlConnection): Promise<string[]> {
  return handledIdsState.getValue(connection);
}

/** For "Delete all data", which cannot reach the queue of a watch that is out of range. */
export function discardStartRequestsBefore(
  connection: SqlConnection,
  cutoff: Instant,
): Promise<void> {
  return cutoffState.setValue(connection, cutoff);
}

/** Records `request` as handled. Returns false if it already was, or if it is to be discarded. */
export async function claimStartRequest(
  connection: SqlConnection,
  { id, requestedAt }: StartRequest,
  now: Instant,
): Promise<boolean> {
  const handledIds = await listHandledRequestIds(connection);
  if (handledIds.includes(id)) {
    return false;
  }
  await handledIdsState.setValue(connection, [...handledIds, id].slice(-MAX_HANDLED_ID_COUNT));

  const cutoff = await cutoffState.getValue(connection);
  // A cutoff after `now` came from a wrong clock, and would discard new taps.
  const isCutoffValid = cutoff !== null && getElapsedMs(cutoff, now) >= 0;
  return !isCutoffValid || getElapsedMs(cutoff, requestedAt) >= 0;
}
