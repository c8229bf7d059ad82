import { toHourNumber } from '../src/domain/context/weather';
import { MS_PER_HOUR, toTimestampMs } from '../src/domain/instants';
import type { Instant } from '../src/types/primitives';
import type {
  AirQualitySample,
  HourlyQuery,
  WeatherSample,
  WeatherSource,
} from '../src/types/weather';

const HOURS_PER_YEAR = 365.25 * 24;

type Endpoint = 'weather' | 'airQuality';
type HourlySample = WeatherSample & AirQualitySample;

interface WeatherRequest {
  endpoint: Endpoint;
  latitude: number;
  longitude: number;
  fromTs: number;
  toTs: number;
}

export interface FakeWeatherSource extends WeatherSource {
  requests: WeatherRequest[];
  /** Overrides the generated values of the hours at the given instants. */
  scriptSamples(valuesByInstant: Record<Instant, Partial<HourlySample>>): void;
  /** An unreachable endpoint returns null, as the adapter does for every kind of failure. */
  setUnreachableEndpoints(endpoints: Endpoint[]): void;
  setOffline(isOffline: boolean): void;
}

/** Returns temperate weather that depends on `hourNumber` only, so repeated requests agree. */
function generateSample(hourNumber: number): HourlySample {
  const computeWave = (periodHours: number, peakHour = 0): number =>
    Math.cos((2 * Math.PI * (hourNumber - peakHour)) / periodHours);
  return {
    timestampMs: hourNumber * MS_PER_HOUR,
    pressureHpa: 1015 + 6 * computeWave(211) + 2.5 * computeWave(79) + 0.3 * computeWave(12),
    tempC: 12 - 8 * computeWave(HOURS_PER_YEAR, 360) + 4 * computeWave(24, 14) + computeWave(137),
    humidity: 70 - 12 * computeWave(24, 14) - 10 * computeWave(173),
    aqi: 32 + 14 * computeWave(263),
  };
}

export function createFakeWeatherSource(): FakeWeatherSource {
  const requests: WeatherRequest[] = [];
  const scriptedValuesByHour = new Map<number, Partial<HourlySample>>();
  let unreachableEndpoints: Endpoint[] = [];

  function createQuery(endpoint: Endpoint): HourlyQuery<HourlySample> {
    return async (latitude, longitude, fromTs, toTs) => {
      requests.push({ endpoint, latitude, longitude, fromTs, toTs });
      if (unreachableEndpoints.includes(endpoint)) {
        return null;
      }
      const samples: HourlySample[] = [];
      for (let hourNumber = toHourNumber(fromTs); hourNumber <= toHourNumber(toTs); hourNumber++) {
        samples.push({ ...generateSample(hourNumber), ...scriptedValuesByHour.get(hourNumber) });
      }
      return samples;
    };
  }

  return {
    isConfigured: true,
    attribution: 'Simulated weather',
    requests,
    getHourlyWeather: createQuery('weather'),
    getAirQuality: createQuery('airQuality'),
    scriptSamples(valuesByInstant) {
      for (const [instant, values] of Object.entries(valuesByInstant)) {
        scriptedValuesByHour.set(toHourNumber(toTimestampMs(instant)), values);
      }
    },
    setUnreachableEndpoints(endpoints) {
      unreachableEndpoints = endpoints;
    },
    setOffline(isOffline) {
      unreachableEndpoints = isOffline ? ['weather', 'airQuality'] : [];
    },
  };
}
