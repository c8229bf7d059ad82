import type { ReactNode } from 'react';

export function ShieldScreen(): ReactNode {
  return null;
}
