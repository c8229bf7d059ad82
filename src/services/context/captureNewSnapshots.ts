import { insertAttackSnapshots, listAttacksWithoutSnapshot } from '../../data/contextRepository';
import type { AttackSnapshot } from '../../domain/context/rows';
import { createTarget, getCaptureStartDate } from '../../domain/context/targets';
import { getLaterDate } from '../../domain/dates';
import { getInstantDate } from '../../domain/instants';
import type { Dependencies } from '../../types/dependencies';
import { type Capture, runCapture } from './capture';
import { captureHealth } from './captureHealth';
import { captureWeather } from './captureWeather';
import { loadRowInitializer } from './contextRows';

/** After a large import, starting an attack waits for one batch at most. */
const BATCH_SIZE = 200;

async function insertSnapshotBatch(
  dependencies: Dependencies,
  { now, commitChanges }: Capture,
): Promise<AttackSnapshot[]> {
  const insertedSnapshots = await commitChanges(async (connection, settings) => {
    const createContent = await loadRowInitializer(dependencies, connection, settings);
    const attacks = await listAttacksWithoutSnapshot(connection, BATCH_SIZE);
    const snapshots = attacks.map(({ id: attackId, startAt }) => {
      const date = getInstantDate(startAt);
      const id = dependencies.random.createId();
      return { ...createContent(date), id, capturedAt: now, attackId, startAt, date };
    });
    await insertAttackSnapshots(connection, snapshots);
    return snapshots;
  });
  return insertedSnapshots ?? [];
}

async function captureSnapshots(dependencies: Dependencies, capture: Capture): Promise<void> {
  const snapshots: AttackSnapshot[] = [];
  let batch: AttackSnapshot[];
  do {
    batch = await insertSnapshotBatch(dependencies, capture);
    snapshots.push(...batch);
  } while (batch.length === BATCH_SIZE);
  if (snapshots.length === 0) {
    return;
  }

  const earliestDate = getCaptureStartDate(snapshots.map(({ date }) => date).reduce(getLaterDate));
  const targets = snapshots
    .filter(({ date }) => date >= earliestDate)
    .map((row) => createTarget(dependencies.clock, row, { now: capture.now, isProvisional: true }));
  await Promise.all([
    capture.deferError(captureWeather(dependencies, capture, targets)),
    capture.deferError(captureHealth(dependencies, capture, targets)),
  ]);
}

/**
 * Gives every attack without a snapshot an empty one, then fills those within 90 days of the latest.
 * In the background the position and the health store are out of reach, so the first attempt waits
 * for the foreground.
 */
export async function captureNewSnapshots(dependencies: Dependencies): Promise<void> {
  const { database, device } = dependencies;
  const [attack] = await database.runQuery((connection) =>
    listAttacksWithoutSnapshot(connection, 1),
  );
  if (attack && device.getAppStatus() !== 'background') {
    await runCapture(dependencies, (capture) => captureSnapshots(dependencies, capture));
  }
}
