import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, RADIUS } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

interface ProgressBarProps {
  label: string;
  /** Clamped to [0, 1]. */
  ratio: number;
  color?: ColorName;
}

export function ProgressBar({ label, ratio, color = 'accent' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(ratio, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.divider }]}
    >
      <View style={[styles.bar, { backgroundColor: colors[color], width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.round },
});
