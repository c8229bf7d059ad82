import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { ScreenFocusContext } from '../contexts/ScreenFocusContext';
import { toError } from '../domain/errors';
import { useJournalStore } from '../stores/journalStore';
import type { Dependencies } from '../types/dependencies';

export interface QueryResult<Data> {
  /** Undefined until the first load succeeds; then the latest result, also during a reload. */
  data: Data | undefined;
  /** True until a load with the current arguments has settled. */
  isLoading: boolean;
  error: Error | null;
  reload(): void;
}

interface QueryState<Data> {
  data?: Data;
  error: Error | null;
  argumentsKey?: string;
}

/**
 * Calls the service `loadData(dependencies, ...args)`, and again after every database change,
 * foreground and date change while the screen is focused. `args` are compared as JSON.
 */
export function useJournalQuery<Data, Args extends unknown[]>(
  loadData: (dependencies: Dependencies, ...args: Args) => Promise<Data>,
  ...args: Args
): QueryResult<Data> {
  const dependencies = useDependencies();
  const isFocused = useContext(ScreenFocusContext);
  const revision = useJournalStore((state) => (isFocused ? state.revision : null));
  const [reloadCount, setReloadCount] = useState(0);
  const [state, setState] = useState<QueryState<Data>>({ error: null });
  const argumentsKey = JSON.stringify(args);
  const startLoad = useEffectEvent(async () => loadData(dependencies, ...args));

  useEffect(() => {
    if (revision === null) {
      return;
    }
    let isCurrent = true;
    startLoad().then(
      (data) => isCurrent && setState({ data, error: null, argumentsKey }),
      (error: unknown) =>
        isCurrent && setState(({ data }) => ({ data, error: toError(error), argumentsKey })),
    );
    return () => {
      isCurrent = false;
    };
  }, [argumentsKey, reloadCount, revision]);

  return {
    data: state.data,
    isLoading: state.argumentsKey !== argumentsKey,
    error: state.error,
    reload: () => setReloadCount((count) => count + 1),
  };
}
