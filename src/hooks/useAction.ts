import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../contexts/DependenciesContext';
import { toError } from '../domain/errors';
import type { Dependencies } from '../types/dependencies';
import { showToast } from './showToast';

export interface ActionOptions<Result> {
  successMessage?: string;
  /** Defaults to a message about a failed save. */
  errorMessage?: string;
  onSuccess?(result: Result): void;
}

export interface Action<Args extends unknown[]> {
  /** Never rejects: a failure is shown as a toast and kept in `error`. */
  runAction(...args: Args): Promise<void>;
  isRunning: boolean;
  error: Error | null;
}

/** Binds the service `performAction(dependencies, ...args)` to the UI and reports its outcome. */
export function useAction<Result, Args extends unknown[]>(
  performAction: (dependencies: Dependencies, ...args: Args) => Promise<Result>,
  { successMessage, errorMessage, onSuccess }: ActionOptions<Result> = {},
): Action<Args> {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const [runCount, setRunCount] = useState(0);
  const [error, setError] = useState<Error | null>(null);

  async function runAction(...args: Args): Promise<void> {
    setRunCount((count) => count + 1);
    setError(null);
    try {
      const result = await performAction(dependencies, ...args);
      if (successMessage) {
        showToast('success', successMessage);
      }
      onSuccess?.(result);
    } catch (thrownValue) {
      setError(toError(thrownValue));
      showToast('error', errorMessage ?? t('common.saveFailed'), toError(thrownValue).message);
    } finally {
      setRunCount((count) => count - 1);
    }
  }

  return { runAction, isRunning: runCount > 0, error };
}
