import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { loadBackupNotice, postponeBackupSuggestion } from '../../services/backup/backupNotice';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { QueryView } from '../common/QueryView';

export function BackupNotice(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const query = useJournalQuery(loadBackupNotice);
  const postponement = useAction(postponeBackupSuggestion);
  const isSuggestion = query.data === 'setupSuggested' || query.data === 'shareSuggested';

  return (
    <QueryView query={query} isLoadingHidden>
      {(kind) =>
        kind && (
          <Notice
            tone={isSuggestion ? 'neutral' : 'warning'}
            title={t(`backup.notices.${kind}.title`)}
            message={t(`backup.notices.${kind}.message`)}
          >
            <Button
              variant="secondary"
              label={t(`backup.notices.${kind}.action`)}
              onPress={() => navigate('Backup')}
            />
            {isSuggestion && (
              <Button
                variant="plain"
                label={t('backup.postpone')}
                onPress={() => postponement.runAction()}
              />
            )}
          </Notice>
        )
      }
    </QueryView>
  );
}
