import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../contexts/DependenciesContext';
import { getNow } from '../domain/instants';
import { type DraftErrors, hasErrors } from '../domain/treatments/validation';
import type { Dependencies } from '../types/dependencies';
import type { Instant } from '../types/primitives';
import { showToast } from './showToast';
import { useAction } from './useAction';
import { useAppNavigation } from './useAppNavigation';
import { type DraftState, useDraft } from './useDraft';
import { useHaptic } from './useHaptic';

interface TreatmentFormOptions<Draft> {
  initialDraft: Draft;
  validateDraft(draft: Draft, now: Instant): DraftErrors<Draft>;
  saveDraft(dependencies: Dependencies, draft: Draft): Promise<void>;
}

export interface TreatmentFormState<Draft> extends DraftState<Draft> {
  /** Returns undefined until the first attempt to save. */
  getFieldError(field: keyof Draft): string | undefined;
  isSaving: boolean;
  /** Saves a valid draft and leaves the screen. */
  submitDraft(): void;
}

/** The state of the medication, intake, schedule and injection forms. */
export function useTreatmentForm<Draft extends object>({
  initialDraft,
  validateDraft,
  saveDraft,
}: TreatmentFormOptions<Draft>): TreatmentFormState<Draft> {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const { clock } = useDependencies();
  const playHaptic = useHaptic();
  const draftState = useDraft(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const save = useAction(saveDraft, {
    successMessage: t('common.saved'),
    onSuccess() {
      playHaptic('success');
      goBack();
    },
  });

  function findErrors(): DraftErrors<Draft> {
    return validateDraft(draftState.draft, getNow(clock));
  }

  function getFieldError(field: keyof Draft): string | undefined {
    const errorCode = isSubmitted ? findErrors()[field] : undefined;
    return errorCode === undefined ? undefined : t(`treatments.errors.${errorCode}`);
  }

  function submitDraft(): void {
    setIsSubmitted(true);
    if (hasErrors(findErrors())) {
      showToast('error', t('treatments.checkFields'));
    } else {
      void save.runAction(draftState.draft);
    }
  }

  return { ...draftState, getFieldError, isSaving: save.isRunning, submitDraft };
}
