import { create } from 'zustand';
import type { Unsubscribe } from '../types/primitives';

export const useUnsavedDraftStore = create(() => ({ draftCount: 0 }));

/** Counts one mounted form with unsaved changes, until the returned function is called. */
export function registerUnsavedDraft(): Unsubscribe {
  useUnsavedDraftStore.setState(({ draftCount }) => ({ draftCount: draftCount + 1 }));
  return () => useUnsavedDraftStore.setState(({ draftCount }) => ({ draftCount: draftCount - 1 }));
}
