import type { ReactNode } from 'react';

export function OveruseScreen(): ReactNode {
  return null;
}
