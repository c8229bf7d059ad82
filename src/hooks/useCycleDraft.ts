import { useSettings } from '../contexts/SettingsContext';
import type { CycleSettings } from '../domain/cycle/cycleValues';
import { type DraftState, useDraft } from './useDraft';
import { useToday } from './useNow';

/** Edits the cycle settings. `isDirty` compares with the stored ones, so a save resets it. */
export function useCycleDraft(): DraftState<CycleSettings> {
  const { cycleMode, maleCycleLength, maleCycleStart } = useSettings();
  const today = useToday();
  const storedSettings = { cycleMode, maleCycleLength, maleCycleStart };
  const { draft, updateDraft } = useDraft(storedSettings);

  return {
    draft,
    updateDraft(changes) {
      const needsStartDate = changes.cycleMode === 'male' && draft.maleCycleStart === null;
      updateDraft(needsStartDate ? { ...changes, maleCycleStart: today } : changes);
    },
    isDirty:
      draft.cycleMode !== cycleMode ||
      (cycleMode === 'male' && JSON.stringify(draft) !== JSON.stringify(storedSettings)),
  };
}
