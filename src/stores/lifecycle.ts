import { getInstantDate, getInstantOffsetMin, getNow, MS_PER_MINUTE } from '../domain/instants';
import { runChangeJobs, runJob, runPeriodicJobs } from '../services/jobs/runJobs';
import type { Dependencies } from '../types/dependencies';
import type { Clock } from '../types/device';
import type { Unsubscribe } from '../types/primitives';
import { recordOutcome, useFailureStore } from './failureStore';
import { initializeFlags, useFlagsStore } from './flagsStore';
import { invalidateQueries, useJournalStore } from './journalStore';

function addMinuteListener(clock: Clock, listener: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        listener();
        scheduleTick();
      },
      MS_PER_MINUTE - (clock.getTimestampMs() % MS_PER_MINUTE),
    );
  }
  scheduleTick();
  return () => clearTimeout(timer);
}

export async function handleForeground(dependencies: Dependencies): Promise<void> {
  invalidateQueries(dependencies.clock);
  await runPeriodicJobs(dependencies, recordOutcome);
}

/** Connects the stores and jobs to the database, the clock and the app status while App is mounted. */
export function startLifecycle(dependencies: Dependencies): Unsubscribe {
  const { database, clock, device, surfaces } = dependencies;

  function handleDatabaseChange(): void {
    invalidateQueries(clock);
    void runChangeJobs(dependencies, recordOutcome);
  }

  function handleMinute(): void {
    const now = getNow(clock);
    const previousNow = useJournalStore.getState().now ?? now;
    useJournalStore.setState({ now });
    const hasDateChanged = getInstantDate(now) !== getInstantDate(previousNow);
    const hasOffsetChanged = getInstantOffsetMin(now) !== getInstantOffsetMin(previousNow);
    if (hasDateChanged || hasOffsetChanged) {
      void handleForeground(dependencies);
    }
  }

  const subscriptions = [
    database.addChangeListener(handleDatabaseChange),
    device.addAppStatusListener((status) => {
      if (status === 'active') {
        void handleForeground(dependencies);
      }
    }),
    surfaces.addRequestListener(() => {
      void runJob(dependencies, 'ingestStartRequests', recordOutcome);
    }),
    addMinuteListener(clock, handleMinute),
  ];
  void initializeFlags(dependencies);
  void runJob(dependencies, 'deleteTemporaryFiles', recordOutcome);
  // iOS also mounts the app for a background task, which is not a launch by the user.
  if (device.getAppStatus() !== 'background') {
    void handleForeground(dependencies);
  }

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    useFlagsStore.setState(useFlagsStore.getInitialState());
    useJournalStore.setState(useJournalStore.getInitialState());
    useFailureStore.setState({}, true);
  };
}
