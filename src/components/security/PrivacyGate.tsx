import type { ReactNode } from 'react';

export function PrivacyGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
