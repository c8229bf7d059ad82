import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import type { RouteParamList } from '../types/navigation';

/** Opens the screen of a tapped reminder, once the navigator `isReady`. */
export function useReminderNavigation(
  navigation: NavigationContainerRef<RouteParamList>,
  isReady: boolean,
): void {
  const { notifications } = useDependencies();

  useEffect(() => {
    if (!isReady) {
      return;
    }
    return notifications.addTapListener((target) => {
      switch (target.kind) {
        case 'attack':
          return navigation.navigate('CloseAttack', { attackId: target.attackId });
        case 'injection':
          return navigation.navigate('Injections');
        case 'preventiveDose':
          return navigation.navigate('Home');
      }
    });
  }, [isReady, navigation, notifications]);
}
