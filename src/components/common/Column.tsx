import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACING } from '../../constants/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible = false, style, ...viewProps }: ColumnProps): ReactNode {
  return (
    <View {...viewProps} style={[gap && { gap: SPACING[gap] }, isFlexible && { flex: 1 }, style]} />
  );
}
