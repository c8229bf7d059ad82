import { findLatestValueDates } from '../../data/contextRepository';
import { findLatestHealthPeriodStart } from '../../data/periodStartRepository';
import { getSettings } from '../../data/settingsRepository';
import { HRV_FIELDS } from '../../domain/context/fields';
import { listUsedHealthTypes } from '../../domain/context/health';
import { getCaptureStartDate } from '../../domain/context/targets';
import { getToday } from '../../domain/instants';
import type { Dependencies } from '../../types/dependencies';
import type { HealthDataType } from '../../types/health';
import type { CalendarDate } from '../../types/primitives';
import { runJob } from '../jobs/runJobs';
import { applyTimeout } from '../timeout';
import { loadReadableTypes } from './healthReads';

export interface HealthTypeStatus {
  type: HealthDataType;
  isReadable: boolean;
  /** The latest date with data, within the last 90 days. */
  latestDate: CalendarDate | null;
}

/** Returns the status of each type in use, or null on a device without a health store. */
export async function loadHealthStatuses(
  dependencies: Dependencies,
): Promise<HealthTypeStatus[] | null> {
  const { database, clock, health } = dependencies;
  const readableTypes = await loadReadableTypes(dependencies);
  if (readableTypes === null) {
    return null;
  }
  const startDate = getCaptureStartDate(getToday(clock));
  const fieldsByType = {
    sleep: 'sleepMin',
    hrv: HRV_FIELDS[health.store],
    restingHr: 'restingHr',
    wristTemperature: 'wristTempDeltaC',
    activeEnergy: 'activeKcal24h',
    workouts: 'intenseWorkout',
  } as const;

  return database.runQuery(async (connection) => {
    const { cycleMode } = await getSettings(connection);
    const latestDates = {
      ...(await findLatestValueDates(connection, fieldsByType, startDate)),
      menstrualFlow: (await findLatestHealthPeriodStart(connection, startDate))?.date ?? null,
    };
    return listUsedHealthTypes(cycleMode).map((type) => ({
      type,
      isReadable: readableTypes.includes(type),
      latestDate: latestDates[type],
    }));
  });
}

/** Asks for cycle data only if the cycle mode uses it. */
export async function requestHealthPermission(dependencies: Dependencies): Promise<void> {
  const { cycleMode } = await dependencies.database.runQuery(getSettings);
  await dependencies.health.requestPermission(listUsedHealthTypes(cycleMode));
  void runJob(dependencies, 'refreshContext');
}

export function openHealthSettings({ health }: Dependencies): Promise<void> {
  return applyTimeout(health.openSettings(), 'health.openSettings');
}
