import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RETAINED_BACKUP_COUNT } from '../../constants/backup';
import { useFormatter } from '../../hooks/useFormatter';
import type { BackupStatus } from '../../services/backup/backupStatus';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { HintText } from '../common/HintText';
import { ValueRow } from '../common/ValueRow';

interface BackupStatusCardProps {
  status: BackupStatus;
}

export function BackupStatusCard({ status }: BackupStatusCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { directory, lastBackupAt, lastSharedAt, failureMessage } = status;

  if (directory === null) {
    return (
      <Card
        title={t('backup.status.title')}
        accessory={<Badge label={t('backup.status.manual')} />}
      >
        <ValueRow
          label={t('backup.status.lastShared')}
          value={lastSharedAt ? formatDateTime(lastSharedAt) : t('backup.status.never')}
        />
        <Divider />
        <HintText>{t('backup.status.manualHint')}</HintText>
      </Card>
    );
  }

  const badge =
    failureMessage === null ? (
      <Badge tone="success" icon="checkmark" label={t('backup.status.automatic')} />
    ) : (
      <Badge tone="danger" label={t('backup.status.failing')} />
    );
  return (
    <Card title={t('backup.status.title')} accessory={badge}>
      <ValueRow
        label={t('backup.status.lastBackup')}
        value={lastBackupAt ? formatDateTime(lastBackupAt) : t('backup.status.never')}
      />
      {directory.name !== null && (
        <ValueRow label={t('backup.status.directory')} value={directory.name} />
      )}
      <Divider />
      <HintText>{t('backup.status.automaticHint', { fileCount: RETAINED_BACKUP_COUNT })}</HintText>
    </Card>
  );
}
