import { useEffect } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { loadAppLockSetting } from '../services/security/appLock';
import { revokeAuthentication, useAppLockStore } from '../stores/appLockStore';
import { useJournalQuery } from './useJournalQuery';

type AppLockState = 'loading' | 'locked' | 'unlocked';

/** Locks when the app goes to the background. `inactive` does not count: iOS prompts cause it. */
export function useAppLock(): AppLockState {
  const { device } = useDependencies();
  const { data: isEnabled, isLoading } = useJournalQuery(loadAppLockSetting);
  const isAuthenticated = useAppLockStore((state) => state.isAuthenticated);

  useEffect(() => {
    const unsubscribe = device.addAppStatusListener((status) => {
      if (status === 'background') {
        revokeAuthentication();
      }
    });
    return () => {
      unsubscribe();
      revokeAuthentication();
    };
  }, [device]);

  if (isLoading) {
    return 'loading';
  }
  // A setting that could not be read is undefined, and keeps the lock closed.
  return isEnabled === false || isAuthenticated ? 'unlocked' : 'locked';
}
