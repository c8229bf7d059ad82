import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { confirmNewAttack, confirmSameAttack } from '../../services/attacks/answerStartRequest';
import type { Attack, StartRequest } from '../../types/attack';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { EarlierAttackEndDialog } from './EarlierAttackEndDialog';

interface StartRequestNoticeProps {
  request: StartRequest;
  /** Null if the attack was closed or deleted after the request. */
  openAttack: Attack | null;
}

export function StartRequestNotice({ request, openAttack }: StartRequestNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const [isAskingEnd, setIsAskingEnd] = useState(false);
  const sameAttack = useAction(confirmSameAttack);
  const newAttack = useAction(confirmNewAttack, { successMessage: t('common.saved') });

  return (
    <Notice
      tone="warning"
      title={t('attack.request.title')}
      message={t('attack.request.message', { dateTime: formatDateTime(request.requestedAt) })}
    >
      <Button
        variant="secondary"
        label={t('attack.request.same')}
        onPress={() => sameAttack.runAction(request)}
      />
      <Button
        variant="secondary"
        label={t('attack.request.new')}
        isDisabled={newAttack.isRunning}
        onPress={() => (openAttack ? setIsAskingEnd(true) : newAttack.runAction(request, null))}
      />
      {isAskingEnd && openAttack && (
        <EarlierAttackEndDialog
          startInstants={[openAttack.startAt, request.requestedAt]}
          error={newAttack.error}
          isRunning={newAttack.isRunning}
          onConfirm={(endAt) => newAttack.runAction(request, endAt)}
          onClose={() => setIsAskingEnd(false)}
        />
      )}
    </Notice>
  );
}
