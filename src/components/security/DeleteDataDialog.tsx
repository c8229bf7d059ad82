import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { deleteAllData } from '../../services/journal/deleteAllData';
import { cancelBackupSetup } from '../../stores/backupSetupStore';
import { initializeFlags } from '../../stores/flagsStore';
import type { Dependencies } from '../../types/dependencies';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface DeleteDataDialogProps {
  onClose(): void;
}

function resetApp(dependencies: Dependencies): Promise<void> {
  cancelBackupSetup();
  return deleteAllData(dependencies).finally(() => initializeFlags(dependencies));
}

/** On success the app shows onboarding, which unmounts this dialog. */
export function DeleteDataDialog({ onClose }: DeleteDataDialogProps): ReactNode {
  const { t } = useTranslation();
  const deletion = useAction(resetApp, {
    successMessage: t('deleteData.done'),
    errorMessage: t('deleteData.failed'),
  });

  return (
    <ConfirmDialog
      title={t('deleteData.confirm.title')}
      message={t('deleteData.confirm.message')}
      confirmLabel={t('deleteData.confirm.action')}
      error={deletion.error}
      isRunning={deletion.isRunning}
      onConfirm={() => deletion.runAction()}
      onClose={onClose}
    />
  );
}
