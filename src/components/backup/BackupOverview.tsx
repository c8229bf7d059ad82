import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProgressAction } from '../../hooks/useProgressAction';
import { changeBackupDirectory } from '../../services/backup/backupSetup';
import type { BackupStatus } from '../../services/backup/backupStatus';
import { createBackup, shareBackup } from '../../services/backup/createBackup';
import { useBackupSetupStore } from '../../stores/backupSetupStore';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DetailScreen } from '../common/DetailScreen';
import { Divider } from '../common/Divider';
import { LinkRow } from '../common/LinkRow';
import { Notice } from '../common/Notice';
import { TaskProgress } from '../common/TaskProgress';
import { BackupStatusCard } from './BackupStatusCard';
import { DisableBackupRow } from './DisableBackupRow';

interface BackupOverviewProps {
  status: BackupStatus;
}

/** The Backup screen while this device has a key. */
export function BackupOverview({ status }: BackupOverviewProps): ReactNode {
  const { t } = useTranslation();
  const errorMessage = t('backup.failed');
  const backup = useProgressAction(createBackup, {
    errorMessage,
    successMessage: t('backup.done'),
  });
  const share = useProgressAction(shareBackup, { errorMessage });
  const directoryChange = useProgressAction(changeBackupDirectory, { errorMessage });
  const setupRatio = useBackupSetupStore((state) => state.progressRatio);
  const progressRatio =
    setupRatio ?? backup.progressRatio ?? share.progressRatio ?? directoryChange.progressRatio;
  const hasDirectory = status.directory !== null;

  const mainButton = hasDirectory ? (
    <Button
      icon="cloud-upload-outline"
      label={t('backup.now')}
      onPress={() => backup.runAction()}
    />
  ) : (
    <Button icon="share-outline" label={t('backup.share')} onPress={() => share.runAction()} />
  );
  const footer =
    progressRatio === null ? (
      mainButton
    ) : (
      <TaskProgress label={t('backup.progress')} ratio={progressRatio} />
    );

  return (
    <DetailScreen title={t('menu.routes.Backup.label')} footer={footer}>
      {status.failureMessage !== null && (
        <Notice
          tone="danger"
          title={t('backup.notices.failed.title')}
          message={t('backup.failureAdvice', { cause: status.failureMessage })}
        />
      )}
      <BackupStatusCard status={status} />
      <Card>
        <LinkRow
          icon="folder-open-outline"
          label={t(hasDirectory ? 'backup.changeDirectory' : 'backup.chooseDirectory')}
          onPress={() => directoryChange.runAction()}
        />
        {hasDirectory && (
          <LinkRow
            icon="share-outline"
            label={t('backup.share')}
            onPress={() => share.runAction()}
          />
        )}
        <Divider />
        <DisableBackupRow />
      </Card>
    </DetailScreen>
  );
}
