import type { ReactNode } from 'react';

export function PressureCard(): ReactNode {
  return null;
}
