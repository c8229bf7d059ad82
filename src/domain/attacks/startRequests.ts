import { type Attack, attackSchema, type StartRequest } from '../../types/attack';
import type { Instant } from '../../types/primitives';
import { getElapsedMs, MS_PER_HOUR } from '../instants';

const SAME_ATTACK_WINDOW_MS = 4 * MS_PER_HOUR;

/**
 * - `create`: `attack` is new.
 * - `merge`: the request belongs to `attack`.
 * - `moveStart`: the request is the first tap of `attack`, and arrived after a later one.
 * - `askUser`: the request may belong to `attack` or be a separate one.
 */
export interface StartResolution {
  action: 'create' | 'merge' | 'moveStart' | 'askUser';
  attack: Attack;
}

/** Returns whether `instant` is in `[startAt, endAt)` of a closed attack, or at its start. */
export function isInsideClosedAttack(instant: Instant, attack: Attack): boolean {
  const sinceStartMs = getElapsedMs(attack.startAt, instant);
  const isBeforeEnd = attack.endAt !== null && getElapsedMs(instant, attack.endAt) > 0;
  return attack.status === 'closed' && (sinceStartMs === 0 || (sinceStartMs > 0 && isBeforeEnd));
}

/** Returns whether `request` is too far from the start of `attack` to be presumed part of it. */
export function isStartRequestAmbiguous(request: StartRequest, attack: Attack): boolean {
  return Math.abs(getElapsedMs(attack.startAt, request.requestedAt)) > SAME_ATTACK_WINDOW_MS;
}

/** The attack takes the request's `id`, which the reminder that a widget schedules refers to. */
export function createRequestedAttack({ id, requestedAt, source }: StartRequest): Attack {
  return attackSchema.parse({ id, startAt: requestedAt, status: 'open', source });
}

/** `attacks` must hold the open attack, the latest one, and those around the request's time. */
export function resolveStartRequest(request: StartRequest, attacks: Attack[]): StartResolution {
  const getDelayMs = ({ startAt }: Attack): number => getElapsedMs(request.requestedAt, startAt);
  const isNearby = (attack: Attack): boolean => !isStartRequestAmbiguous(request, attack);
  const sortedAttacks = [...attacks].sort((a, b) => getDelayMs(a) - getDelayMs(b));
  const earlierAttacks = sortedAttacks.filter((attack) => getDelayMs(attack) <= 0);
  const previousAttack = earlierAttacks.at(-1);
  const nextAttack = sortedAttacks.find((attack) => getDelayMs(attack) > 0);

  const closedAttack = attacks.find((attack) => isInsideClosedAttack(request.requestedAt, attack));
  if (closedAttack) {
    return { action: 'merge', attack: closedAttack };
  }
  const openAttack = earlierAttacks.find(({ status }) => status === 'open');
  if (openAttack) {
    return { action: isNearby(openAttack) ? 'merge' : 'askUser', attack: openAttack };
  }
  if (previousAttack?.endAt === null && isNearby(previousAttack)) {
    return { action: 'askUser', attack: previousAttack };
  }
  if (nextAttack === undefined) {
    return { action: 'create', attack: createRequestedAttack(request) };
  }
  if (isNearby(nextAttack)) {
    return { action: 'moveStart', attack: nextAttack };
  }
  if (nextAttack.status === 'open') {
    return { action: 'askUser', attack: nextAttack };
  }
  // A later attack has ended, so this one has too, at an unknown time.
  return { action: 'create', attack: { ...createRequestedAttack(request), status: 'closed' } };
}
