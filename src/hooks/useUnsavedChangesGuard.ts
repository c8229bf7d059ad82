import { useEffect, useState } from 'react';
import { registerUnsavedDraft } from '../stores/unsavedDraftStore';
import { useAppNavigation } from './useAppNavigation';
import { useHardwareBack } from './useHardwareBack';

interface UnsavedChangesGuard {
  isConfirming: boolean;
  requestBack(): void;
  cancelBack(): void;
  confirmBack(): void;
}

/** Makes the header's back button and Android's back action ask before dropping a draft. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const { goBack } = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  useHardwareBack(hasUnsavedChanges, () => setIsConfirming(true));
  useEffect(() => (hasUnsavedChanges ? registerUnsavedDraft() : undefined), [hasUnsavedChanges]);

  return {
    isConfirming,
    requestBack: () => (hasUnsavedChanges ? setIsConfirming(true) : goBack()),
    cancelBack: () => setIsConfirming(false),
    confirmBack() {
      setIsConfirming(false);
      goBack();
    },
  };
}
