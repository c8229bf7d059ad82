import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Footnote } from '../common/Footnote';
import { Row } from '../common/Row';

interface ChartLegendProps {
  title?: string;
  items: { label: string; fill: string }[];
}

export function ChartLegend({ title, items }: ChartLegendProps): ReactNode {
  return (
    <Row isWrapping gap="md" style={styles.legend}>
      {title !== undefined && <Footnote>{title}</Footnote>}
      {items.map(({ label, fill }) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, { backgroundColor: fill }]} />
          <Footnote>{label}</Footnote>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center' },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
