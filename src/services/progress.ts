/** `ratio` is the completed part of the work, in [0, 1]. */
export type ProgressListener = (ratio: number) => void;

export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: ProgressListener;
}

/** Returns the listener of a step that covers `startRatio` to `endRatio` of the whole work. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  startRatio: number,
  endRatio: number,
): ProgressListener {
  return (ratio) => onProgress?.(startRatio + ratio * (endRatio - startRatio));
}
