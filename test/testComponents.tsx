import { Text, TextInput } from 'react-native';
import type { NativeComponents } from '../src/types/nativeComponents';

export const TEST_COMPONENTS: NativeComponents = {
  DateTimePicker: ({ value, onChange }) => (
    <TextInput aria-label="Picker" value={value} onChangeText={onChange} />
  ),
  dateTimePickerPresentation: 'dialog',
  HtmlPreview: ({ html, label }) => <Text aria-label={label}>{html}</Text>,
};
