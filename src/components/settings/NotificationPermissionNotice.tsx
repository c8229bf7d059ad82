import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import {
  loadNotificationPermission,
  requestNotificationPermission,
} from '../../services/settings/notificationPermission';
import { Notice } from '../common/Notice';
import { PermissionButton } from '../common/PermissionButton';
import { QueryView } from '../common/QueryView';

interface NotificationPermissionNoticeProps {
  /** Shown in place of the notice when notifications are allowed. */
  grantedContent?: ReactNode;
}

export function NotificationPermissionNotice({
  grantedContent,
}: NotificationPermissionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const query = useJournalQuery(loadNotificationPermission);

  return (
    <QueryView query={query} isLoadingHidden>
      {(status) =>
        status === 'granted' ? (
          grantedContent
        ) : (
          <Notice tone="warning" message={t('settings.notifications.off')}>
            <PermissionButton
              label={t('settings.notifications.allow')}
              status={status}
              requestPermission={requestNotificationPermission}
            />
          </Notice>
        )
      }
    </QueryView>
  );
}
