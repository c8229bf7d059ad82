import type { WeatherSample } from '../../types/weather';
import { MS_PER_HOUR } from '../instants';
import { computePressureDelta, indexByHour, toHourNumber } from './weather';

/** The trend extends this far on each side of the current hour. */
export const TREND_HOUR_COUNT = 24;

/** The second day of forecast keeps the trend whole during a day offline. */
export const FORECAST_HOUR_COUNT = 48;

/** Consecutive hourly values. */
export interface PressureSeries {
  firstHourNumber: number;
  pressuresHpa: (number | null)[];
}

export interface PressurePoint {
  /** Hours from the current hour; positive for a forecast. */
  hourOffset: number;
  timestampMs: number;
  pressureHpa: number;
}

export interface PressureTrend {
  currentHpa: number;
  pastDeltaHpa: number | null;
  forecastDeltaHpa: number | null;
  points: PressurePoint[];
}

/** Returns the part of `samples` that is stored for the trend. */
export function createPressureSeries(samples: WeatherSample[], nowMs: number): PressureSeries {
  const samplesByHour = indexByHour(samples);
  const firstHourNumber = toHourNumber(nowMs) - TREND_HOUR_COUNT;
  const pressuresHpa = Array.from(
    { length: TREND_HOUR_COUNT + 1 + FORECAST_HOUR_COUNT },
    (_, index) => samplesByHour.get(firstHourNumber + index)?.pressureHpa ?? null,
  );
  return { firstHourNumber, pressuresHpa };
}

/** Returns null if `series` has no value for the current hour. */
export function computePressureTrend(series: PressureSeries, nowMs: number): PressureTrend | null {
  const hourNumber = toHourNumber(nowMs);
  const getPressure = (hourOffset: number): number | null =>
    series.pressuresHpa[hourNumber + hourOffset - series.firstHourNumber] ?? null;
  const currentHpa = getPressure(0);
  if (currentHpa === null) {
    return null;
  }
  const points: PressurePoint[] = [];
  for (let hourOffset = -TREND_HOUR_COUNT; hourOffset <= TREND_HOUR_COUNT; hourOffset++) {
    const pressureHpa = getPressure(hourOffset);
    if (pressureHpa !== null) {
      points.push({
        hourOffset,
        timestampMs: (hourNumber + hourOffset) * MS_PER_HOUR,
        pressureHpa,
      });
    }
  }
  return {
    currentHpa,
    pastDeltaHpa: computePressureDelta(getPressure(-TREND_HOUR_COUNT), currentHpa),
    forecastDeltaHpa: computePressureDelta(currentHpa, getPressure(TREND_HOUR_COUNT)),
    points,
  };
}
