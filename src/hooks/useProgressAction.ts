import { useState } from 'react';
import type { ProgressListener } from '../services/progress';
import type { Dependencies } from '../types/dependencies';
import { type Action, type ActionOptions, useAction } from './useAction';

interface ProgressAction extends Action<[]> {
  /** Null while the action is not running. */
  progressRatio: number | null;
}

/** `useAction` for a service that reports its progress. */
export function useProgressAction<Result>(
  performAction: (dependencies: Dependencies, onProgress: ProgressListener) => Promise<Result>,
  options: ActionOptions<Result>,
): ProgressAction {
  const [progressRatio, setProgressRatio] = useState(0);
  const action = useAction((dependencies) => {
    setProgressRatio(0);
    return performAction(dependencies, setProgressRatio);
  }, options);
  return { ...action, progressRatio: action.isRunning ? progressRatio : null };
}
