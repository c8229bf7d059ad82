import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Row';

interface ComparisonBarProps {
  label: string;
  value: string;
  /** In [0, 1]. */
  ratio: number;
  /** Marks the bar that the other one is the reference for. */
  isHighlighted?: boolean;
}

export function ComparisonBar({
  label,
  value,
  ratio,
  isHighlighted = false,
}: ComparisonBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="group" aria-label={t('format.labelValue', { label, value })} gap="xs">
      <Row gap="md" style={styles.text}>
        <AppText variant="small" color="mutedText" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="heading" color={isHighlighted ? 'accentText' : 'text'}>
          {value}
        </AppText>
      </Row>
      <View aria-hidden>
        <ProgressBar
          label={label}
          ratio={ratio}
          color={isHighlighted ? 'accent' : 'controlBorder'}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { alignItems: 'flex-end' },
  label: { flex: 1 },
});
