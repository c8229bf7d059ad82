import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { ScreenFrame } from './ScreenFrame';

interface ErrorScreenProps {
  title: string;
  message: string;
  error: Error;
  onRetry(): void;
}

export function ErrorScreen({ title, message, error, onRetry }: ErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <ScreenFrame footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <View style={styles.content}>
        <EmptyState icon="warning-outline" title={title} message={message}>
          <Notice title={t('errors.technicalCause')} message={error.message} />
        </EmptyState>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xxl },
});
