import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAuthentication } from '../../hooks/useAuthentication';
import { saveAppLockSetting } from '../../services/security/appLock';
import { revokeAuthentication } from '../../stores/appLockStore';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FieldError } from '../common/FieldError';
import { HintText } from '../common/HintText';
import { SwitchRow } from '../common/SwitchRow';

interface AppLockCardProps {
  isEnabled: boolean;
}

/** Turning the lock on also authenticates, which proves that the user will be able to unlock. */
export function AppLockCard({ isEnabled }: AppLockCardProps): ReactNode {
  const { t } = useTranslation();
  const save = useAction(saveAppLockSetting);
  const { requestAuthentication, failureMessage } = useAuthentication(() =>
    save.runAction(!isEnabled),
  );

  return (
    <Card>
      <SwitchRow
        label={t('security.lock.label')}
        description={t('security.lock.description')}
        value={isEnabled}
        onChange={requestAuthentication}
      />
      <FieldError message={failureMessage} />
      <HintText>{t('security.lock.startHint')}</HintText>
      {isEnabled && (
        <Button
          variant="secondary"
          icon="lock-closed-outline"
          label={t('security.lock.lockNow')}
          onPress={revokeAuthentication}
        />
      )}
    </Card>
  );
}
