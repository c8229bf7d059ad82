import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { ScreenFocusContext } from '../contexts/ScreenFocusContext';

/** Replaces Android's back action with `onBack` while `isEnabled` and the screen is focused. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const isFocused = useContext(ScreenFocusContext);
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled || !isFocused) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
