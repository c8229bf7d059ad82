import {
  findLatestAttack,
  findOpenAttack,
  insertAttack,
  updateAttack,
} from '../../data/attackRepository';
import { listAttackIntakes, upsertIntakes } from '../../data/intakeRepository';
import { deleteStartRequest, listStartRequests } from '../../data/startRequestRepository';
import {
  createRequestedAttack,
  isInsideClosedAttack,
  isStartRequestAmbiguous,
} from '../../domain/attacks/startRequests';
import { assertValidAttackTimes } from '../../domain/attacks/validation';
import { getElapsedMs } from '../../domain/instants';
import type { Attack, StartRequest } from '../../types/attack';
import type { SqlConnection } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { Instant } from '../../types/primitives';

/** Deletes the stored requests that belong to `attack`, given its present times. */
export async function deleteSettledStartRequests(
  connection: SqlConnection,
  attack: Attack,
): Promise<void> {
  for (const request of await listStartRequests(connection)) {
    const isSettled =
      attack.endAt === null
        ? !isStartRequestAmbiguous(request, attack)
        : isInsideClosedAttack(request.requestedAt, attack);
    if (isSettled) {
      await deleteStartRequest(connection, request.id);
    }
  }
}

export function confirmSameAttack(
  { database }: Dependencies,
  request: StartRequest,
): Promise<void> {
  return database.runTransaction((connection) => deleteStartRequest(connection, request.id));
}

async function moveLaterIntakes(
  connection: SqlConnection,
  earlierAttack: Attack,
  laterAttack: Attack,
): Promise<void> {
  const intakes = await listAttackIntakes(connection, [earlierAttack.id]);
  const movedIntakes = intakes
    .filter(({ takenAt }) => getElapsedMs(laterAttack.startAt, takenAt) >= 0)
    .map((intake) => ({ ...intake, attackId: laterAttack.id }));
  await upsertIntakes(connection, movedIntakes);
}

/**
 * Creates an attack at the time of `request`. Of it and the open attack, the earlier one is closed
 * at `earlierEndAt` (null if unknown) and the later one is open.
 */
export function confirmNewAttack(
  { database }: Dependencies,
  request: StartRequest,
  earlierEndAt: Instant | null,
): Promise<void> {
  const closedFields = { status: 'closed', endAt: earlierEndAt } as const;

  return database.runTransaction(async (connection) => {
    const openAttack = await findOpenAttack(connection);
    let newAttack = createRequestedAttack(request);

    if (openAttack === null) {
      const latestAttack = await findLatestAttack(connection);
      if (latestAttack && getElapsedMs(latestAttack.startAt, newAttack.startAt) < 0) {
        newAttack = { ...newAttack, status: 'closed' };
      }
      await insertAttack(connection, newAttack);
    } else if (getElapsedMs(openAttack.startAt, newAttack.startAt) < 0) {
      newAttack = { ...newAttack, ...closedFields };
      assertValidAttackTimes(newAttack, openAttack.startAt);
      await insertAttack(connection, newAttack);
    } else {
      assertValidAttackTimes({ ...openAttack, ...closedFields }, newAttack.startAt);
      const closedAttack = await updateAttack(connection, openAttack.id, closedFields);
      await deleteSettledStartRequests(connection, closedAttack);
      await insertAttack(connection, newAttack);
      await moveLaterIntakes(connection, closedAttack, newAttack);
    }
    await deleteSettledStartRequests(connection, newAttack);
  });
}
