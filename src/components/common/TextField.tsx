import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { TEXT_STYLES } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Field } from './Field';
import { getInputStyle } from './inputStyle';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  return (
    <Field label={label} error={error}>
      <TextInput
        aria-label={label}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.mutedText}
        selectionColor={colors.accent}
        {...inputProps}
        style={[
          getInputStyle(colors, Boolean(error)),
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: TEXT_STYLES.body.fontFamily, fontSize: TEXT_STYLES.body.fontSize },
  multiline: { minHeight: 104, maxHeight: 200, textAlignVertical: 'top' },
});
