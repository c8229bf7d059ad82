import type { ReactNode } from 'react';
import { TextField } from '../common/TextField';

interface PassphraseFieldProps {
  label: string;
  value: string;
  error?: string;
  /** Tells a password manager whether to save a passphrase or to fill one in. */
  autoComplete: 'new-password' | 'current-password';
  isVisible: boolean;
  isDisabled: boolean;
  onChangeText(text: string): void;
}

export function PassphraseField({
  isVisible,
  isDisabled,
  ...fieldProps
}: PassphraseFieldProps): ReactNode {
  return (
    <TextField
      {...fieldProps}
      secureTextEntry={!isVisible}
      readOnly={isDisabled}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
    />
  );
}
