import { listContextRows, upsertContextRows } from '../../data/contextRepository';
import { listPeriodStarts } from '../../data/periodStartRepository';
import { getSettings } from '../../data/settingsRepository';
import type { FieldScope } from '../../domain/context/fields';
import {
  applyRowValues,
  type ContextRow,
  createRowContent,
  getRowKey,
  type RowContent,
  selectStorableValues,
} from '../../domain/context/rows';
import type { ContextTarget, ValueLookup } from '../../domain/context/targets';
import { createCycleLookup } from '../../domain/cycle/cycleValues';
import { getEarlierDate, getLaterDate } from '../../domain/dates';
import { getNow } from '../../domain/instants';
import type { ContextValues } from '../../types/context';
import type { SqlConnection } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { CalendarDate, DateRange } from '../../types/primitives';
import type { Settings } from '../../types/settings';

export function getFieldScope({ health }: Dependencies, { cycleMode }: Settings): FieldScope {
  return { healthStore: health.store, cycleMode };
}

/** Returns a function that gives the content of a new row, which has only its cycle values. */
export async function loadRowInitializer(
  dependencies: Dependencies,
  connection: SqlConnection,
  settings: Settings,
): Promise<(date: CalendarDate) => RowContent> {
  const getCycleValues = createCycleLookup(settings, await listPeriodStarts(connection));
  const scope = getFieldScope(dependencies, settings);
  return (date) => createRowContent(getCycleValues(date), scope);
}

/** Stores `getValues(row)` in each daily context and snapshot of `range`. Null skips the row. */
export async function updateContextRows(
  dependencies: Dependencies,
  connection: SqlConnection,
  range: DateRange,
  getValues: (row: ContextRow) => Partial<ContextValues> | null,
): Promise<void> {
  const scope = getFieldScope(dependencies, await getSettings(connection));
  const now = getNow(dependencies.clock);
  const changedRows = (await listContextRows(connection, range))
    .map((row) => {
      const values = getValues(row);
      return values && applyRowValues(row, values, scope, now);
    })
    .filter((row) => row !== null);
  await upsertContextRows(connection, changedRows);
}

/**
 * Stores the values of the `targets` whose rows still exist. Deleting an attack or changing its
 * start deletes its snapshot, so values that arrive afterwards are dropped.
 */
export async function fillTargets(
  dependencies: Dependencies,
  connection: SqlConnection,
  targets: ContextTarget[],
  getValues: ValueLookup,
): Promise<void> {
  if (targets.length === 0) {
    return;
  }
  const targetsByKey = new Map(targets.map((target) => [target.rowKey, target]));
  const dates = targets.map(({ date }) => date);
  const range = { startDate: dates.reduce(getEarlierDate), endDate: dates.reduce(getLaterDate) };
  await updateContextRows(dependencies, connection, range, (row) => {
    const target = targetsByKey.get(getRowKey(row));
    return target ? selectStorableValues(row, getValues(target), target.isProvisional) : null;
  });
}
