import type { ReactNode } from 'react';

export function InjectionsScreen(): ReactNode {
  return null;
}
