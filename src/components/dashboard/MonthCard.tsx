import type { ReactNode } from 'react';

export function MonthCard(): ReactNode {
  return null;
}
