import type { ReactNode } from 'react';

export function QuickStartGuideScreen(): ReactNode {
  return null;
}
