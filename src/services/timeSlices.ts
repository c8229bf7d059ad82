import { yieldToEventLoop } from './yieldToEventLoop';

/** How long a job may compute before it lets the UI handle a tap. Each yield can cost a frame. */
export const TIME_SLICE_MS = 50;

interface TimeSlicer {
  isSliceExpired(): boolean;
  /** Yields to the event loop and starts a new slice. */
  startNextSlice(): Promise<void>;
}

export function createTimeSlicer(): TimeSlicer {
  let deadlineMs = performance.now() + TIME_SLICE_MS;
  return {
    isSliceExpired: () => performance.now() >= deadlineMs,
    async startNextSlice() {
      await yieldToEventLoop();
      deadlineMs = performance.now() + TIME_SLICE_MS;
    },
  };
}

/** Runs the generator `steps` to its end, yielding to the event loop once per time slice. */
export async function runInTimeSlices<Result>(steps: Generator<void, Result>): Promise<Result> {
  const slicer = createTimeSlicer();
  let step = steps.next();
  while (!step.done) {
    if (slicer.isSliceExpired()) {
      await slicer.startNextSlice();
    }
    step = steps.next();
  }
  return step.value;
}
