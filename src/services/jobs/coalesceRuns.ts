import type { Dependencies } from '../../types/dependencies';

export type Job = (dependencies: Dependencies) => Promise<unknown>;

interface RunState {
  latestRun: Promise<unknown>;
  hasStarted: boolean;
}

/**
 * Returns a version of `job` whose runs never overlap. All calls made during a run share one
 * further run, so every caller awaits a run that started after its call.
 */
export function coalesceRuns(job: Job): Job {
  const states = new WeakMap<Dependencies, RunState>();

  return (dependencies) => {
    const state = states.get(dependencies) ?? { latestRun: Promise.resolve(), hasStarted: true };
    states.set(dependencies, state);

    function startRun(): Promise<unknown> {
      state.hasStarted = true;
      return job(dependencies);
    }

    if (state.hasStarted) {
      state.hasStarted = false;
      state.latestRun = state.latestRun.then(startRun, startRun);
    }
    return state.latestRun;
  };
}
