import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { DayMark } from './CalendarDay';
import { Footnote } from './Footnote';
import { Icon } from './Icon';
import { Row } from './Row';

interface CalendarLegendProps {
  marks: DayMark[];
}

export function CalendarLegend({ marks }: CalendarLegendProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row aria-hidden isWrapping style={styles.legend}>
      {marks.map(({ icon, color, background, label }) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, background && { backgroundColor: colors[background] }]}>
            <Icon name={icon} size={12} color={color} />
          </View>
          <Footnote>{label}</Footnote>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.md },
  swatch: { padding: SPACING.xs, borderRadius: 6 },
});
