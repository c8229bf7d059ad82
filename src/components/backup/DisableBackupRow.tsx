import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { disableBackup } from '../../services/backup/backupSetup';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { LinkRow } from '../common/LinkRow';

export function DisableBackupRow(): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const disable = useAction(disableBackup, { successMessage: t('backup.disable.done') });

  return (
    <>
      <LinkRow
        icon="cloud-offline-outline"
        color="dangerText"
        label={t('backup.disable.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('backup.disable.title')}
          message={t('backup.disable.message')}
          confirmLabel={t('backup.disable.confirm')}
          error={disable.error}
          isRunning={disable.isRunning}
          onConfirm={() => disable.runAction()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
