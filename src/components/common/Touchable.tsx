import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_TARGET } from '../../constants/theme';
import { useHaptic } from '../../hooks/useHaptic';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'role'> {
  role?: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control: at least 44 pt, dimmed while pressed, with a haptic on selection. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const playHaptic = useHaptic();

  function handlePress(): void {
    onPress();
    if (role !== 'button') {
      playHaptic('selection');
    }
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
