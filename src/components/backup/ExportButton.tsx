import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProgressAction } from '../../hooks/useProgressAction';
import { exportJournal } from '../../services/export/exportJournal';
import { Button } from '../common/Button';
import { TaskProgress } from '../common/TaskProgress';

interface ExportButtonProps {
  label: string;
  variant: 'primary' | 'secondary';
}

export function ExportButton({ label, variant }: ExportButtonProps): ReactNode {
  const { t } = useTranslation();
  const { runAction, progressRatio } = useProgressAction(exportJournal, {
    errorMessage: t('dataExport.failed'),
  });

  return progressRatio === null ? (
    <Button variant={variant} icon="share-outline" label={label} onPress={() => runAction()} />
  ) : (
    <TaskProgress label={t('dataExport.progress')} ratio={progressRatio} />
  );
}
