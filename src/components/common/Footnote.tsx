import type { ReactNode } from 'react';
import { AppText } from './AppText';

interface FootnoteProps {
  children: ReactNode;
}

export function Footnote({ children }: FootnoteProps): ReactNode {
  return (
    <AppText variant="caption" color="mutedText">
      {children}
    </AppText>
  );
}
