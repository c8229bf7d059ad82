import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Row } from './Row';

interface ValueRowProps {
  label: string;
  value: string;
}

/** A read-only label and value, which the screen reader reads as one item. */
export function ValueRow({ label, value }: ValueRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessible role="group" aria-label={t('format.labelValue', { label, value })} gap="md">
      <AppText variant="small" color="mutedText" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="small" isStrong align="right" style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { maxWidth: '55%' },
});
