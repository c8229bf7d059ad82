import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { ConfirmDialog } from './ConfirmDialog';
import { type ScreenContentProps, ScreenFrame } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

interface DetailScreenProps extends ScreenContentProps {
  title: string;
  headerAccessory?: ReactNode;
  /** Makes going back ask before the draft is dropped. */
  hasUnsavedChanges?: boolean;
}

/** A screen without the tab bar, left by its back button or Android's back action. */
export function DetailScreen({
  title,
  headerAccessory,
  hasUnsavedChanges = false,
  ...contentProps
}: DetailScreenProps): ReactNode {
  const { t } = useTranslation();
  const guard = useUnsavedChangesGuard(hasUnsavedChanges);

  return (
    <>
      <ScreenFrame
        header={
          <ScreenHeader title={title} accessory={headerAccessory} onBack={guard.requestBack} />
        }
        {...contentProps}
      />
      {guard.isConfirming && (
        <ConfirmDialog
          title={t('common.unsaved.title')}
          message={t('common.unsaved.message')}
          confirmLabel={t('common.unsaved.discard')}
          cancelLabel={t('common.unsaved.keepEditing')}
          onConfirm={guard.confirmBack}
          onClose={guard.cancelBack}
        />
      )}
    </>
  );
}
