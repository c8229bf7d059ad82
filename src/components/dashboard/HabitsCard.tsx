import type { ReactNode } from 'react';

export function HabitsCard(): ReactNode {
  return null;
}
