import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';

interface ChartLegendProps {
  title?: string;
  items: { label: string; fill: string }[];
}

export function ChartLegend({ title, items }: ChartLegendProps): ReactNode {
  return (
    <Row isWrapping gap="md" style={styles.legend}>
      {title !== undefined && (
        <AppText variant="caption" color="mutedText">
          {title}
        </AppText>
      )}
      {items.map(({ label, fill }) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, { backgroundColor: fill }]} />
          <AppText variant="caption" color="mutedText">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center' },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
