import { type Attack, attackSchema, type StartRequest } from '../../types/attack';
import type { Instant } from '../../types/primitives';
import { getElapsedMs, MS_PER_HOUR } from '../instants';

const SAME_ATTACK_WINDOW_MS = 4 * MS_PER_HOUR;

/** Returns whether `instant` is in `[startAt, endAt)` of a closed attack, or at its start. */
export function isInsideClosedAttack(instant: Instant, attack: Attack): boolean {
  const sinceStartMs = getElapsedMs(attack.startAt, instant);
  const isBeforeEnd = attack.endAt !== null && getElapsedMs(instant, attack.endAt) > 0;
  return attack.status === 'closed' && (sinceStartMs === 0 || (sinceStartMs > 0 && isBeforeEnd));
}

/** Returns whether the user must say if `request` is `openAttack` or a separate attack. */
export function isStartRequestAmbiguous(request: StartRequest, openAttack: Attack): boolean {
  return Math.abs(getElapsedMs(openAttack.startAt, request.requestedAt)) > SAME_ATTACK_WINDOW_MS;
}

/** The attack takes the request's `id`, so a repeated request can be recognized. */
export function createRequestedAttack({ id, requestedAt, source }: StartRequest): Attack {
  return attackSchema.parse({ id, startAt: requestedAt, status: 'open', source });
}
