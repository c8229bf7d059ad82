export interface WeatherSample {
  timestampMs: number;
  /** At sea level. */
  pressureHpa: number | null;
  tempC: number | null;
  /** Relative humidity, in percent. */
  humidity: number | null;
}

export interface AirQualitySample {
  timestampMs: number;
  /** The European Air Quality Index. */
  aqi: number | null;
}

/**
 * Returns hourly samples that cover `fromTs` to `toTs`, in milliseconds since the Unix epoch.
 * Returns null when the device is offline, or the server refuses or times out.
 */
export type HourlyQuery<Sample> = (
  latitude: number,
  longitude: number,
  fromTs: number,
  toTs: number,
) => Promise<Sample[] | null>;

export interface WeatherSource {
  /** False in a build that has no weather server URL. */
  isConfigured: boolean;
  /** The credit line that the data's licence requires. */
  attribution: string | null;
  getHourlyWeather: HourlyQuery<WeatherSample>;
  getAirQuality: HourlyQuery<AirQualitySample>;
}

/** The possible results of a weather capture. */
export const WEATHER_OUTCOMES = ['received', 'noPermission', 'noLocation', 'unreachable'] as const;

export type WeatherOutcome = (typeof WEATHER_OUTCOMES)[number];
