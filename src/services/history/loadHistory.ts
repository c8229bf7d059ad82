import { listAttacksOverlapping } from '../../data/attackRepository';
import {
  buildAttackCondition,
  countMatchingAttacksByMonth,
  filterMatchingAttacks,
  listMatchingAttacks,
  type MonthCounts,
} from '../../data/historyQueries';
import { listAttackIntakes } from '../../data/intakeRepository';
import { listMedications } from '../../data/medicationRepository';
import { groupByKey } from '../../domain/collections';
import { getMonth, getMonthRange } from '../../domain/dates';
import { joinMedications } from '../../domain/medications/intakes';
import type { Attack } from '../../types/attack';
import type { SqlConnection } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { HistoryCriteria } from '../../types/history';
import type { CalendarMonth } from '../../types/primitives';

export const HISTORY_PAGE_SIZE = 40;

export interface HistoryItem {
  attack: Attack;
  medicationNames: string[];
}

/** The counts are those of the whole month, even if `data` holds only its latest attacks. */
export interface HistorySection extends MonthCounts {
  data: HistoryItem[];
}

interface HistoryList {
  sections: HistorySection[];
  hasMore: boolean;
}

async function toHistoryItems(
  connection: SqlConnection,
  attacks: Attack[],
): Promise<HistoryItem[]> {
  const intakes = await listAttackIntakes(
    connection,
    attacks.map(({ id }) => id),
  );
  const intakesByAttackId = groupByKey(
    joinMedications(intakes, await listMedications(connection)),
    ({ attackId }) => attackId,
  );
  return attacks.map((attack) => {
    const names = intakesByAttackId.get(attack.id)?.map(({ medication }) => medication.name);
    return { attack, medicationNames: [...new Set(names)] };
  });
}

/** Loads the latest `limit` matching attacks, by month. */
export function loadHistoryList(
  { database }: Dependencies,
  criteria: HistoryCriteria,
  limit: number,
): Promise<HistoryList> {
  return database.runQuery(async (connection) => {
    const condition = await buildAttackCondition(connection, criteria);
    const attacks = await listMatchingAttacks(connection, condition, limit);
    const oldestAttack = attacks.at(-1);
    if (oldestAttack === undefined) {
      return { sections: [], hasMore: false };
    }
    const items = await toHistoryItems(connection, attacks);
    const itemsByMonth = groupByKey(items, ({ attack }) => getMonth(attack.startAt));
    const firstMonth = getMonth(oldestAttack.startAt);
    const months = await countMatchingAttacksByMonth(connection, condition, firstMonth);
    return {
      sections: months.map((counts) => ({ ...counts, data: itemsByMonth.get(counts.month) ?? [] })),
      hasMore: attacks.length === limit,
    };
  });
}

/** Loads the matching attacks that may cover a day of `month`, oldest first. */
export function loadHistoryMonth(
  { database }: Dependencies,
  criteria: HistoryCriteria,
  month: CalendarMonth,
): Promise<HistoryItem[]> {
  return database.runQuery(async (connection) => {
    const condition = await buildAttackCondition(connection, criteria);
    const attacks = await listAttacksOverlapping(connection, getMonthRange(month));
    return toHistoryItems(connection, await filterMatchingAttacks(connection, condition, attacks));
  });
}
