import { useEffect } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { runJob } from '../services/jobs/runJobs';
import { recordOutcome } from '../stores/failureStore';

/** Applies the protections whenever the app becomes active, which also retries a failure. */
export function usePrivacyProtections(isActive: boolean): void {
  const dependencies = useDependencies();

  useEffect(() => {
    if (isActive) {
      void runJob(dependencies, 'applyPrivacyProtections', recordOutcome);
    }
  }, [dependencies, isActive]);
}
