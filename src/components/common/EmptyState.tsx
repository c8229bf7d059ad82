import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" style={styles.container}>
      <Column gap="sm" style={styles.text}>
        <Icon name={icon} size={32} />
        <AppText isStrong align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="small" color="mutedText" align="center">
            {message}
          </AppText>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.sm },
  text: { alignItems: 'center' },
});
