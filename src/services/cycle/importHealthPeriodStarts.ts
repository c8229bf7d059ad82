import { mergeHealthPeriodStarts } from '../../domain/cycle/periodStarts';
import { MS_PER_DAY } from '../../domain/dates';
import { toTimestampMs } from '../../domain/instants';
import type { Dependencies } from '../../types/dependencies';
import type { Capture } from '../context/capture';
import { loadReadableTypes, readHealthSamples } from '../context/healthReads';
import { changePeriodStarts } from './cycleFields';

/** Enough cycles for a stable median length. A year has about 60 flow samples. */
const HISTORY_MS = 365 * MS_PER_DAY;

/** Mirrors the health store's period starts of the last year, if the cycle mode uses them. */
export async function importHealthPeriodStarts(
  dependencies: Dependencies,
  { now, settings, commitChanges }: Capture,
): Promise<void> {
  const isReadable =
    settings.cycleMode === 'health' &&
    (await loadReadableTypes(dependencies))?.includes('menstrualFlow');
  if (!isReadable) {
    return;
  }
  const startMs = toTimestampMs(now) - HISTORY_MS;
  // A flow sample stands for a whole day, so today's may carry a time that is still to come.
  const endMs = toTimestampMs(now) + MS_PER_DAY;
  const samples = await readHealthSamples(dependencies, 'menstrualFlow', { startMs, endMs });

  await commitChanges(async (connection, { cycleMode }) => {
    if (cycleMode === 'health') {
      await changePeriodStarts(dependencies, connection, (storedStarts) =>
        mergeHealthPeriodStarts(dependencies.clock, storedStarts, { samples, startMs }),
      );
    }
  });
}
