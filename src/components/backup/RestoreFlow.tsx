import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRestoreFile } from '../../hooks/useRestoreFile';
import { ScreenHeader } from '../common/ScreenHeader';
import { RestoreFileStep } from './RestoreFileStep';
import { RestorePreview } from './RestorePreview';

interface RestoreFlowProps {
  onBack(): void;
  onRestored(): void;
}

/** It needs no navigator, so onboarding can show it too. */
export function RestoreFlow({ onBack, onRestored }: RestoreFlowProps): ReactNode {
  const { t } = useTranslation();
  const control = useRestoreFile();
  const header = <ScreenHeader title={t('menu.routes.Restore.label')} onBack={onBack} />;

  return control.journal === null ? (
    <RestoreFileStep header={header} control={control} />
  ) : (
    <RestorePreview
      header={header}
      journal={control.journal}
      onPickFile={control.pickFile}
      onRestored={onRestored}
    />
  );
}
