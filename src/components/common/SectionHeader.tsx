import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
}

export function SectionHeader({ title }: SectionHeaderProps): ReactNode {
  return (
    <AppText role="heading" variant="overline" color="mutedText" style={styles.header}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.sm, marginHorizontal: SPACING.xs },
});
