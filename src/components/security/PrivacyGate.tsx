import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { ContentHiddenContext } from '../../contexts/ContentHiddenContext';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useAppLock } from '../../hooks/useAppLock';
import { usePrivacyProtections } from '../../hooks/usePrivacyProtections';
import { Column } from '../common/Column';
import { Logo } from '../common/Logo';
import { LockScreen } from './LockScreen';

interface PrivacyGateProps {
  children: ReactNode;
}

/**
 * Hides the app behind the lock screen, or behind a cover in the app switcher. `children` stay
 * mounted, so a draft or a flow that waits for a system picker goes on after unlocking.
 */
export function PrivacyGate({ children }: PrivacyGateProps): ReactNode {
  const { colors } = useTheme();
  const { device } = useDependencies();
  const lockState = useAppLock();
  const appStatus = useSyncExternalStore(device.addAppStatusListener, device.getAppStatus);
  const isActive = appStatus === 'active';
  const isLocked = lockState === 'locked';
  const isCovered = !isActive || lockState === 'loading';
  const isHidden = isLocked || isCovered;
  usePrivacyProtections(isActive);

  useEffect(() => {
    // A toast is drawn above the cover, and can name a medication.
    if (!isActive) {
      Toast.hide();
    }
  }, [isActive]);

  return (
    <Column isFlexible>
      <Column isFlexible aria-hidden={isHidden} style={isLocked && styles.locked}>
        <ContentHiddenContext value={isHidden}>
          {lockState !== 'loading' && children}
        </ContentHiddenContext>
      </Column>
      {isLocked && <LockScreen isActive={isActive} />}
      {isCovered && (
        <View
          style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.background }]}
        >
          <Logo />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  locked: { display: 'none' },
  cover: { justifyContent: 'center' },
});
