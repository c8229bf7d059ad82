import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'textOnAccent',
  secondary: 'accentText',
  danger: 'dangerText',
  plain: 'accentText',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  /** Replaces `label` for the screen reader where the visible text needs its surroundings. */
  accessibilityLabel?: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  onPress(): void;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isDisabled = false,
  onPress,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  const isOutlined = variant === 'secondary' || variant === 'danger';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'plain' && styles.plain,
        isOutlined && { borderWidth: 1, borderColor: colors[labelColor] },
      ]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={[colors.accent, colors.accentGradientEnd]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Row style={styles.content}>
        {icon && <Icon name={icon} size={20} color={labelColor} />}
        <AppText isStrong color={labelColor} align="center">
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  plain: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: SPACING.sm },
  content: { justifyContent: 'center' },
});
