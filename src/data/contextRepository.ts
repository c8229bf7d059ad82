import { indexById } from '../domain/collections';
import { type AttackSnapshot, type ContextRow, isAttackSnapshot } from '../domain/context/rows';
import { getInstantDate } from '../domain/instants';
import type { Attack } from '../types/attack';
import {
  type ContextField,
  type ContextSnapshot,
  contextSnapshotSchema,
  type DailyContext,
  dailyContextSchema,
} from '../types/context';
import type { SqlConnection } from '../types/database';
import type { CalendarDate, DateRange, Instant } from '../types/primitives';
import { getInstantBounds } from './instantBounds';
import { defineTable } from './table';

export const contextSnapshotTable = defineTable({
  name: 'contextSnapshots',
  schema: contextSnapshotSchema,
  keyColumns: ['id'],
  booleanColumns: ['intenseWorkout'],
  jsonColumns: ['missing'],
});

export const dailyContextTable = defineTable({
  name: 'dailyContexts',
  schema: dailyContextSchema,
  keyColumns: ['date'],
  booleanColumns: ['intenseWorkout'],
  jsonColumns: ['missing'],
});

export function listDailyContexts(
  connection: SqlConnection,
  range: DateRange,
): Promise<DailyContext[]> {
  return dailyContextTable.selectAll(connection, 'WHERE date BETWEEN ? AND ? ORDER BY date', [
    range.startDate,
    range.endDate,
  ]);
}

export async function listDailyContextDates(
  connection: SqlConnection,
  range: DateRange,
): Promise<CalendarDate[]> {
  const rows = await connection.selectRows<{ date: CalendarDate }>(
    'SELECT date FROM dailyContexts WHERE date BETWEEN ? AND ?',
    [range.startDate, range.endDate],
  );
  return rows.map(({ date }) => date);
}

/** Returns, for each key, the latest date from `startDate` on where its field has a value. */
export async function findLatestValueDates<Key extends string>(
  connection: SqlConnection,
  fieldsByKey: Record<Key, ContextField>,
  startDate: CalendarDate,
): Promise<Record<Key, CalendarDate | null>> {
  const columns = Object.entries(fieldsByKey).map(
    ([key, field]) => `max(date) FILTER (WHERE ${field} IS NOT NULL) AS ${key}`,
  );
  const [row] = await connection.selectRows(
    `SELECT ${columns.join(', ')} FROM dailyContexts WHERE date >= ?`,
    [startDate],
  );
  return row as Record<Key, CalendarDate | null>;
}

export function findContextSnapshot(
  connection: SqlConnection,
  snapshotId: string,
): Promise<ContextSnapshot | null> {
  return contextSnapshotTable.selectFirst(connection, 'WHERE id = ?', [snapshotId]);
}

async function listAttackSnapshots(
  connection: SqlConnection,
  range: DateRange,
): Promise<AttackSnapshot[]> {
  const attackClauses = 'FROM attacks WHERE startAt >= ? AND startAt < ?';
  const bounds = getInstantBounds(range);
  const attacks = await connection.selectRows<{ contextId: string; startAt: Instant }>(
    `SELECT contextId, startAt ${attackClauses} AND contextId IS NOT NULL`,
    bounds,
  );
  const snapshotsById = indexById(
    await contextSnapshotTable.selectAll(
      connection,
      `WHERE id IN (SELECT contextId ${attackClauses})`,
      bounds,
    ),
  );
  return attacks.flatMap(({ contextId, startAt }) => {
    const snapshot = snapshotsById.get(contextId);
    return snapshot ? [{ ...snapshot, startAt, date: getInstantDate(startAt) }] : [];
  });
}

/** Returns the daily contexts of `range` and the snapshots of the attacks that start in it. */
export async function listContextRows(
  connection: SqlConnection,
  range: DateRange,
): Promise<ContextRow[]> {
  return [
    ...(await listDailyContexts(connection, range)),
    ...(await listAttackSnapshots(connection, range)),
  ];
}

export async function upsertContextRows(
  connection: SqlConnection,
  rows: ContextRow[],
): Promise<void> {
  const dailyContexts = rows.filter((row) => !isAttackSnapshot(row));
  await dailyContextTable.upsertRows(connection, dailyContexts);
  await contextSnapshotTable.upsertRows(connection, rows.filter(isAttackSnapshot));
}

export function listAttacksWithoutSnapshot(
  connection: SqlConnection,
  maxCount: number,
): Promise<Pick<Attack, 'id' | 'startAt'>[]> {
  return connection.selectRows('SELECT id, startAt FROM attacks WHERE contextId IS NULL LIMIT ?', [
    maxCount,
  ]);
}

/** Also sets the `contextId` of each snapshot's attack. */
export async function insertAttackSnapshots(
  connection: SqlConnection,
  snapshots: (ContextSnapshot & { attackId: string })[],
): Promise<void> {
  await contextSnapshotTable.insertRows(connection, snapshots);
  const snapshotIdsByAttack = Object.fromEntries(
    snapshots.map(({ attackId, id }) => [attackId, id]),
  );
  await connection.runStatement(
    'UPDATE attacks SET contextId = link.value FROM json_each(?) AS link WHERE attacks.id = link.key',
    [JSON.stringify(snapshotIdsByAttack)],
  );
}

/** The foreign key sets the attack's `contextId` to null. */
export async function deleteContextSnapshot(
  connection: SqlConnection,
  snapshotId: string,
): Promise<void> {
  await connection.runStatement('DELETE FROM contextSnapshots WHERE id = ?', [snapshotId]);
}
