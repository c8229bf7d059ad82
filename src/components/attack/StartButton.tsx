import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useAction } from '../../hooks/useAction';
import { useHaptic } from '../../hooks/useHaptic';
import { startAttackInApp } from '../../services/attacks/startAttack';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface StartButtonProps {
  onStarted?(): void;
}

export function StartButton({ onStarted }: StartButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const playHaptic = useHaptic();
  const start = useAction(startAttackInApp, {
    errorMessage: t('attack.start.failed'),
    onSuccess() {
      playHaptic('success');
      AccessibilityInfo.announceForAccessibility(t('attack.start.done'));
      onStarted?.();
    },
  });

  return (
    <Touchable
      aria-label={t('attack.start.action')}
      accessibilityHint={t('attack.start.hint')}
      onPress={() => start.runAction()}
      style={styles.button}
    >
      <LinearGradient
        colors={[colors.accent, colors.accentGradientEnd]}
        style={StyleSheet.absoluteFill}
      />
      <Icon name="flash" size={32} color="textOnAccent" />
      <AppText variant="title" color="textOnAccent" align="center">
        {t('attack.start.action')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 128,
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
