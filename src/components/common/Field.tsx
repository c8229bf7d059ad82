import type { ReactNode } from 'react';
import { Column } from './Column';
import { FieldError } from './FieldError';
import { HintText } from './HintText';

interface FieldProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** Puts a label above a control and its error below. */
export function Field({ label, error, children }: FieldProps): ReactNode {
  return (
    <Column gap="xs">
      <HintText>{label}</HintText>
      {children}
      <FieldError message={error} />
    </Column>
  );
}
