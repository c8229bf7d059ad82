import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../contexts/DependenciesContext';
import { requestLocationPermission } from '../../services/context/weatherSettings';
import { Card } from '../common/Card';
import { IconList } from '../common/IconList';
import { PermissionStep } from './PermissionStep';
import type { StepProps } from './StepLayout';
import { UnavailableStep } from './UnavailableStep';

export function LocationStep(stepProps: StepProps): ReactNode {
  const { t } = useTranslation();
  const { isConfigured } = useDependencies().weather;
  const heading = {
    icon: 'partly-sunny-outline',
    title: t('dataSources.weather.step.title'),
  } as const;

  if (!isConfigured) {
    const message = t('context.missing.reasons.weatherUnconfigured');
    return <UnavailableStep {...stepProps} {...heading} message={message} />;
  }
  return (
    <PermissionStep
      {...stepProps}
      {...heading}
      message={t('dataSources.weather.step.message')}
      requestLabel={t('dataSources.weather.allow')}
      requestPermission={requestLocationPermission}
    >
      <Card>
        <IconList
          items={[
            { icon: 'navigate-outline', label: t('dataSources.weather.privacy') },
            { icon: 'eye-off-outline', label: t('dataSources.weather.step.noHistory') },
          ]}
        />
      </Card>
    </PermissionStep>
  );
}
