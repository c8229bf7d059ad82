import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { RestoreFlow } from '../backup/RestoreFlow';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconList } from '../common/IconList';
import { StepLayout, type StepProps } from './StepLayout';

export function StorageStep({ header, onNext }: StepProps): ReactNode {
  const { t } = useTranslation();
  const [isRestoring, setIsRestoring] = useState(false);
  useHardwareBack(isRestoring, () => setIsRestoring(false));

  if (isRestoring) {
    return <RestoreFlow onBack={() => setIsRestoring(false)} onRestored={onNext} />;
  }
  return (
    <StepLayout
      header={header}
      icon="phone-portrait-outline"
      title={t('backup.onboarding.title')}
      message={t('backup.onboarding.message')}
      footer={
        <>
          <Button label={t('common.continue')} onPress={onNext} />
          <Button
            variant="plain"
            label={t('backup.onboarding.restore')}
            onPress={() => setIsRestoring(true)}
          />
        </>
      }
    >
      <Card>
        <IconList
          items={[{ icon: 'cloud-upload-outline', label: t('backup.onboarding.advice') }]}
        />
      </Card>
    </StepLayout>
  );
}
