import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { type StepContentProps, StepLayout, type StepProps } from './StepLayout';

/** Replaces a permission step whose data source this phone or build lacks. */
export function UnavailableStep({
  onNext,
  ...layoutProps
}: StepProps & StepContentProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StepLayout
      {...layoutProps}
      footer={<Button label={t('common.continue')} onPress={onNext} />}
    />
  );
}
