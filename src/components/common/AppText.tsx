import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorName, FONT_FAMILIES, TEXT_STYLES } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  isStrong?: boolean;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  isStrong = false,
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        isStrong && { fontFamily: FONT_FAMILIES.semiBold },
        style,
      ]}
    />
  );
}
