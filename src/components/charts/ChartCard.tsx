import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { joinLabels } from '../common/joinLabels';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { DataTable, type TableData } from './DataTable';

interface ChartCardProps {
  title: string;
  /** What the screen reader says in place of the chart. */
  summary: string;
  /** The chart's figures, shown in its place on request. */
  table: TableData;
  /** Shown above both views. */
  header?: ReactNode;
  /** Shown below both views. */
  footer?: ReactNode;
  /** The chart. It must hold no control, because the screen reader skips it. */
  children: ReactNode;
}

export function ChartCard({
  title,
  summary,
  table,
  header,
  footer,
  children,
}: ChartCardProps): ReactNode {
  const { t } = useTranslation();
  const [isTableShown, setIsTableShown] = useState(false);
  const toggleLabel = t(isTableShown ? 'analyses.showChart' : 'analyses.showTable');

  const toggle = (
    <Touchable
      aria-label={joinLabels(toggleLabel, title)}
      onPress={() => setIsTableShown(!isTableShown)}
      style={styles.toggle}
    >
      <Row gap="xs">
        <Icon
          name={isTableShown ? 'bar-chart-outline' : 'list-outline'}
          size={16}
          color="mutedText"
        />
        <AppText variant="caption" color="mutedText" isStrong>
          {toggleLabel}
        </AppText>
      </Row>
    </Touchable>
  );

  return (
    <Card title={title} accessory={toggle}>
      {header}
      {isTableShown ? (
        <DataTable {...table} />
      ) : (
        <View accessible role="img" aria-label={summary}>
          <View aria-hidden>{children}</View>
        </View>
      )}
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding, so the title row keeps its height.
  toggle: { marginVertical: -SPACING.md },
});
