import type { ReactNode } from 'react';

export function DataSourcesScreen(): ReactNode {
  return null;
}
