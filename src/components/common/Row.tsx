import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../constants/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  isWrapping?: boolean;
}

export function Row({ gap = 'sm', isWrapping = false, style, ...viewProps }: RowProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[styles.row, isWrapping && styles.wrapping, { gap: SPACING[gap] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
