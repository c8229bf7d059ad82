import { normalizeText } from '../domain/text';
import type { Attack } from '../types/attack';
import type { SqlConnection, SqlValue } from '../types/database';
import { type HistoryCriteria, INTENSITY_BANDS } from '../types/history';
import type { CalendarMonth } from '../types/primitives';
import { attackTable } from './attackRepository';

/** A condition on the `attacks` table. */
export interface AttackCondition {
  sql: string;
  parameters: SqlValue[];
}

/** SQLite's LIKE ignores neither accents nor the case of accented letters, so this matches here. */
async function searchNotes(connection: SqlConnection, normalizedText: string): Promise<string[]> {
  const rows = await connection.selectRows<Pick<Attack, 'id' | 'notes'>>(
    "SELECT id, notes FROM attacks WHERE notes != ''",
  );
  return rows
    .filter(({ notes }) => normalizeText(notes).includes(normalizedText))
    .map(({ id }) => id);
}

export async function buildAttackCondition(
  connection: SqlConnection,
  { filters, searchText }: HistoryCriteria,
): Promise<AttackCondition> {
  const band = filters.intensityBand && INTENSITY_BANDS[filters.intensityBand];
  const normalizedText = normalizeText(searchText);
  const matchingIds = normalizedText === '' ? null : await searchNotes(connection, normalizedText);
  const terms: [string, SqlValue][] = [
    ['intensity >= ?', band && band.min],
    ['intensity <= ?', band && band.max],
    ['headacheType = ?', filters.headacheType],
    ['status = ?', filters.status],
    [
      'EXISTS (SELECT 1 FROM medicationIntakes WHERE attackId = attacks.id AND +medicationId = ?)',
      filters.medicationId,
    ],
    ["EXISTS (SELECT 1 FROM json_each(symptoms) WHERE value ->> 'code' = ?)", filters.symptomCode],
    ['id IN (SELECT value FROM json_each(?))', matchingIds && JSON.stringify(matchingIds)],
  ];
  const activeTerms = terms.filter(([, parameter]) => parameter !== null);
  return {
    sql: activeTerms.map(([sql]) => sql).join(' AND ') || 'TRUE',
    parameters: activeTerms.map(([, parameter]) => parameter),
  };
}

/** Returns the latest `limit` attacks that match, newest first. */
export function listMatchingAttacks(
  connection: SqlConnection,
  condition: AttackCondition,
  limit: number,
): Promise<Attack[]> {
  return attackTable.selectAll(connection, `WHERE ${condition.sql} ORDER BY startAt DESC LIMIT ?`, [
    ...condition.parameters,
    limit,
  ]);
}

export async function filterMatchingAttacks(
  connection: SqlConnection,
  condition: AttackCondition,
  attacks: Attack[],
): Promise<Attack[]> {
  const rows = await connection.selectRows<{ id: string }>(
    `SELECT id FROM attacks WHERE id IN (SELECT value FROM json_each(?)) AND ${condition.sql}`,
    [JSON.stringify(attacks.map(({ id }) => id)), ...condition.parameters],
  );
  const matchingIds = new Set(rows.map(({ id }) => id));
  return attacks.filter(({ id }) => matchingIds.has(id));
}

export interface MonthCounts {
  month: CalendarMonth;
  migraineCount: number;
  otherCount: number;
}

/** Returns a row for each month from `firstMonth` on that has a matching attack, newest first. */
export function countMatchingAttacksByMonth(
  connection: SqlConnection,
  condition: AttackCondition,
  firstMonth: CalendarMonth,
): Promise<MonthCounts[]> {
  return connection.selectRows(
    `SELECT substr(startAt, 1, 7) AS month,
       sum(headacheType = 'migraine') AS migraineCount, sum(headacheType = 'other') AS otherCount
     FROM attacks WHERE startAt >= ? AND ${condition.sql} GROUP BY month ORDER BY month DESC`,
    [firstMonth, ...condition.parameters],
  );
}
