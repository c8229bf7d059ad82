import type { ReactNode } from 'react';

export function InjectionFormScreen(): ReactNode {
  return null;
}
