import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useFlags } from '../../hooks/useFlags';
import { acceptDisclaimer } from '../../services/settings/acceptDisclaimer';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { IconList } from '../common/IconList';
import { Logo } from '../common/Logo';
import { Notice } from '../common/Notice';
import { ScreenFrame } from '../common/ScreenFrame';
import { LanguageControl } from '../settings/LanguageControl';

interface WelcomeStepProps {
  onNext(): void;
}

export function WelcomeStep({ onNext }: WelcomeStepProps): ReactNode {
  const { t } = useTranslation();
  const { setFlags } = useFlags();
  const acceptance = useAction(acceptDisclaimer, { onSuccess: onNext });

  function handleAccept(): void {
    setFlags({ isOnboardingInProgress: true });
    void acceptance.runAction();
  }

  return (
    <ScreenFrame footer={<Button label={t('onboarding.welcome.accept')} onPress={handleAccept} />}>
      <Column gap="lg" style={styles.content}>
        <Logo />
        <LanguageControl />
        <Card>
          <IconList
            items={[
              { icon: 'flash-outline', label: t('onboarding.welcome.log') },
              { icon: 'bar-chart-outline', label: t('onboarding.welcome.analyze') },
              { icon: 'document-text-outline', label: t('onboarding.welcome.report') },
            ]}
          />
        </Card>
        <Notice message={t('common.disclaimer')} />
      </Column>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACING.sm },
});
