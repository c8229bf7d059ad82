import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Dependencies } from '../../types/dependencies';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface DeleteRecordButtonProps {
  label: string;
  /** States what the deletion changes. */
  message: string;
  recordId: string;
  deleteRecord(dependencies: Dependencies, recordId: string): Promise<void>;
}

/** Deletes a form's record after confirmation, then leaves the screen. */
export function DeleteRecordButton({
  label,
  message,
  recordId,
  deleteRecord,
}: DeleteRecordButtonProps): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(deleteRecord, {
    successMessage: t('treatments.deleted'),
    onSuccess: goBack,
  });

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={label}
          message={message}
          confirmLabel={t('common.delete')}
          error={deletion.error}
          isRunning={deletion.isRunning}
          onConfirm={() => deletion.runAction(recordId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
