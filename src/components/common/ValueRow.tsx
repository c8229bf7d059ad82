import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { AppText } from './AppText';
import { Row } from './Row';

interface ValueRowProps {
  label: string;
  value: string;
}

/** A read-only label and value, which the screen reader reads as one item. */
export function ValueRow({ label, value }: ValueRowProps): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <Row
      accessible
      role="group"
      aria-label={t('format.labelValue', { label, value })}
      isWrapping={isTextLarge}
      gap={isTextLarge ? 'xs' : 'md'}
      style={styles.row}
    >
      <AppText variant="small" color="mutedText" style={!isTextLarge && styles.label}>
        {label}
      </AppText>
      <AppText variant="small" isStrong align="right" style={!isTextLarge && styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
  label: { flex: 1 },
  value: { maxWidth: '55%' },
});
