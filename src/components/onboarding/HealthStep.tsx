import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { listUsedHealthTypes } from '../../domain/context/health';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { loadReadableTypes } from '../../services/context/healthReads';
import { requestHealthPermission } from '../../services/context/healthSettings';
import type { HealthDataType } from '../../types/health';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconList } from '../common/IconList';
import { PermissionStep } from './PermissionStep';
import type { StepProps } from './StepLayout';
import { UnavailableStep } from './UnavailableStep';

const TYPE_ICONS: Record<HealthDataType, IconName> = {
  sleep: 'moon-outline',
  hrv: 'pulse-outline',
  restingHr: 'heart-outline',
  wristTemperature: 'thermometer-outline',
  activeEnergy: 'flame-outline',
  workouts: 'walk-outline',
  menstrualFlow: 'water-outline',
};

export function HealthStep(stepProps: StepProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useDependencies().health;
  const { cycleMode } = useSettings();
  const storeName = useHealthStoreName();
  const { data: readableTypes } = useJournalQuery(loadReadableTypes);
  const heading = { icon: 'heart-outline', title: t('dataSources.health.step.title') } as const;

  if (readableTypes === null) {
    const message = t(`dataSources.health.unavailable.${store}`);
    return <UnavailableStep {...stepProps} {...heading} message={message} />;
  }
  return (
    <PermissionStep
      {...stepProps}
      {...heading}
      message={t('dataSources.health.step.message', { storeName })}
      requestLabel={t('dataSources.health.allow')}
      requestPermission={requestHealthPermission}
    >
      <Card>
        <IconList
          items={listUsedHealthTypes(cycleMode).map((type) => ({
            icon: TYPE_ICONS[type],
            label: t(`dataSources.health.types.${type}`),
          }))}
        />
      </Card>
    </PermissionStep>
  );
}
