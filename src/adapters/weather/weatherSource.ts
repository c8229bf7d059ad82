import Constants from 'expo-constants';
import type { WeatherSource } from '../../types/weather';
import { createHttpWeatherSource } from './httpWeatherSource';

/** Uses the server URLs that app.config.ts validated at build time. */
export function createWeatherSource(): WeatherSource {
  return createHttpWeatherSource(Constants.expoConfig?.extra ?? {});
}
