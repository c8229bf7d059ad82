import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupOverview } from '../../src/components/backup/BackupOverview';
import { BackupSetupForm } from '../../src/components/backup/BackupSetupForm';
import { DisableBackupRow } from '../../src/components/backup/DisableBackupRow';
import { DetailScreen } from '../../src/components/common/DetailScreen';
import { QueryView } from '../../src/components/common/QueryView';
import { useJournalQuery } from '../../src/hooks/useJournalQuery';
import { loadBackupStatus } from '../../src/services/backup/backupStatus';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useJournalQuery(loadBackupStatus);
  const status = query.data;

  if (status === undefined || query.error) {
    return (
      <DetailScreen title={t('menu.routes.Backup.label')}>
        <QueryView query={query} />
        {/* With an unreadable key, turning backup off is the way to a new setup. */}
        {query.error && <DisableBackupRow />}
      </DetailScreen>
    );
  }
  return status.mode === 'on' ? (
    <BackupOverview status={status} />
  ) : (
    <BackupSetupForm isKeyMissing={status.mode === 'keyMissing'} />
  );
}
