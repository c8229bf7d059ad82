import { findLatestValueDates } from '../../data/contextRepository';
import { latestWeatherState, NO_WEATHER, weatherEnabledState } from '../../data/contextState';
import { getCaptureStartDate } from '../../domain/context/targets';
import { getToday } from '../../domain/instants';
import type { Dependencies } from '../../types/dependencies';
import type { CalendarDate } from '../../types/primitives';
import type { WeatherOutcome } from '../../types/weather';
import { runJob } from '../jobs/runJobs';

export interface WeatherSettings {
  isEnabled: boolean;
  outcome: WeatherOutcome | null;
  /** The latest date with data, within the last 90 days. */
  latestDates: Record<'weather' | 'airQuality', CalendarDate | null>;
}

export function loadWeatherSettings({ database, clock }: Dependencies): Promise<WeatherSettings> {
  return database.runQuery(async (connection) => ({
    isEnabled: await weatherEnabledState.getValue(connection),
    outcome: (await latestWeatherState.getValue(connection)).outcome,
    latestDates: await findLatestValueDates(
      connection,
      { weather: 'pressureHpa', airQuality: 'aqi' },
      getCaptureStartDate(getToday(clock)),
    ),
  }));
}

/** Turning weather off also deletes the stored coordinates. */
export async function setWeatherEnabled(
  dependencies: Dependencies,
  isEnabled: boolean,
): Promise<void> {
  await dependencies.database.runTransaction(async (connection) => {
    await weatherEnabledState.setValue(connection, isEnabled);
    if (!isEnabled) {
      await latestWeatherState.setValue(connection, NO_WEATHER);
    }
  });
  if (isEnabled) {
    void runJob(dependencies, 'refreshContext');
  }
}

export async function requestLocationPermission(dependencies: Dependencies): Promise<void> {
  await dependencies.location.requestPermission();
  void runJob(dependencies, 'refreshContext');
}
