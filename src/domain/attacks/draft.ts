import { type Attack, attackSchema } from '../../types/attack';
import type { Clock } from '../../types/device';
import type { CalendarDate, Instant } from '../../types/primitives';
import { addDays } from '../dates';
import { getNow, getToday, resolveLocalTime } from '../instants';
import { hasTriptanIntake, type IntakeWithMedication } from '../medications/intakes';
import { isInFuture, validateAttackTimes } from './validation';

/** The attack form's values. An intake's medication may not be stored yet. */
export interface AttackDraft extends Attack {
  intakes: IntakeWithMedication[];
  /** Applies only if the attack starts before `journalStartDate`. */
  shouldMoveJournalStart: boolean;
}

export function createAttackDraft(attack: Attack, intakes: IntakeWithMedication[]): AttackDraft {
  return { ...attack, intakes, shouldMoveJournalStart: false };
}

/** Starts at noon on `date`, or yesterday. The end is unknown, so that no duration is invented. */
export function createPastAttack(clock: Clock, id: string, date?: CalendarDate): Attack {
  const now = getNow(clock);
  const noon = resolveLocalTime(clock, date ?? addDays(getToday(clock), -1), '12:00');
  return attackSchema.parse({ id, startAt: isInFuture(noon, now) ? now : noon, status: 'closed' });
}

/** An intake that is dated at the start, as a new one on a past attack is, follows the start. */
export function moveDraftStart(draft: AttackDraft, startAt: Instant): AttackDraft {
  const intakes = draft.intakes.map((intake) =>
    intake.takenAt === draft.startAt ? { ...intake, takenAt: startAt } : intake,
  );
  return { ...draft, startAt, intakes };
}

/** Removing the last triptan also removes its rating. */
export function removeDraftIntake(draft: AttackDraft, intakeId: string): AttackDraft {
  const intakes = draft.intakes.filter(({ id }) => id !== intakeId);
  return {
    ...draft,
    intakes,
    triptanEfficacy: hasTriptanIntake(intakes) ? draft.triptanEfficacy : null,
  };
}

export function isAttackDraftValid(draft: AttackDraft, now: Instant): boolean {
  return (
    validateAttackTimes(draft, now) === null &&
    !draft.intakes.some(({ takenAt }) => isInFuture(takenAt, now))
  );
}

/** Returns the fields of `edited` that differ from `original`. */
export function getAttackChanges(original: Attack, edited: Attack): Partial<Attack> {
  const changedFields = attackSchema
    .keyof()
    .options.filter((field) => JSON.stringify(edited[field]) !== JSON.stringify(original[field]));
  return Object.fromEntries(changedFields.map((field) => [field, edited[field]]));
}

/** Returns whether the user has entered anything since the attack was started. */
export function hasAttackDetails(attack: Attack): boolean {
  const { id, startAt, status, source, contextId } = attack;
  const startedAttack = attackSchema.parse({ id, startAt, status, source, contextId });
  return Object.keys(getAttackChanges(startedAttack, attack)).length > 0;
}
