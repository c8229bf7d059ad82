// A job brings something outside the journal's tables up to date with them, or the reverse.
// Each is idempotent, and a failing job never stops another.
import { toError } from '../../domain/errors';
import type { Dependencies } from '../../types/dependencies';
import { runAutomaticBackup } from '../backup/runAutomaticBackup';
import { captureNewSnapshots } from '../context/captureNewSnapshots';
import { refreshContext } from '../context/refreshContext';
import { syncReminders } from '../reminders/syncReminders';
import { applyPrivacyProtections } from '../security/applyPrivacyProtections';
import { ingestStartRequests } from '../surfaces/ingestStartRequests';
import { publishSurfaceState } from '../surfaces/publishSurfaceState';
import { applyTimeout } from '../timeout';
import { recordLaunch } from '../tracking/journalGaps';
import { coalesceRuns } from './coalesceRuns';

const JOBS = {
  ingestStartRequests: coalesceRuns(ingestStartRequests),
  syncReminders: coalesceRuns(syncReminders),
  publishSurfaceState: coalesceRuns(publishSurfaceState),
  captureNewSnapshots: coalesceRuns(captureNewSnapshots),
  refreshContext: coalesceRuns(refreshContext),
  runAutomaticBackup: coalesceRuns(runAutomaticBackup),
  recordLaunch,
  applyPrivacyProtections,
  deleteTemporaryFiles: ({ files }: Dependencies) =>
    applyTimeout(files.deleteTemporaryFiles(), 'files.deleteTemporaryFiles'),
};

export type JobName = keyof typeof JOBS;

/** `error` is null after a successful run. */
export type JobListener = (jobName: JobName, error: Error | null) => void;

export async function runJob(
  dependencies: Dependencies,
  jobName: JobName,
  onSettled?: JobListener,
): Promise<void> {
  const error = await JOBS[jobName](dependencies).then(() => null, toError);
  onSettled?.(jobName, error);
}

/** Runs after every committed change to the database. */
export async function runChangeJobs(
  dependencies: Dependencies,
  onSettled?: JobListener,
): Promise<void> {
  const jobNames = ['syncReminders', 'publishSurfaceState', 'captureNewSnapshots'] as const;
  await Promise.all(jobNames.map((jobName) => runJob(dependencies, jobName, onSettled)));
}

/** Runs at launch, on every foreground and in the background task. */
export async function runPeriodicJobs(
  dependencies: Dependencies,
  onSettled?: JobListener,
): Promise<void> {
  // First, or syncReminders would cancel the reminder that a widget scheduled for a queued start.
  await runJob(dependencies, 'ingestStartRequests', onSettled);
  if (dependencies.device.getAppStatus() !== 'background') {
    await runJob(dependencies, 'recordLaunch', onSettled);
  }
  await Promise.all([
    runChangeJobs(dependencies, onSettled),
    runJob(dependencies, 'refreshContext', onSettled),
  ]);
  await runJob(dependencies, 'runAutomaticBackup', onSettled);
}
