import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { answerGap, loadUnansweredGap } from '../../services/tracking/journalGaps';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { QueryView } from '../common/QueryView';

export function JournalGapNotice(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const query = useJournalQuery(loadUnansweredGap);
  const answer = useAction(answerGap, { successMessage: t('common.saved') });

  return (
    <QueryView query={query} isLoadingHidden>
      {(gap) =>
        gap && (
          <Notice
            title={t('tracking.gap.title')}
            message={t('tracking.gap.message', {
              startDate: formatDate(gap.startDate),
              endDate: formatDate(gap.endDate),
            })}
          >
            <Button
              variant="secondary"
              label={t('tracking.gap.attackFree')}
              onPress={() => answer.runAction(gap, true)}
            />
            <Button
              variant="plain"
              label={t('tracking.gap.untracked')}
              onPress={() => answer.runAction(gap, false)}
            />
          </Notice>
        )
      }
    </QueryView>
  );
}
