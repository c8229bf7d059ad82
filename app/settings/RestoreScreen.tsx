import type { ReactNode } from 'react';
import { RestoreFlow } from '../../src/components/backup/RestoreFlow';
import { useAppNavigation } from '../../src/hooks/useAppNavigation';

export function RestoreScreen(): ReactNode {
  const { goBack } = useAppNavigation();
  return <RestoreFlow onBack={goBack} onRestored={goBack} />;
}
