import type { TextStyle, ViewStyle } from 'react-native';
import { RADIUS, SPACING, type ThemeColors } from '../../constants/theme';

/** The box that text fields and pickers share. */
export function getInputStyle(colors: ThemeColors, hasError = false): ViewStyle & TextStyle {
  return {
    minHeight: 48,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: hasError ? colors.dangerText : colors.controlBorder,
    backgroundColor: colors.surface,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  };
}
