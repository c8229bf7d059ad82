import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  error?: Error | null;
  isRunning?: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  error,
  isRunning,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={title} error={error} onClose={onClose}>
      <AppText>{message}</AppText>
      <Button variant="danger" label={confirmLabel} isDisabled={isRunning} onPress={onConfirm} />
      <Button variant="plain" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
