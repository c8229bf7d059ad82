import type { ReactNode } from 'react';

export function PreventiveDetailScreen(): ReactNode {
  return null;
}
