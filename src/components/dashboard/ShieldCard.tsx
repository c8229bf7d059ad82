import type { ReactNode } from 'react';

export function ShieldCard(): ReactNode {
  return null;
}
