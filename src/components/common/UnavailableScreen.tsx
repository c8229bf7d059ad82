import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from './Button';
import { DetailScreen } from './DetailScreen';
import { EmptyState } from './EmptyState';

interface UnavailableScreenProps {
  title: string;
  message: string;
}

/** Replaces a form whose record was deleted or no longer applies, as after a stale reminder. */
export function UnavailableScreen({ title, message }: UnavailableScreenProps): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  return (
    <DetailScreen title={title}>
      <EmptyState icon="information-circle-outline" title={message}>
        <Button variant="secondary" label={t('common.continue')} onPress={goBack} />
      </EmptyState>
    </DetailScreen>
  );
}
