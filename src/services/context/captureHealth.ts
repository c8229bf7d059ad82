import { createHealthLookup, getHealthReadRange } from '../../domain/context/health';
import { type ContextTarget, getTargetSpan } from '../../domain/context/targets';
import { toTimestampMs } from '../../domain/instants';
import type { SqlOperation } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import { type HealthSamples, MEASUREMENT_TYPES, type MeasurementType } from '../../types/health';
import type { Capture } from './capture';
import { fillTargets } from './contextRows';
import { loadReadableTypes, readHealthSamples } from './healthReads';

/**
 * Fills the health fields of `targets` with one ranged read per permitted type.
 * `onComplete` runs in the same transaction if every read succeeded.
 */
export async function captureHealth(
  dependencies: Dependencies,
  capture: Capture,
  targets: ContextTarget[],
  onComplete?: SqlOperation<void>,
): Promise<void> {
  const readableTypes = await loadReadableTypes(dependencies);
  const types = MEASUREMENT_TYPES.filter((type) => readableTypes?.includes(type));
  if (types.length === 0 || targets.length === 0) {
    return;
  }
  const samples: Partial<HealthSamples> = {};

  async function readType<Type extends MeasurementType>(type: Type): Promise<void> {
    const range = getHealthReadRange(type, getTargetSpan(targets), toTimestampMs(capture.now));
    const typeSamples = await capture.deferError(readHealthSamples(dependencies, type, range));
    samples[type] = typeSamples ?? undefined;
  }

  await Promise.all(types.map(readType));
  const getValues = createHealthLookup(dependencies.clock, dependencies.health.store, samples);
  await capture.commitChanges(async (connection) => {
    await fillTargets(dependencies, connection, targets, getValues);
    if (types.every((type) => samples[type] !== undefined)) {
      await onComplete?.(connection);
    }
  });
}
