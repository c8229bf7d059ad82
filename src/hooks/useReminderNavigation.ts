import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { runJob } from '../services/jobs/runJobs';
import { useUnsavedDraftStore } from '../stores/unsavedDraftStore';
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
      if (target.kind === 'attack') {
        // A widget schedules its reminder before the attack is in the database.
        await runJob(dependencies, 'ingestStartRequests');
        navigation.navigate('CloseAttack', { attackId: target.attackId });
      } else if (useUnsavedDraftStore.getState().draftCount === 0) {
        // Both screens open forms, which would replace an unsaved draft without a question.
        navigation.navigate(target.kind === 'injection' ? 'Injections' : 'Home');
      }
    });
  }, [dependencies, isReady, navigation]);
}
