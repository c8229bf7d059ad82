import type { ReactNode } from 'react';

export function TreatmentsCard(): ReactNode {
  return null;
}
