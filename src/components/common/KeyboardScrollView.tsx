import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { SPACING } from '../../constants/theme';

interface KeyboardScrollViewProps {
  children: ReactNode;
}

/** Scrolls a screen's cards, and keeps the focused field and its error above the keyboard. */
export function KeyboardScrollView({ children }: KeyboardScrollViewProps): ReactNode {
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    function revealFocusedInput(): void {
      viewportRef.current?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
        TextInput.State.currentlyFocusedInput()?.measureInWindow((_x, top, _width, height) => {
          const hiddenHeight = top + height + SPACING.xxl - (viewportTop + viewportHeight);
          if (hiddenHeight > 0) {
            scrollViewRef.current?.scrollTo({
              y: scrollOffsetRef.current + hiddenHeight,
              animated: false,
            });
          }
        });
      });
    }
    // The delay lets KeyboardAvoidingView resize the viewport first: Android has no earlier event.
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      setTimeout(revealFocusedInput, 100);
    });
    return () => subscription.remove();
  }, []);

  return (
    <View ref={viewportRef} collapsable={false} style={styles.viewport}>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => {
          scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        }}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.xs, gap: SPACING.md },
});
