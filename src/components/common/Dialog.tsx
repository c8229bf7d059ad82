import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme';
import { ContentHiddenContext } from '../../contexts/ContentHiddenContext';
import { ScreenFocusContext } from '../../contexts/ScreenFocusContext';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Row } from './Row';

interface DialogProps {
  title: string;
  /** The error of the dialog's action. A modal covers the toast, so the dialog repeats it. */
  error?: Error | null;
  /** Buttons that stay visible below long content. */
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A short prompt in a sheet within reach of the thumb. It is open while it is mounted. */
export function Dialog({ title, error, footer, onClose, children }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isContentHidden = useContext(ContentHiddenContext);
  const isFocused = useContext(ScreenFocusContext);

  return (
    <Modal
      aria-label={title}
      visible={isFocused && !isContentHidden}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          { backgroundColor: colors.scrim, paddingTop: insets.top + SPACING.xl },
        ]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
        >
          <Row style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              color="mutedText"
              label={t('common.dismiss')}
              onPress={onClose}
            />
          </Row>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {error && (
              <Notice tone="danger" title={t('common.saveFailed')} message={error.message} />
            )}
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingTop: SPACING.md },
  title: { flex: 1 },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  content: { padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.md },
});
