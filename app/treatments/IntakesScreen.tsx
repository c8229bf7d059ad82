import type { ReactNode } from 'react';

export function IntakesScreen(): ReactNode {
  return null;
}
