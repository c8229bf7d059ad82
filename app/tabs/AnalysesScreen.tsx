import type { ReactNode } from 'react';

export function AnalysesScreen(): ReactNode {
  return null;
}
