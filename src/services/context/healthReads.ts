import type { Dependencies } from '../../types/dependencies';
import type { HealthDataType, HealthSamples } from '../../types/health';
import type { TimeRange } from '../../types/timeRange';
import { applyTimeout } from '../timeout';

/** Ninety days of per-minute records take over a hundred pages in Health Connect. */
const READ_TIMEOUT_MS = 60_000;

/** Returns null on a device without a health store. */
export function loadReadableTypes({ health }: Dependencies): Promise<HealthDataType[] | null> {
  return applyTimeout(health.listReadableTypes(), 'health.listReadableTypes');
}

export function readHealthSamples<Type extends HealthDataType>(
  { health }: Dependencies,
  type: Type,
  range: TimeRange,
): Promise<HealthSamples[Type]> {
  const operationName = `health.readSamples(${type})`;
  return applyTimeout(health.readSamples(type, range), operationName, READ_TIMEOUT_MS);
}
