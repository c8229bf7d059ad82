import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from '../../constants/theme';
import type { DateTimePickerProps } from '../../types/nativeComponents';
import { fromPickerDate, toPickerDates } from './pickerDates';

/** UIDatePicker takes its language and its hour cycle from one locale. */
function getPickerLocale({ language, uses24HourClock }: DateTimePickerProps): string {
  if (language === 'fr') {
    return 'fr-FR';
  }
  return uses24HourClock ? 'en-GB' : 'en-US';
}

export function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, label, colorScheme, onChange } = props;
  return (
    <DateTimePicker
      {...toPickerDates(props)}
      accessibilityLabel={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={getPickerLocale(props)}
      themeVariant={colorScheme}
      accentColor={PALETTES[colorScheme].accentText}
      onValueChange={(_event, date) => onChange(fromPickerDate(date, props))}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
