import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Column } from './Column';
import { KeyboardScrollView } from './KeyboardScrollView';

export interface ScreenContentProps {
  /** False when the content scrolls by itself, like a virtualized list. It then has no padding. */
  isScrollable?: boolean;
  /** The screen's main buttons. They stay below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

interface ScreenFrameProps extends ScreenContentProps {
  header?: ReactNode;
  /** The tab bar covers the bottom safe area. */
  hasTabBar?: boolean;
}

/** Handles safe areas, scrolling and the keyboard. It also works outside the navigator. */
export function ScreenFrame({
  header,
  hasTabBar = false,
  isScrollable = true,
  footer,
  children,
}: ScreenFrameProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Column
      isFlexible
      style={{
        backgroundColor: colors.background,
        paddingTop: insets.top,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {header}
        {isScrollable ? (
          <KeyboardScrollView>{children}</KeyboardScrollView>
        ) : (
          <Column isFlexible>{children}</Column>
        )}
        {footer && <View style={[styles.footer, { borderColor: colors.divider }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    gap: SPACING.xs,
  },
});
