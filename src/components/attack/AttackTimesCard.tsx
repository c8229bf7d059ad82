import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../contexts/SettingsContext';
import { moveDraftStart } from '../../domain/attacks/draft';
import { getInstantDate } from '../../domain/instants';
import type { AttackFormState } from '../../hooks/useAttackForm';
import { useFormatter } from '../../hooks/useFormatter';
import { Card } from '../common/Card';
import { InstantField } from '../common/InstantField';
import { SwitchRow } from '../common/SwitchRow';
import { AttackEndField } from './AttackEndField';

interface AttackTimesCardProps {
  form: AttackFormState;
  canBeOpen: boolean;
}

export function AttackTimesCard({ form, canBeOpen }: AttackTimesCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { journalStartDate } = useSettings();
  const { draft, updateDraft } = form;
  const startDate = getInstantDate(draft.startAt);

  return (
    <Card title={t('attack.times.title')}>
      <InstantField
        label={t('attack.times.start')}
        value={draft.startAt}
        error={form.startError}
        onChange={(startAt) => updateDraft(moveDraftStart(draft, startAt))}
      />
      <AttackEndField
        times={draft}
        defaultEndAt={form.defaultEndAt}
        canBeOpen={canBeOpen}
        error={form.endError}
        onChange={updateDraft}
      />
      {startDate < journalStartDate && (
        <SwitchRow
          label={t('attack.times.moveJournalStart', { date: formatDate(startDate) })}
          description={t('attack.times.moveJournalStartHint')}
          value={draft.shouldMoveJournalStart}
          onChange={(shouldMoveJournalStart) => updateDraft({ shouldMoveJournalStart })}
        />
      )}
    </Card>
  );
}
