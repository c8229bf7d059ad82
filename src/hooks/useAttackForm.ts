import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../contexts/DependenciesContext';
import { type AttackDraft, isAttackDraftValid } from '../domain/attacks/draft';
import { validateAttackTimes } from '../domain/attacks/validation';
import { getNow } from '../domain/instants';
import { saveAttackDraft } from '../services/attacks/attackForm';
import type { Instant } from '../types/primitives';
import { showToast } from './showToast';
import { useAction } from './useAction';
import { useAppNavigation } from './useAppNavigation';
import { type DraftState, useDraft } from './useDraft';
import { useHaptic } from './useHaptic';

interface AttackFormOptions {
  storedDraft: AttackDraft;
  /** Presets the draft as closed now. */
  isClosing?: boolean;
}

export interface AttackFormState extends DraftState<AttackDraft> {
  now: Instant;
  defaultEndAt: Instant;
  startError?: string;
  endError?: string;
  isSaving: boolean;
  /** Saves a valid draft and leaves the screen. */
  submitDraft(): void;
}

export function useAttackForm({
  storedDraft,
  isClosing = false,
}: AttackFormOptions): AttackFormState {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const playHaptic = useHaptic();
  const now = getNow(useDependencies().clock);
  const [original] = useState(storedDraft);
  const draftState = useDraft<AttackDraft>(
    isClosing ? { ...original, status: 'closed', endAt: now } : original,
  );
  const { draft } = draftState;
  const errors = validateAttackTimes(draft, now);
  const save = useAction(saveAttackDraft, {
    successMessage: t(isClosing ? 'attack.close.done' : 'common.saved'),
    onSuccess() {
      playHaptic('success');
      goBack();
    },
  });

  function submitDraft(): void {
    if (isAttackDraftValid(draft, now)) {
      void save.runAction(original, draft);
    } else {
      showToast('error', t('attack.errors.checkTimes'));
    }
  }

  return {
    ...draftState,
    now,
    defaultEndAt: original.endAt ?? (original.status === 'open' ? now : draft.startAt),
    startError: errors?.startAt && t(`attack.errors.${errors.startAt}`),
    endError: errors?.endAt && t(`attack.errors.${errors.endAt}`),
    isSaving: save.isRunning,
    submitDraft,
  };
}
