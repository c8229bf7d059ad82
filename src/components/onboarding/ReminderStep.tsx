import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestNotificationPermission } from '../../services/settings/notificationPermission';
import { Card } from '../common/Card';
import { IconList } from '../common/IconList';
import { PermissionStep } from './PermissionStep';
import type { StepProps } from './StepLayout';

export function ReminderStep(stepProps: StepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PermissionStep
      {...stepProps}
      icon="notifications-outline"
      title={t('onboarding.reminders.title')}
      message={t('onboarding.reminders.message')}
      requestLabel={t('settings.notifications.allow')}
      requestPermission={requestNotificationPermission}
    >
      <Card>
        <IconList
          items={[
            { icon: 'time-outline', label: t('onboarding.reminders.attack') },
            { icon: 'medkit-outline', label: t('onboarding.reminders.treatment') },
          ]}
        />
      </Card>
    </PermissionStep>
  );
}
