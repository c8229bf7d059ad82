import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { runJob } from '../services/jobs/runJobs';
import type { RouteParamList } from '../types/navigation';

/** Opens the screen of a tapped reminder, once the navigator `isReady`. */
export function useReminderNavigation(
  navigation: NavigationContainerRef<RouteParamList>,
  isReady: boolean,
): void {
  const dependencies = useDependencies();

  useEffect(() => {
    if (!isReady) {
      return;
    }
    return dependencies.notifications.addTapListener(async (target) => {
      switch (target.kind) {
        case 'attack':
          // A widget schedules its reminder before the attack is in the database.
          await runJob(dependencies, 'ingestStartRequests');
          return navigation.navigate('CloseAttack', { attackId: target.attackId });
        case 'injection':
          return navigation.navigate('Injections');
        case 'preventiveDose':
          return navigation.navigate('Home');
      }
    });
  }, [dependencies, isReady, navigation]);
}
