import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../common/Card';
import { HintText } from '../common/HintText';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';

export function NotificationsCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('settings.notifications.title')}>
      <NotificationPermissionNotice
        grantedContent={<HintText>{t('settings.notifications.on')}</HintText>}
      />
    </Card>
  );
}
