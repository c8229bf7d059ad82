import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type FailureSource, useFailureStore } from '../../stores/failureStore';
import { Notice } from '../common/Notice';

/** Shows why a background job failed, until a later run succeeds. */
export function FailureNotices(): ReactNode {
  const { t } = useTranslation();
  const errorsBySource = useFailureStore();

  return Object.entries(errorsBySource).map(
    ([source, error]) =>
      error && (
        <Notice
          key={source}
          tone="warning"
          title={t(`errors.background.${source as FailureSource}`)}
          message={t('errors.backgroundRetry', { cause: error.message })}
        />
      ),
  );
}
