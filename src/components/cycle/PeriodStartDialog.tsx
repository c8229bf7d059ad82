import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findConflictingStart } from '../../domain/cycle/periodStarts';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import { useToday } from '../../hooks/useNow';
import { deletePeriodStart, savePeriodStart } from '../../services/cycle/periodStarts';
import type { PeriodStart } from '../../types/context';
import { Button } from '../common/Button';
import { DateField } from '../common/DateField';
import { Dialog } from '../common/Dialog';
import { HintText } from '../common/HintText';

interface PeriodStartDialogProps {
  /** Null to add a period start. */
  storedStart: PeriodStart | null;
  periodStarts: PeriodStart[];
  onClose(): void;
}

export function PeriodStartDialog({
  storedStart,
  periodStarts,
  onClose,
}: PeriodStartDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const storeName = useHealthStoreName();
  const today = useToday();
  const [date, setDate] = useState(storedStart?.date ?? today);
  const save = useAction(savePeriodStart, {
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });
  const deletion = useAction(deletePeriodStart, {
    successMessage: t('cycle.periods.deleted'),
    onSuccess: onClose,
  });
  const otherStarts = periodStarts.filter((start) => start.date !== storedStart?.date);
  const conflict = findConflictingStart(otherStarts, date);

  return (
    <Dialog
      title={t(storedStart ? 'cycle.periods.edit' : 'cycle.periods.add')}
      error={save.error ?? deletion.error}
      onClose={onClose}
    >
      <DateField
        label={t('cycle.periods.firstDay')}
        value={date}
        maximumDate={today}
        error={conflict && t('cycle.periods.conflict', { date: formatDate(conflict.date, 'long') })}
        onChange={setDate}
      />
      {storedStart?.source === 'health' && (
        <HintText>{t('cycle.periods.fromStore', { storeName })}</HintText>
      )}
      <Button
        label={t('common.save')}
        isDisabled={conflict !== undefined || save.isRunning}
        onPress={() => save.runAction(date, storedStart?.date)}
      />
      {storedStart && (
        <Button
          variant="danger"
          label={t('common.delete')}
          onPress={() => deletion.runAction(storedStart.date)}
        />
      )}
    </Dialog>
  );
}
