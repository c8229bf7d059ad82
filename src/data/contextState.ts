import { z } from 'zod';
import { BACKFILL_SOURCES } from '../domain/context/targets';
import { calendarDateSchema } from '../types/primitives';
import { WEATHER_OUTCOMES } from '../types/weather';
import { defineDeviceState } from './deviceState';

const latestWeatherSchema = z.object({
  outcome: z.enum(WEATHER_OUTCOMES).nullable(),
  location: z
    .object({ latitude: z.number(), longitude: z.number(), startMs: z.number(), endMs: z.number() })
    .nullable(),
  pressureSeries: z
    .object({ firstHourNumber: z.int(), pressuresHpa: z.array(z.number().nullable()) })
    .nullable(),
});

export type LatestWeather = z.infer<typeof latestWeatherSchema>;

export const NO_WEATHER: LatestWeather = { outcome: null, location: null, pressureSeries: null };

/** The only place where coordinates are stored. */
export const latestWeatherState = defineDeviceState(
  'latestWeather',
  latestWeatherSchema,
  NO_WEATHER,
);

export const weatherEnabledState = defineDeviceState('weatherEnabled', z.boolean(), true);

/** The date of the latest complete back-fill of each source. */
export const backfillDatesState = defineDeviceState(
  'backfillDates',
  z.partialRecord(z.enum(BACKFILL_SOURCES), calendarDateSchema),
  {},
);
