import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  role?: 'checkbox' | 'radio' | 'button';
  /** A selected chip shows a check mark instead. */
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  role = 'checkbox',
  icon,
  isSelected = false,
  isDisabled,
  onPress,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const iconName = isSelected ? 'checkmark' : icon;

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.chip,
        { borderColor: colors.controlBorder },
        isSelected && { borderColor: colors.accentText, backgroundColor: colors.accentTint },
      ]}
    >
      <Row gap="xs" style={styles.content}>
        {iconName && <Icon name={iconName} size={16} />}
        <AppText variant="small" color={isSelected ? 'accentText' : 'text'}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    borderRadius: MIN_TOUCH_TARGET / 2,
    borderWidth: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  content: { justifyContent: 'center' },
});
