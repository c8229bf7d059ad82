import type { ContextValues } from '../../types/context';
import type { AirQualitySample, WeatherOutcome, WeatherSample } from '../../types/weather';
import { MS_PER_HOUR } from '../instants';
import { roundMeasurement, roundNumber } from './rounding';

/** A missing permission is the user's choice, and not a failure. */
export function isWeatherFailure(
  outcome: WeatherOutcome | null,
): outcome is 'noLocation' | 'unreachable' {
  return outcome === 'noLocation' || outcome === 'unreachable';
}

/** Returns the whole hour nearest to `timestampMs`, counted from the Unix epoch. */
export function toHourNumber(timestampMs: number): number {
  return Math.round(timestampMs / MS_PER_HOUR);
}

export function indexByHour<Sample extends { timestampMs: number }>(
  samples: Sample[],
): Map<number, Sample> {
  return new Map(samples.map((sample) => [toHourNumber(sample.timestampMs), sample]));
}

/** Returns `laterHpa` minus `earlierHpa`, or null if either is missing. */
export function computePressureDelta(
  earlierHpa: number | null,
  laterHpa: number | null,
): number | null {
  return earlierHpa === null || laterHpa === null ? null : roundNumber(laterHpa - earlierHpa, 1);
}

/** Returns a function that gives the weather fields of the hour nearest to a timestamp. */
export function createWeatherLookup(
  weatherSamples: WeatherSample[],
  airQualitySamples: AirQualitySample[],
): (timestampMs: number) => Partial<ContextValues> {
  const weatherByHour = indexByHour(weatherSamples);
  const airQualityByHour = indexByHour(airQualitySamples);

  return (timestampMs) => {
    const hourNumber = toHourNumber(timestampMs);
    const getPressure = (lagHours: number): number | null =>
      weatherByHour.get(hourNumber - lagHours)?.pressureHpa ?? null;
    const pressureHpa = getPressure(0);
    return {
      pressureHpa: roundMeasurement(pressureHpa, 1),
      pressureDelta3h: computePressureDelta(getPressure(3), pressureHpa),
      pressureDelta6h: computePressureDelta(getPressure(6), pressureHpa),
      pressureDelta12h: computePressureDelta(getPressure(12), pressureHpa),
      pressureDelta24h: computePressureDelta(getPressure(24), pressureHpa),
      tempC: roundMeasurement(weatherByHour.get(hourNumber)?.tempC, 1),
      humidity: roundMeasurement(weatherByHour.get(hourNumber)?.humidity),
      aqi: roundMeasurement(airQualityByHour.get(hourNumber)?.aqi),
    };
  };
}
