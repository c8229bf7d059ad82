import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Row } from './Row';

interface CardProps {
  title?: string;
  /** Shown opposite the title, for example a `Badge`. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Card({ title, accessory, children }: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.cardBorder }]}
    >
      {title !== undefined && (
        <Row isWrapping style={styles.titleRow}>
          <AppText role="heading" variant="overline" color="accentText">
            {title}
          </AppText>
          {accessory}
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: SPACING.lg, gap: SPACING.md },
  titleRow: { justifyContent: 'space-between' },
});
