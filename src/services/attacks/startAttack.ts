import {
  findAttack,
  findLatestAttack,
  findOpenAttack,
  insertAttack,
  listAttacksOverlapping,
  updateAttack,
} from '../../data/attackRepository';
import { claimStartRequest } from '../../data/handledStartRequests';
import { upsertStartRequest } from '../../data/startRequestRepository';
import { resolveStartRequest } from '../../domain/attacks/startRequests';
import { addDays } from '../../domain/dates';
import { getInstantDate, getNow } from '../../domain/instants';
import type { Attack, StartRequest } from '../../types/attack';
import type { SqlConnection } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { Instant } from '../../types/primitives';
import { applyTimeout } from '../timeout';

/** A tap in the app. A queued tap has its own `id` and `requestedAt`. */
type DirectRequest = Pick<StartRequest, 'source'>;

function listAttacksAround(connection: SqlConnection, instant: Instant): Promise<Attack[]> {
  // The margin covers an attack that was logged at another UTC offset.
  const date = getInstantDate(instant);
  const range = { startDate: addDays(date, -2), endDate: addDays(date, 2) };
  return listAttacksOverlapping(connection, range);
}

async function applyStartRequest(
  connection: SqlConnection,
  request: StartRequest,
  candidates: (Attack | null)[],
): Promise<Attack> {
  const attacks = candidates.filter((candidate) => candidate !== null);
  const { action, attack } = resolveStartRequest(request, attacks);
  switch (action) {
    case 'create':
      await insertAttack(connection, attack);
      return attack;
    case 'merge':
      return attack;
    case 'moveStart':
      return updateAttack(connection, attack.id, {
        startAt: request.requestedAt,
        source: request.source,
      });
    case 'askUser':
      await upsertStartRequest(connection, request);
      return attack;
  }
}

/**
 * Returns the attack that the request belongs to, and creates it if there is none. A queued request
 * takes effect once: a repeated one returns null.
 */
export function startAttack(
  dependencies: Dependencies,
  options: StartRequest,
): Promise<Attack | null>;
export function startAttack(dependencies: Dependencies, options: DirectRequest): Promise<Attack>;
export function startAttack(
  { database, clock, random }: Dependencies,
  options: DirectRequest & Partial<StartRequest>,
): Promise<Attack | null> {
  const now = getNow(clock);
  const { source, id = random.createId(), requestedAt = now } = options;
  const request = { id, requestedAt, source };

  return database.runTransaction(async (connection) => {
    const openAttack = await findOpenAttack(connection);
    if (options.requestedAt === undefined) {
      return applyStartRequest(connection, request, [openAttack]);
    }
    const isClaimed = await claimStartRequest(connection, request, now);
    // A restored journal can hold the attack of a request that another phone handled.
    if (!isClaimed || (await findAttack(connection, id)) !== null) {
      return null;
    }
    return applyStartRequest(connection, request, [
      openAttack,
      await findLatestAttack(connection),
      ...(await listAttacksAround(connection, requestedAt)),
    ]);
  });
}

/** Rejects if the database does not answer, so that the user does not believe the attack is logged. */
export function startAttackInApp(dependencies: Dependencies): Promise<Attack> {
  return applyTimeout(startAttack(dependencies, { source: 'phone' }), 'startAttack');
}
