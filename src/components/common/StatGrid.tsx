import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { AppText } from './AppText';
import { Column } from './Column';
import { HintText } from './HintText';
import { Row } from './Row';

const MIN_CELL_WIDTH = 130;

export interface Stat {
  label: string;
  value: string;
  color?: ColorName;
}

interface StatGridProps {
  stats: Stat[];
}

/** Headline figures in two columns, or in one when the text is large. */
export function StatGrid({ stats }: StatGridProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Row isWrapping gap="lg" style={styles.grid}>
      {stats.map(({ label, value, color }) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={t('format.labelValue', { label, value })}
          style={{ flexGrow: 1, flexBasis: MIN_CELL_WIDTH * Math.min(fontScale, 2) }}
        >
          <AppText variant="title" color={color}>
            {value}
          </AppText>
          <HintText>{label}</HintText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
});
