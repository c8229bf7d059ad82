import type { Attack } from '../../types/attack';
import type { ImportedAttack, SkippedRow } from '../../types/csvImport';
import { groupByKey } from '../collections';
import { getElapsedMs, getInstantDate, getInstantTime, isSameMinute } from '../instants';

export type AttackSpan = Pick<Attack, 'startAt' | 'endAt'>;

function startsDuring({ startAt }: AttackSpan, other: AttackSpan): boolean {
  return (
    other.endAt !== null &&
    getElapsedMs(other.startAt, startAt) >= 0 &&
    getElapsedMs(startAt, other.endAt) > 0
  );
}

/** Both start on one date. Wall times are compared too, in case the device's time zone has changed. */
function isSameAttack(attack: ImportedAttack, storedAttack: AttackSpan): boolean {
  return (
    !attack.hasStartTime ||
    getInstantTime(attack.startAt) === getInstantTime(storedAttack.startAt) ||
    isSameMinute(attack.startAt, storedAttack.startAt) ||
    startsDuring(attack, storedAttack) ||
    startsDuring(storedAttack, attack)
  );
}

/** Separates new attacks from those that the journal or an earlier row already holds. */
export function excludeDuplicates(
  attacks: ImportedAttack[],
  storedAttacks: AttackSpan[],
): { newAttacks: ImportedAttack[]; duplicateRows: SkippedRow[] } {
  const storedAttacksByDate = groupByKey(storedAttacks, ({ startAt }) => getInstantDate(startAt));
  const seenKeys = new Set<string>();
  const newAttacks: ImportedAttack[] = [];
  const duplicateRows: SkippedRow[] = [];

  for (const attack of attacks) {
    // Two different rows with one date and no time are two attacks.
    const key = attack.hasStartTime ? attack.startAt : attack.row.content;
    const sameDateAttacks = storedAttacksByDate.get(getInstantDate(attack.startAt)) ?? [];
    if (sameDateAttacks.some((storedAttack) => isSameAttack(attack, storedAttack))) {
      duplicateRows.push({ ...attack.row, reason: 'alreadyInJournal' });
    } else if (seenKeys.has(key)) {
      duplicateRows.push({ ...attack.row, reason: 'repeatedInFile' });
    } else {
      newAttacks.push(attack);
    }
    seenKeys.add(key);
  }
  return { newAttacks, duplicateRows };
}
