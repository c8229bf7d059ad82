import { findOpenAttack } from '../../data/attackRepository';
import { listHandledRequestIds } from '../../data/handledStartRequests';
import { toTimestampMs } from '../../domain/instants';
import type { Dependencies } from '../../types/dependencies';
import { applyTimeout } from '../timeout';

export async function publishSurfaceState({ database, surfaces }: Dependencies): Promise<void> {
  const state = await database.runQuery(async (connection) => {
    const openAttack = await findOpenAttack(connection);
    return {
      openAttackStartMs: openAttack && toTimestampMs(openAttack.startAt),
      handledRequestIds: await listHandledRequestIds(connection),
    };
  });
  await applyTimeout(surfaces.publishState(state), 'surfaces.publishState');
}
