import {
  findAttack,
  findOpenAttack,
  listAttacksOverlapping,
  insertAttack,
  updateAttack,
} from '../../data/attackRepository';
import { upsertStartRequest } from '../../data/startRequestRepository';
import {
  createRequestedAttack,
  isInsideClosedAttack,
  isStartRequestAmbiguous,
} from '../../domain/attacks/startRequests';
import { addDays } from '../../domain/dates';
import { getElapsedMs, getInstantDate, getNow } from '../../domain/instants';
import type { Attack, StartRequest } from '../../types/attack';
import type { SqlConnection } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { Instant } from '../../types/primitives';

/** A tap in the app gives only `source`. A queued tap has its own `id` and `requestedAt`. */
type StartOptions = Pick<StartRequest, 'source'> & Partial<StartRequest>;

async function findClosedAttackAt(
  connection: SqlConnection,
  instant: Instant,
): Promise<Attack | null> {
  // The margin covers an attack that was logged at another UTC offset.
  const date = getInstantDate(instant);
  const range = { startDate: addDays(date, -2), endDate: addDays(date, 2) };
  const attacks = await listAttacksOverlapping(connection, range);
  return attacks.find((attack) => isInsideClosedAttack(instant, attack)) ?? null;
}

/** Returns the attack that the request belongs to, and creates it if there is none. */
export function startAttack(
  { database, clock, random }: Dependencies,
  options: StartOptions,
): Promise<Attack> {
  const { source, id = random.createId(), requestedAt = getNow(clock) } = options;
  const request = { id, requestedAt, source };
  const isQueuedRequest = options.requestedAt !== undefined;

  return database.runTransaction(async (connection) => {
    if (isQueuedRequest) {
      const storedAttack =
        (await findAttack(connection, id)) ?? (await findClosedAttackAt(connection, requestedAt));
      if (storedAttack) {
        return storedAttack;
      }
    }

    const openAttack = await findOpenAttack(connection);
    if (openAttack === null) {
      const attack = createRequestedAttack(request);
      await insertAttack(connection, attack);
      return attack;
    }
    if (isStartRequestAmbiguous(request, openAttack)) {
      await upsertStartRequest(connection, request);
    } else if (isQueuedRequest && getElapsedMs(openAttack.startAt, requestedAt) < 0) {
      // The first tap of this attack arrived after a later one.
      return updateAttack(connection, openAttack.id, { startAt: requestedAt, source });
    }
    return openAttack;
  });
}
