import { listAttacksOverlapping } from '../../data/attackRepository';
import { listDailyContexts } from '../../data/contextRepository';
import { listHabitEntries, listHabits } from '../../data/habitRepository';
import { getTracking } from '../../data/trackingRepository';
import { getInstantDate, getNow } from '../../domain/instants';
import {
  getShieldRanges,
  listShieldInputs,
  type ShieldInput,
} from '../../domain/shield/shieldInputs';
import { computeShieldScore } from '../../domain/shield/shieldScore';
import type { Dependencies } from '../../types/dependencies';

export interface Shield {
  inputs: ShieldInput[];
  score: number | null;
}

export async function loadShield({ database, clock }: Dependencies): Promise<Shield> {
  const now = getNow(clock);
  const today = getInstantDate(now);
  const ranges = getShieldRanges(today);
  const records = await database.runQuery(async (connection) => ({
    now,
    tracking: await getTracking(connection, today),
    dailyContexts: await listDailyContexts(connection, ranges.contexts),
    attacks: await listAttacksOverlapping(connection, ranges.habits),
    habits: await listHabits(connection),
    habitEntries: await listHabitEntries(connection, ranges.habits),
  }));
  const inputs = listShieldInputs(records);
  return { inputs, score: computeShieldScore(inputs) };
}
