import type { ReactNode } from 'react';

export function StartLinkPrompt(): ReactNode {
  return null;
}
