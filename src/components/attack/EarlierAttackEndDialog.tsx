import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { validateAttackTimes } from '../../domain/attacks/validation';
import { getElapsedMs } from '../../domain/instants';
import { useFormatter } from '../../hooks/useFormatter';
import type { Instant } from '../../types/primitives';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { HintText } from '../common/HintText';
import { AttackEndField } from './AttackEndField';

const ERROR_KEYS = {
  endBeforeStart: 'attack.errors.endBeforeStart',
  endInFuture: 'attack.errors.endAfterNextStart',
} as const;

interface EarlierAttackEndDialogProps {
  /** The starts of the two attacks, in any order. */
  startInstants: [Instant, Instant];
  error: Error | null;
  isRunning: boolean;
  onConfirm(endAt: Instant | null): void;
  onClose(): void;
}

export function EarlierAttackEndDialog({
  startInstants: [first, second],
  error,
  isRunning,
  onConfirm,
  onClose,
}: EarlierAttackEndDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const [startAt, nextStartAt] =
    getElapsedMs(first, second) >= 0 ? [first, second] : [second, first];
  const [endAt, setEndAt] = useState<Instant | null>(nextStartAt);
  const endError = validateAttackTimes({ startAt, endAt }, nextStartAt)?.endAt;

  return (
    <Dialog title={t('attack.request.earlierEnd')} error={error} onClose={onClose}>
      <HintText>{t('attack.startedAt', { dateTime: formatDateTime(startAt) })}</HintText>
      <AttackEndField
        times={{ startAt, endAt, status: 'closed' }}
        defaultEndAt={nextStartAt}
        error={endError && t(ERROR_KEYS[endError])}
        onChange={(changes) => setEndAt(changes.endAt)}
      />
      <Button
        label={t('common.save')}
        isDisabled={endError !== undefined || isRunning}
        onPress={() => onConfirm(endAt)}
      />
    </Dialog>
  );
}
