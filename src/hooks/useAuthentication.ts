import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { authenticateUser } from '../stores/appLockStore';
import type { AuthenticationResult } from '../types/security';
import { useAction } from './useAction';

interface Authentication {
  requestAuthentication(): void;
  /** Why the latest attempt was refused. A cancellation has no message. */
  failureMessage: string | undefined;
}

/** Shows the system's prompt, and calls `onAuthenticated` only if it succeeds. */
export function useAuthentication(onAuthenticated?: () => void): Authentication {
  const { t } = useTranslation();
  const [result, setResult] = useState<AuthenticationResult | null>(null);
  const authentication = useAction(authenticateUser, {
    errorMessage: t('security.results.failed'),
    onSuccess(newResult) {
      setResult(newResult);
      if (newResult === 'succeeded') {
        onAuthenticated?.();
      }
    },
  });

  return {
    requestAuthentication() {
      setResult(null);
      void authentication.runAction({
        promptMessage: t('security.prompt'),
        cancelLabel: t('common.cancel'),
      });
    },
    failureMessage:
      result === 'failed' || result === 'notEnrolled' ? t(`security.results.${result}`) : undefined,
  };
}
