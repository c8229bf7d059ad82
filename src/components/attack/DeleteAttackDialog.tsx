import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { deleteAttack } from '../../services/attacks/deleteAttack';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

interface DeleteAttackDialogProps {
  attackId: string;
  intakeCount: number;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteAttackDialog({
  attackId,
  intakeCount,
  onDeleted,
  onClose,
}: DeleteAttackDialogProps): ReactNode {
  const { t } = useTranslation();
  const deletion = useAction(deleteAttack, {
    successMessage: t('attack.delete.done'),
    onSuccess: onDeleted,
  });
  const hasIntakes = intakeCount > 0;

  function renderDeleteButton(label: string, shouldDeleteIntakes: boolean): ReactNode {
    return (
      <Button
        variant="danger"
        label={label}
        isDisabled={deletion.isRunning}
        onPress={() => deletion.runAction(attackId, { shouldDeleteIntakes })}
      />
    );
  }

  return (
    <Dialog title={t('attack.delete.title')} error={deletion.error} onClose={onClose}>
      <AppText>{t('attack.delete.message')}</AppText>
      {hasIntakes && <AppText>{t('attack.delete.intakes', { count: intakeCount })}</AppText>}
      {renderDeleteButton(t(hasIntakes ? 'attack.delete.keepIntakes' : 'common.delete'), false)}
      {hasIntakes && renderDeleteButton(t('attack.delete.withIntakes'), true)}
      <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
