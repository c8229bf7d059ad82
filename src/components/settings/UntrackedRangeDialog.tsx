import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useDraft } from '../../hooks/useDraft';
import { useToday } from '../../hooks/useNow';
import { deleteUntrackedRange, saveUntrackedRange } from '../../services/tracking/untrackedRanges';
import type { UntrackedRange } from '../../types/settings';
import { Button } from '../common/Button';
import { DateField } from '../common/DateField';
import { Dialog } from '../common/Dialog';

interface UntrackedRangeDialogProps {
  /** Null to add a range. */
  storedRange: UntrackedRange | null;
  onClose(): void;
}

export function UntrackedRangeDialog({
  storedRange,
  onClose,
}: UntrackedRangeDialogProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { draft, updateDraft } = useDraft(storedRange ?? { startDate: today, endDate: today });
  const actionOptions = { successMessage: t('common.saved'), onSuccess: onClose };
  const save = useAction(saveUntrackedRange, actionOptions);
  const deletion = useAction(deleteUntrackedRange, actionOptions);
  const isReversed = draft.endDate < draft.startDate;

  return (
    <Dialog
      title={t(storedRange ? 'tracking.breaks.edit' : 'tracking.breaks.add')}
      error={save.error ?? deletion.error}
      onClose={onClose}
    >
      <DateField
        label={t('tracking.breaks.firstDay')}
        value={draft.startDate}
        maximumDate={today}
        onChange={(startDate) => updateDraft({ startDate })}
      />
      <DateField
        label={t('tracking.breaks.lastDay')}
        value={draft.endDate}
        maximumDate={today}
        error={isReversed ? t('tracking.breaks.reversed') : undefined}
        onChange={(endDate) => updateDraft({ endDate })}
      />
      <Button
        label={t('common.save')}
        isDisabled={isReversed || save.isRunning}
        onPress={() => save.runAction(draft, storedRange)}
      />
      {storedRange && (
        <Button
          variant="plain"
          label={t('tracking.breaks.remove')}
          onPress={() => deletion.runAction(storedRange)}
        />
      )}
    </Dialog>
  );
}
