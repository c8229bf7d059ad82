import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { type ColorName, RADIUS } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';

const GRADIENT_END_ALPHA = '99';

const SIZES = {
  compact: { diameter: 76, strokeWidth: 7, variant: 'body' },
  large: { diameter: 140, strokeWidth: 10, variant: 'display' },
} as const;

interface ScoreRingProps {
  /** In [0, 1]. */
  ratio: number;
  color: ColorName;
  size: keyof typeof SIZES;
}

/**
 * A gradient disc, with its centre and the unfilled part of its rim painted over in the card's
 * colour. The screen reader skips it: the caller supplies the text alternative.
 */
export function ScoreRing({ ratio, color, size }: ScoreRingProps): ReactNode {
  const { colors } = useTheme();
  const { formatPercent } = useFormatter();
  const { diameter, strokeWidth, variant } = SIZES[size];
  const center = diameter / 2;
  const discRadius = center - styles.disc.inset;
  const rim = { cx: center, cy: center, r: discRadius - strokeWidth / 2 };
  const circumference = 2 * Math.PI * rim.r;

  return (
    <View aria-hidden style={[styles.ring, { width: diameter, height: diameter }]}>
      <LinearGradient
        colors={[colors[color], colors[color] + GRADIENT_END_ALPHA]}
        style={styles.disc}
      />
      <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        <Circle {...rim} r={discRadius - strokeWidth} fill={colors.surface} />
        <G
          fill="none"
          strokeDasharray={[circumference, circumference]}
          strokeDashoffset={(2 - ratio) * circumference}
          transform={`rotate(-90 ${center} ${center})`}
        >
          <Circle {...rim} stroke={colors.surface} strokeWidth={strokeWidth + 2} />
          <Circle {...rim} stroke={colors.divider} strokeWidth={strokeWidth} />
        </G>
      </Svg>
      <AppText variant={variant} isStrong maxFontSizeMultiplier={1.1}>
        {formatPercent(ratio)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // The inset lets the wider stroke cover the disc's antialiased edge.
  disc: { position: 'absolute', inset: 1, borderRadius: RADIUS.round },
});
