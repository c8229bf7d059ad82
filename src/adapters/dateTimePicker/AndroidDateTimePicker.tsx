import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../../types/nativeComponents';
import { fromPickerDate, toPickerDates } from './pickerDates';

/**
 * Opens the system dialog once. The library's own component opens it again whenever a callback's
 * identity changes, which resets the user's selection.
 */
export function AndroidDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, uses24HourClock, onChange, onDismiss } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerDates(props),
      mode,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => onChange(fromPickerDate(date, props)),
      onDismiss,
      onError: onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
