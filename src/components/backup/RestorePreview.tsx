import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasJournalRows, summarizeJournal } from '../../domain/journal/summary';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { useProgressAction } from '../../hooks/useProgressAction';
import { loadJournalSummary, restoreJournal } from '../../services/restore/restoreJournal';
import type { Journal } from '../../types/journal';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Notice } from '../common/Notice';
import { QueryView } from '../common/QueryView';
import { ScreenFrame } from '../common/ScreenFrame';
import { TaskProgress } from '../common/TaskProgress';
import { ExportButton } from './ExportButton';
import { JournalComparison } from './JournalComparison';

interface RestorePreviewProps {
  header: ReactNode;
  journal: Journal;
  onPickFile(): void;
  onRestored(): void;
}

/** Compares `journal` with the stored one, and replaces that after a confirmation. */
export function RestorePreview({
  header,
  journal,
  onPickFile,
  onRestored,
}: RestorePreviewProps): ReactNode {
  const { t } = useTranslation();
  const query = useJournalQuery(loadJournalSummary);
  const [isConfirming, setIsConfirming] = useState(false);
  const restore = useProgressAction(
    (dependencies, onProgress) => restoreJournal(dependencies, journal, onProgress),
    { successMessage: t('restore.done'), errorMessage: t('restore.failed'), onSuccess: onRestored },
  );
  const canLoseRows = query.data === undefined || hasJournalRows(query.data);

  function startRestore(): void {
    setIsConfirming(false);
    void restore.runAction();
  }

  const footer =
    restore.progressRatio === null ? (
      <Button
        label={t('restore.action')}
        onPress={canLoseRows ? () => setIsConfirming(true) : startRestore}
      />
    ) : (
      <TaskProgress label={t('restore.progress')} ratio={restore.progressRatio} />
    );

  return (
    <ScreenFrame header={header} footer={footer}>
      <QueryView query={query}>
        {(storedSummary) => (
          <JournalComparison
            storedSummary={storedSummary}
            fileSummary={summarizeJournal(journal)}
          />
        )}
      </QueryView>
      {canLoseRows && !query.isLoading && (
        <Notice tone="warning" message={t('restore.warning')}>
          <ExportButton variant="secondary" label={t('restore.exportFirst')} />
        </Notice>
      )}
      <Button
        variant="plain"
        label={t('restore.pickAnother')}
        isDisabled={restore.isRunning}
        onPress={onPickFile}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('restore.confirm.title')}
          message={t('restore.confirm.message')}
          confirmLabel={t('restore.confirm.action')}
          onConfirm={startRestore}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenFrame>
  );
}
