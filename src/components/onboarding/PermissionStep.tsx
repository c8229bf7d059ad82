import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import type { Dependencies } from '../../types/dependencies';
import { Button } from '../common/Button';
import { type StepContentProps, StepLayout, type StepProps } from './StepLayout';

interface PermissionStepProps extends StepProps, StepContentProps {
  requestLabel: string;
  requestPermission(dependencies: Dependencies): Promise<unknown>;
}

/** Explains a permission, and goes on whether the user grants, refuses or skips it. */
export function PermissionStep({
  requestLabel,
  requestPermission,
  onNext,
  ...layoutProps
}: PermissionStepProps): ReactNode {
  const { t } = useTranslation();
  const request = useAction(requestPermission, {
    errorMessage: t('common.permissionFailed'),
    onSuccess: onNext,
  });

  return (
    <StepLayout
      {...layoutProps}
      footer={
        <>
          <Button
            label={requestLabel}
            isDisabled={request.isRunning}
            onPress={() => request.runAction()}
          />
          <Button variant="plain" label={t('onboarding.skip')} onPress={onNext} />
        </>
      }
    />
  );
}
