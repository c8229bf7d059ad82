import {
  listContextRows,
  listDailyContextDates,
  upsertContextRows,
} from '../../data/contextRepository';
import { backfillDatesState } from '../../data/contextState';
import {
  BACKFILL_SOURCES,
  type BackfillSource,
  type BackfillState,
  getCaptureStartDate,
  getDailyContextRange,
  listBackfillTargets,
} from '../../domain/context/targets';
import { addDays, getEarlierDate, listDates } from '../../domain/dates';
import { getInstantDate } from '../../domain/instants';
import type { SqlConnection } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { CalendarDate } from '../../types/primitives';
import { importHealthPeriodStarts } from '../cycle/importHealthPeriodStarts';
import { type Capture, runCapture } from './capture';
import { captureHealth } from './captureHealth';
import { captureWeather } from './captureWeather';
import { getFieldScope, loadRowInitializer } from './contextRows';

const SOURCE_CAPTURES = { weather: captureWeather, health: captureHealth };

/** After a restore, the back-fill dates on this device can be later than the journal's last row. */
async function limitBackfillDates(connection: SqlConnection, maxDate: CalendarDate): Promise<void> {
  const entries = Object.entries(await backfillDatesState.getValue(connection)).map(
    ([source, date]) => [source, getEarlierDate(date, maxDate)],
  );
  await backfillDatesState.setValue(connection, Object.fromEntries(entries));
}

/** Inserts an empty daily context for each date that has none. */
function prepareBackfill(
  dependencies: Dependencies,
  { now, commitChanges }: Capture,
): Promise<BackfillState | null> {
  return commitChanges(async (connection, settings) => {
    const today = getInstantDate(now);
    const range = getDailyContextRange(settings.journalStartDate, today);
    const storedDates = new Set(await listDailyContextDates(connection, range));
    const newDates = listDates(range).filter((date) => !storedDates.has(date));
    if (newDates[0] !== undefined) {
      const createContent = await loadRowInitializer(dependencies, connection, settings);
      const newRows = newDates.map((date) => ({ ...createContent(date), date, capturedAt: now }));
      await upsertContextRows(connection, newRows);
      await limitBackfillDates(connection, addDays(newDates[0], -1));
    }
    return {
      now,
      scope: getFieldScope(dependencies, settings),
      rows: await listContextRows(connection, {
        startDate: getCaptureStartDate(today),
        endDate: today,
      }),
      backfillDates: await backfillDatesState.getValue(connection),
    };
  });
}

function backfillSource(
  dependencies: Dependencies,
  capture: Capture,
  source: BackfillSource,
  state: BackfillState,
): Promise<void> {
  const targets = listBackfillTargets(dependencies.clock, source, state);
  return SOURCE_CAPTURES[source](dependencies, capture, targets, async (connection) => {
    const dates = await backfillDatesState.getValue(connection);
    await backfillDatesState.setValue(connection, {
      ...dates,
      [source]: getInstantDate(state.now),
    });
  });
}

/** Back-fills the daily contexts and snapshots of the last 90 days, and imports period starts. */
export function refreshContext(dependencies: Dependencies): Promise<void> {
  return runCapture(dependencies, async (capture) => {
    const state = await prepareBackfill(dependencies, capture);
    if (state === null) {
      return;
    }
    const operations = [
      ...BACKFILL_SOURCES.map((source) => backfillSource(dependencies, capture, source, state)),
      importHealthPeriodStarts(dependencies, capture),
    ];
    await Promise.all(operations.map(capture.deferError));
  });
}
