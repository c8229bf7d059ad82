// Keeps the stored cycleDay and cyclePhase in step with the settings and the period starts.
import { listPeriodStarts, replacePeriodStarts } from '../../data/periodStartRepository';
import { getSettings } from '../../data/settingsRepository';
import { computeMedianCycleLength, createCycleLookup } from '../../domain/cycle/cycleValues';
import { findFirstDifference } from '../../domain/cycle/periodStarts';
import type { PeriodStart } from '../../types/context';
import type { SqlConnection } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { CalendarDate } from '../../types/primitives';
import { updateContextRows } from '../context/contextRows';

const MIN_DATE = '0001-01-01';
const MAX_DATE = '9999-01-01';

/** Recomputes the cycle fields of every daily context and snapshot from `startDate` on. */
export async function updateCycleFields(
  dependencies: Dependencies,
  connection: SqlConnection,
  startDate: CalendarDate = MIN_DATE,
): Promise<void> {
  const settings = await getSettings(connection);
  const getCycleValues = createCycleLookup(settings, await listPeriodStarts(connection));
  await updateContextRows(dependencies, connection, { startDate, endDate: MAX_DATE }, (row) => {
    const { cycleDay, cyclePhase } = getCycleValues(row.date);
    return { cycleDay, cyclePhase };
  });
}

/** Replaces the period starts with `getNewStarts(storedStarts)`. Writes nothing if they are equal. */
export async function changePeriodStarts(
  dependencies: Dependencies,
  connection: SqlConnection,
  getNewStarts: (storedStarts: PeriodStart[]) => PeriodStart[],
): Promise<void> {
  const storedStarts = await listPeriodStarts(connection);
  const newStarts = getNewStarts(storedStarts);
  const firstChangedDate = findFirstDifference(storedStarts, newStarts);
  if (firstChangedDate === undefined) {
    return;
  }
  await replacePeriodStarts(connection, newStarts);
  // A new median length moves the ovulation phase of every cycle.
  const isSameLength =
    computeMedianCycleLength(storedStarts) === computeMedianCycleLength(newStarts);
  await updateCycleFields(dependencies, connection, isSameLength ? firstChangedDate : MIN_DATE);
}
