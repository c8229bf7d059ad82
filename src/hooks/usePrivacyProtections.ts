import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { applyPrivacyProtections } from '../services/security/applyPrivacyProtections';
import { useAction } from './useAction';

/** Applies the protections whenever the app becomes active, which also retries a failure. */
export function usePrivacyProtections(isActive: boolean): void {
  const { t } = useTranslation();
  const protection = useAction(applyPrivacyProtections, {
    errorMessage: t('security.protectionFailed'),
  });
  const applyProtections = useEffectEvent(protection.runAction);

  useEffect(() => {
    if (isActive) {
      void applyProtections();
    }
  }, [isActive]);
}
