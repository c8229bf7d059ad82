import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { SPACING } from '../../constants/theme';
import { Notice } from './Notice';

function renderToast({
  type,
  isVisible,
  text1 = '',
  text2,
}: ToastConfigParams<unknown>): ReactNode {
  // A hidden toast stays mounted off screen, where a screen reader would still reach it.
  if (!isVisible) {
    return null;
  }
  return (
    <View style={styles.toast}>
      <Notice
        tone={type === 'error' ? 'danger' : 'success'}
        title={text2 ? text1 : undefined}
        message={text2 || text1}
      />
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={{ type: 'timing', duration: 0 }}
      topOffset={insets.top + SPACING.sm}
    />
  );
}

const styles = StyleSheet.create({
  // Leaves the header's back button uncovered.
  toast: { width: '70%' },
});
