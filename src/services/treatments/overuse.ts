import { listAttacksOverlapping } from '../../data/attackRepository';
import { listIntakes } from '../../data/intakeRepository';
import { listMedications } from '../../data/medicationRepository';
import { selectAttacksStartingIn } from '../../domain/analysis/frequency';
import { isMigraine } from '../../domain/analysis/timeline';
import { getEarlierDate, getMonth, getTrailingRange } from '../../domain/dates';
import { getToday } from '../../domain/instants';
import type { OveruseByPeriod } from '../../domain/overuse/alerts';
import { computeOveruse } from '../../domain/overuse/summary';
import type { SqlConnection } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { CalendarDate, DateRange } from '../../types/primitives';

interface MonthCardData {
  attackCount: number;
  overuse: OveruseByPeriod;
}

function getMonthToDateRange(today: CalendarDate): DateRange {
  return { startDate: `${getMonth(today)}-01`, endDate: today };
}

async function readOveruse(
  connection: SqlConnection,
  today: CalendarDate,
): Promise<OveruseByPeriod> {
  const month = getMonthToDateRange(today);
  const last30Days = getTrailingRange(today, 30);
  const startDate = getEarlierDate(month.startDate, last30Days.startDate);
  const intakes = await listIntakes(connection, { startDate, endDate: today });
  const medications = await listMedications(connection);
  return {
    month: computeOveruse(intakes, medications, month),
    last30Days: computeOveruse(intakes, medications, last30Days),
  };
}

export function loadOveruse({ database, clock }: Dependencies): Promise<OveruseByPeriod> {
  return database.runQuery((connection) => readOveruse(connection, getToday(clock)));
}

export function loadMonthCard({ database, clock }: Dependencies): Promise<MonthCardData> {
  const today = getToday(clock);
  const month = getMonthToDateRange(today);
  return database.runQuery(async (connection) => {
    const attacks = await listAttacksOverlapping(connection, month);
    const migraines = selectAttacksStartingIn(attacks, month).filter(isMigraine);
    return { attackCount: migraines.length, overuse: await readOveruse(connection, today) };
  });
}
