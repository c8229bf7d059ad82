// Speaks the format of the open-source Open-Meteo server.
import { z } from 'zod';
import { roundCoordinates } from '../../domain/context/knownLocation';
import type { HourlyQuery, WeatherSource } from '../../types/weather';

const TIMEOUT_MS = 8_000;

/** The defaults would disclose the app's name and the user's language, and cache the URL on disk. */
const HEADERS = { 'User-Agent': 'fetch', 'Accept-Language': '*', 'Cache-Control': 'no-store' };

const responseSchema = z.object({
  hourly: z.object({ time: z.array(z.number()) }).catchall(z.array(z.number().nullable())),
});

interface WeatherConfig {
  weatherBaseUrl?: string;
  airQualityBaseUrl?: string;
  weatherAttribution?: string;
}

interface Endpoint<Sample> {
  baseUrl: string | undefined;
  path: string;
  variables: string[];
  /** `values` are in the order of `variables`. A variable that the response lacks is undefined. */
  createSample(timestampMs: number, values: (number | null | undefined)[]): Sample;
}

function toUtcDate(timestampMs: number): string {
  return new Date(timestampMs).toISOString().slice(0, 10);
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

/** Returns null for every failure: no network, a timeout, an error status or an invalid body. */
async function fetchResponse(url: string): Promise<z.infer<typeof responseSchema> | null> {
  try {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const response = await fetch(url, { credentials: 'omit', headers: HEADERS, signal });
    // On Android, Expo's json() never settles when the body is aborted or breaks off.
    const body: unknown = await Promise.race([response.json(), rejectOnAbort(signal)]);
    return response.ok ? responseSchema.parse(body) : null;
  } catch {
    return null;
  }
}

function createQuery<Sample>(endpoint: Endpoint<Sample>): HourlyQuery<Sample> {
  const { baseUrl, path, variables, createSample } = endpoint;

  return async (latitude, longitude, fromTs, toTs) => {
    if (baseUrl === undefined) {
      return null;
    }
    const coordinates = roundCoordinates({ latitude, longitude });
    // Asking for whole days keeps the time of an attack out of the request.
    const query = [
      `latitude=${coordinates.latitude}`,
      `longitude=${coordinates.longitude}`,
      `hourly=${variables.join(',')}`,
      `start_date=${toUtcDate(fromTs)}`,
      `end_date=${toUtcDate(toTs)}`,
      'timeformat=unixtime',
    ].join('&');
    const response = await fetchResponse(`${baseUrl.replace(/\/$/, '')}${path}?${query}`);
    if (response === null) {
      return null;
    }
    return response.hourly.time.map((unixSeconds, index) =>
      createSample(
        unixSeconds * 1_000,
        variables.map((variable) => response.hourly[variable]?.[index]),
      ),
    );
  };
}

export function createHttpWeatherSource(config: WeatherConfig): WeatherSource {
  return {
    isConfigured: config.weatherBaseUrl !== undefined,
    attribution: config.weatherAttribution ?? null,
    getHourlyWeather: createQuery({
      baseUrl: config.weatherBaseUrl,
      path: '/v1/forecast',
      variables: ['pressure_msl', 'temperature_2m', 'relative_humidity_2m'],
      createSample: (timestampMs, [pressureHpa = null, tempC = null, humidity = null]) => ({
        timestampMs,
        pressureHpa,
        tempC,
        humidity,
      }),
    }),
    getAirQuality: createQuery({
      baseUrl: config.airQualityBaseUrl,
      path: '/v1/air-quality',
      variables: ['european_aqi'],
      createSample: (timestampMs, [aqi = null]) => ({ timestampMs, aqi }),
    }),
  };
}
