import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'periodicJobs';

/** The OS chooses when the task runs, and may wait much longer. */
const MINIMUM_INTERVAL_MIN = 4 * 60;

/** Call this at module scope: the OS may start the task without mounting a component. */
export function registerBackgroundTask(runTask: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, async () => {
    await runTask();
    return BackgroundTaskResult.Success;
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN });
}
