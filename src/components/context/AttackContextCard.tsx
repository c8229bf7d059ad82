import type { ReactNode } from 'react';

export function AttackContextCard(_props: { attackId: string }): ReactNode {
  return null;
}
