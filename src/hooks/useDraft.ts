import { useState } from 'react';

export interface DraftState<Draft> {
  draft: Draft;
  updateDraft(changes: Partial<Draft>): void;
  isDirty: boolean;
}

/** Holds a form's values. Later values of `initialDraft` are ignored, so a reload drops no input. */
export function useDraft<Draft extends object>(initialDraft: Draft): DraftState<Draft> {
  const [originalDraft] = useState(initialDraft);
  const [draft, setDraft] = useState(initialDraft);
  return {
    draft,
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    isDirty: JSON.stringify(draft) !== JSON.stringify(originalDraft),
  };
}
