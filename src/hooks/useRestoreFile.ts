import { useEffect, useRef, useState } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { toError } from '../domain/errors';
import {
  openRestoreFile,
  pickRestoreFile,
  type RestoreFile,
} from '../services/restore/openRestoreFile';
import type { Journal } from '../types/journal';

interface RestoreFileState {
  file: RestoreFile | null;
  /** The validated content of `file`, once it is open. */
  journal: Journal | null;
  /** Null unless `file` is being opened. */
  progressRatio: number | null;
  error: Error | null;
}

export interface RestoreFileControl extends RestoreFileState {
  /** Opens an export at once. A backup waits for `submitPassphrase`. */
  pickFile(): Promise<void>;
  submitPassphrase(passphrase: string): Promise<void>;
  cancelOpening(): void;
}

const INITIAL_STATE: RestoreFileState = {
  file: null,
  journal: null,
  progressRatio: null,
  error: null,
};

/** Picks, decrypts and validates a file. It changes nothing in the database. */
export function useRestoreFile(): RestoreFileControl {
  const dependencies = useDependencies();
  const [state, setState] = useState(INITIAL_STATE);
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function cancelOpening(): void {
    abortControllerRef.current?.abort();
    setState((currentState) => ({ ...currentState, progressRatio: null }));
  }

  async function openFile(file: RestoreFile, passphrase: string): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;

    function showState(changes: Partial<RestoreFileState>): void {
      if (!signal.aborted) {
        setState({ ...INITIAL_STATE, file, ...changes });
      }
    }

    try {
      const onProgress = (progressRatio: number): void => showState({ progressRatio });
      onProgress(0);
      showState({ journal: await openRestoreFile(file, passphrase, { signal, onProgress }) });
    } catch (error) {
      showState({ error: toError(error) });
    }
  }

  return {
    ...state,
    async pickFile() {
      cancelOpening();
      try {
        const file = await pickRestoreFile(dependencies);
        if (file?.keyParameters) {
          setState({ ...INITIAL_STATE, file });
        } else if (file) {
          await openFile(file, '');
        }
      } catch (error) {
        setState({ ...INITIAL_STATE, error: toError(error) });
      }
    },
    async submitPassphrase(passphrase) {
      if (state.file) {
        await openFile(state.file, passphrase);
      }
    },
    cancelOpening,
  };
}
