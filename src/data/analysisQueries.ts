import type { AnalysisInput } from '../domain/analysis/analysisTypes';
import { getAnalysisRanges } from '../domain/analysis/ranges';
import { listTreatmentWindows, type TreatmentRecords } from '../domain/analysis/treatmentResponse';
import { getInstantDate } from '../domain/instants';
import { mergeDateRanges } from '../domain/trackedDays';
import type { Attack } from '../types/attack';
import type { SqlConnection } from '../types/database';
import type { DateRange, Instant } from '../types/primitives';
import { attackTable } from './attackRepository';
import { listDailyContexts } from './contextRepository';
import { listHabitEntries, listHabits } from './habitRepository';
import { injectionTable } from './injectionRepository';
import { getInstantBounds } from './instantBounds';
import { listIntakes } from './intakeRepository';
import { listMedications } from './medicationRepository';
import { listPeriodStarts } from './periodStartRepository';
import { listPreventiveDoses, listPreventiveSchedules } from './preventiveRepository';
import { getSettings } from './settingsRepository';
import { getTracking } from './trackingRepository';

/** Returns the attacks that may overlap any of `ranges`, oldest first, in one query. */
function listAttacksOverlappingAny(
  connection: SqlConnection,
  ranges: DateRange[],
): Promise<Attack[]> {
  const condition = '(coalesce(max(startAt, endAt), startAt) >= ? AND startAt < ?)';
  return attackTable.selectAll(
    connection,
    `WHERE status = 'open' OR ${ranges.map(() => condition).join(' OR ')} ORDER BY startAt`,
    ranges.flatMap(getInstantBounds),
  );
}

/** Reads only the rows that the analysis uses, so its cost does not grow with the journal. */
export async function readAnalysisInput(
  connection: SqlConnection,
  now: Instant,
  periodDayCount: number,
): Promise<AnalysisInput> {
  const tracking = await getTracking(connection, getInstantDate(now));
  const ranges = getAnalysisRanges(periodDayCount, tracking);
  const treatmentRecords: TreatmentRecords = {
    medications: await listMedications(connection),
    preventiveSchedules: await listPreventiveSchedules(connection),
    injections: await injectionTable.selectAll(connection, 'ORDER BY givenAt'),
  };
  const treatmentRanges = listTreatmentWindows(treatmentRecords, tracking).flatMap(
    ({ beforeRanges, onTreatmentRanges }) => [...beforeRanges, ...onTreatmentRanges],
  );
  const attackRanges = mergeDateRanges([ranges.timeline, ...treatmentRanges]);

  return {
    now,
    periodDayCount,
    ...treatmentRecords,
    settings: await getSettings(connection),
    untrackedRanges: tracking.untrackedRanges,
    attacks: await listAttacksOverlappingAny(connection, attackRanges),
    medicationIntakes: await listIntakes(connection, ranges.months),
    preventiveDoses: await listPreventiveDoses(connection, ranges.period),
    dailyContexts: await listDailyContexts(connection, ranges.timeline),
    periodStarts: await listPeriodStarts(connection),
    habits: await listHabits(connection),
    habitEntries: await listHabitEntries(connection, ranges.timeline),
  };
}
