import { type Attack, attackSchema } from '../types/attack';
import type { SqlConnection } from '../types/database';
import type { DateRange } from '../types/primitives';
import { deleteContextSnapshot } from './contextRepository';
import { getInstantBounds } from './instantBounds';
import { defineTable } from './table';

export const attackTable = defineTable({
  name: 'attacks',
  schema: attackSchema,
  keyColumns: ['id'],
  jsonColumns: ['locations', 'symptoms'],
});

export function findAttack(connection: SqlConnection, attackId: string): Promise<Attack | null> {
  return attackTable.selectFirst(connection, 'WHERE id = ?', [attackId]);
}

export function findOpenAttack(connection: SqlConnection): Promise<Attack | null> {
  return attackTable.selectFirst(connection, "WHERE status = 'open'");
}

/** Returns the attacks that start in `range` or were still going when it began, oldest first. */
export function listAttacksOverlapping(
  connection: SqlConnection,
  range: DateRange,
): Promise<Attack[]> {
  // Each branch has its own index. The unary + stops SQLite from scanning all earlier starts.
  return attackTable.selectAll(
    connection,
    `WHERE rowid IN (
       SELECT rowid FROM attacks WHERE startAt >= ?1 AND startAt < ?2
       UNION ALL SELECT rowid FROM attacks WHERE endAt >= ?1 AND +startAt < ?1
       UNION ALL SELECT rowid FROM attacks WHERE status = 'open' AND +startAt < ?1
     ) ORDER BY startAt`,
    getInstantBounds(range),
  );
}

export function findLatestAttack(connection: SqlConnection): Promise<Attack | null> {
  return attackTable.selectFirst(connection, 'ORDER BY startAt DESC');
}

export function insertAttack(connection: SqlConnection, attack: Attack): Promise<void> {
  return attackTable.insertRows(connection, [attack]);
}

/** A snapshot describes `startAt`, so a new `startAt` deletes it and it is captured again. */
export async function updateAttack(
  connection: SqlConnection,
  attackId: string,
  changes: Partial<Attack>,
): Promise<Attack> {
  const storedAttack = await findAttack(connection, attackId);
  if (storedAttack === null) {
    throw new Error(`attackId must refer to a stored attack, got ${attackId}`);
  }
  const attack = { ...storedAttack, ...changes };
  if (attack.startAt !== storedAttack.startAt && attack.contextId !== null) {
    await deleteContextSnapshot(connection, attack.contextId);
    attack.contextId = null;
  }
  await attackTable.upsertRows(connection, [attack]);
  return attack;
}

/** Also deletes the attack's snapshot. The foreign key detaches its intakes. */
export async function deleteAttackRow(connection: SqlConnection, attackId: string): Promise<void> {
  const attack = await findAttack(connection, attackId);
  if (attack?.contextId) {
    await deleteContextSnapshot(connection, attack.contextId);
  }
  await connection.runStatement('DELETE FROM attacks WHERE id = ?', [attackId]);
}
