import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';
import { useAuthentication } from '../../hooks/useAuthentication';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { StartButton } from '../attack/StartButton';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { EmptyState } from '../common/EmptyState';
import { FieldError } from '../common/FieldError';
import { Logo } from '../common/Logo';
import { ScreenFrame } from '../common/ScreenFrame';

interface LockScreenProps {
  /** The start confirmation lasts until this turns false. */
  isActive: boolean;
}

/** The confirmation is the same whether or not an attack was already open, so it reveals nothing. */
function LockedStart(): ReactNode {
  const { t } = useTranslation();
  const [hasStarted, setHasStarted] = useState(false);

  if (!hasStarted) {
    return <StartButton onStarted={() => setHasStarted(true)} />;
  }
  return (
    <Card>
      <EmptyState
        icon="checkmark-circle-outline"
        title={t('attack.start.done')}
        message={t('security.startedHint')}
      />
    </Card>
  );
}

/** The system's prompt never opens by itself: it would cover the start button. */
export function LockScreen({ isActive }: LockScreenProps): ReactNode {
  const { t } = useTranslation();
  const { requestAuthentication, failureMessage } = useAuthentication();
  useHardwareBack(true, BackHandler.exitApp);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ScreenFrame
      footer={
        <>
          <FieldError message={failureMessage} />
          <Button
            variant="secondary"
            icon="lock-open-outline"
            label={t('security.unlock')}
            onPress={requestAuthentication}
          />
        </>
      }
    >
      <Column gap="xxl" style={styles.content}>
        <Logo />
        {isActive && <LockedStart />}
      </Column>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
