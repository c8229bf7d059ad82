import { findLatestValueDates } from '../../data/contextRepository';
import { type LatestWeather, latestWeatherState } from '../../data/contextState';
import {
  applyPositionFix,
  isLocationKnownAt,
  type KnownLocation,
} from '../../domain/context/knownLocation';
import { createPressureSeries, FORECAST_HOUR_COUNT } from '../../domain/context/pressureTrend';
import { type ContextTarget, getCaptureStartDate } from '../../domain/context/targets';
import { createWeatherLookup } from '../../domain/context/weather';
import { MS_PER_DAY } from '../../domain/dates';
import { getInstantDate, MS_PER_HOUR, toTimestampMs } from '../../domain/instants';
import type { SqlOperation } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { Instant } from '../../types/primitives';
import type { AirQualitySample, WeatherSample } from '../../types/weather';
import { applyTimeout } from '../timeout';
import type { Capture } from './capture';
import { fillTargets } from './contextRows';
import { isWeatherEnabled, loadLocationPermission } from './weatherStatus';

interface WeatherReading {
  latestWeather: LatestWeather;
  /** The targets that the samples apply to. */
  targets: ContextTarget[];
  weatherSamples: WeatherSample[] | null;
  airQualitySamples: AirQualitySample[] | null;
}

const EMPTY_READING = { targets: [], weatherSamples: null, airQualitySamples: null };

/** Returns the stored weather state with the device's position, if the device can determine it. */
async function updateLocation(dependencies: Dependencies, now: Instant): Promise<LatestWeather> {
  // Having no fix is ordinary: in the background, indoors, or with location services off.
  const fix = await applyTimeout(
    dependencies.location.getCoordinates(),
    'location.getCoordinates',
  ).catch(() => null);

  return dependencies.database.runQuery(async (connection) => {
    const latestWeather = await latestWeatherState.getValue(connection);
    if (fix === null) {
      return latestWeather;
    }
    const startDate = getCaptureStartDate(getInstantDate(now));
    const dates = await findLatestValueDates(connection, { weather: 'pressureHpa' }, startDate);
    const previous = { location: latestWeather.location, hasStoredWeather: dates.weather !== null };
    const location = applyPositionFix(previous, fix, toTimestampMs(now));
    const isSameArea = location.startMs === latestWeather.location?.startMs;
    const pressureSeries = isSameArea ? latestWeather.pressureSeries : null;
    return { ...latestWeather, location, pressureSeries };
  });
}

/** The range covers the 24 h before each target, and the pressure trend. */
function fetchSamples(
  { weather }: Dependencies,
  { now, deferError }: Capture,
  { latitude, longitude }: KnownLocation,
  targets: ContextTarget[],
): Promise<[WeatherSample[] | null, AirQualitySample[] | null]> {
  const nowMs = toTimestampMs(now);
  const firstMs = Math.min(nowMs, ...targets.map(({ timestampMs }) => timestampMs));
  const lastMs = nowMs + FORECAST_HOUR_COUNT * MS_PER_HOUR;
  const query = [latitude, longitude, firstMs - MS_PER_DAY, lastMs] as const;
  return Promise.all([
    deferError(applyTimeout(weather.getHourlyWeather(...query), 'weather.getHourlyWeather')),
    deferError(applyTimeout(weather.getAirQuality(...query), 'weather.getAirQuality')),
  ]);
}

async function readWeather(
  dependencies: Dependencies,
  capture: Capture,
  requestedTargets: ContextTarget[],
): Promise<WeatherReading> {
  const nowMs = toTimestampMs(capture.now);
  if ((await loadLocationPermission(dependencies)) !== 'granted') {
    const { location } = await dependencies.database.runQuery(latestWeatherState.getValue);
    return {
      ...EMPTY_READING,
      latestWeather: { outcome: 'noPermission', location, pressureSeries: null },
    };
  }
  const { location, pressureSeries } = await updateLocation(dependencies, capture.now);
  if (location === null || !isLocationKnownAt(location, nowMs)) {
    return { ...EMPTY_READING, latestWeather: { outcome: 'noLocation', location, pressureSeries } };
  }

  // The server refuses a whole request that reaches further back.
  const earliestDate = getCaptureStartDate(getInstantDate(capture.now));
  const targets = requestedTargets.filter(
    ({ date, timestampMs }) => date >= earliestDate && isLocationKnownAt(location, timestampMs),
  );
  const [weatherSamples, airQualitySamples] = await fetchSamples(
    dependencies,
    capture,
    location,
    targets,
  );
  const latestWeather: LatestWeather = weatherSamples
    ? { outcome: 'received', location, pressureSeries: createPressureSeries(weatherSamples, nowMs) }
    : { outcome: 'unreachable', location, pressureSeries };
  return { latestWeather, targets, weatherSamples, airQualitySamples };
}

/**
 * Fills the weather fields of `targets` with two requests, and stores the pressure trend.
 * `onComplete` runs in the same transaction if both requests succeeded.
 */
export async function captureWeather(
  dependencies: Dependencies,
  capture: Capture,
  targets: ContextTarget[],
  onComplete?: SqlOperation<void>,
): Promise<void> {
  const isEnabled: SqlOperation<boolean> = (connection) =>
    isWeatherEnabled(dependencies, connection);
  if (!(await dependencies.database.runQuery(isEnabled))) {
    return;
  }
  const reading = await readWeather(dependencies, capture, targets);
  const { weatherSamples, airQualitySamples } = reading;
  const getWeather = createWeatherLookup(weatherSamples ?? [], airQualitySamples ?? []);

  await capture.commitChanges(async (connection) => {
    // The user may have turned weather off during the requests.
    if (!(await isEnabled(connection))) {
      return;
    }
    await latestWeatherState.setValue(connection, reading.latestWeather);
    await fillTargets(dependencies, connection, reading.targets, ({ timestampMs }) =>
      getWeather(timestampMs),
    );
    if (weatherSamples && airQualitySamples) {
      await onComplete?.(connection);
    }
  });
}
