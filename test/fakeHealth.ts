import type { Clock, PermissionStatus } from '../src/types/device';
import {
  HEALTH_DATA_TYPES,
  type HealthDataType,
  type HealthSamples,
  type HealthSource,
} from '../src/types/health';
import type { TimeRange } from '../src/types/timeRange';
import { generateHealthSamples, type HealthSample } from './cannedHealthSamples';

export interface FakeHealthSource extends HealthSource {
  reads: ({ type: HealthDataType } & TimeRange)[];
  /** Applies to every type unless `types` is given. */
  setPermissionStatus(status: PermissionStatus, types?: readonly HealthDataType[]): void;
  /** Replaces the canned samples of the given types. */
  setSamples(samples: Partial<HealthSamples>): void;
  setFailingTypes(types: HealthDataType[]): void;
}

function startsInRange(sample: HealthSample<HealthDataType>, range: TimeRange) {
  const startMs = 'timestampMs' in sample ? sample.timestampMs : sample.startMs;
  return startMs >= range.startMs && startMs < range.endMs;
}

export function createFakeHealthSource(clock: Clock): FakeHealthSource {
  const reads: FakeHealthSource['reads'] = [];
  const statusesByType = new Map<HealthDataType, PermissionStatus>();
  const scriptedSamples: Partial<HealthSamples> = {};
  let failingTypes: HealthDataType[] = [];

  function setPermissionStatus(
    status: PermissionStatus,
    types: readonly HealthDataType[] = HEALTH_DATA_TYPES,
  ) {
    types.forEach((type) => statusesByType.set(type, status));
  }

  setPermissionStatus('granted');
  return {
    store: 'healthKit',
    reads,
    listReadableTypes: async () =>
      HEALTH_DATA_TYPES.filter((type) => statusesByType.get(type) === 'granted'),
    async requestPermission(types) {
      const newTypes = types.filter((type) => statusesByType.get(type) === 'undetermined');
      setPermissionStatus('granted', newTypes);
    },
    async readSamples<Type extends HealthDataType>(type: Type, range: TimeRange) {
      reads.push({ type, ...range });
      if (failingTypes.includes(type) || statusesByType.get(type) !== 'granted') {
        throw new Error(`simulated failure of health.readSamples(${type})`);
      }
      const samples: HealthSample<Type>[] =
        scriptedSamples[type] ?? generateHealthSamples(clock, type, range);
      return samples.filter((sample) => startsInRange(sample, range)) as HealthSamples[Type];
    },
    openSettings: async () => undefined,
    setPermissionStatus,
    setSamples(samples) {
      Object.assign(scriptedSamples, samples);
    },
    setFailingTypes(types) {
      failingTypes = types;
    },
  };
}
