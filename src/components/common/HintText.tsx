import type { ReactNode } from 'react';
import { AppText } from './AppText';

interface HintTextProps {
  children: ReactNode;
}

/** Secondary text that explains a control or a figure. */
export function HintText({ children }: HintTextProps): ReactNode {
  return (
    <AppText variant="small" color="mutedText">
      {children}
    </AppText>
  );
}
