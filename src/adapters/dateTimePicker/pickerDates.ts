import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { DateTimePickerProps } from '../../types/nativeComponents';

/** No time zone changed its offset on this date, so every time of day exists on it. */
const TIME_REFERENCE_DATE = '2024-01-15';

/** Converts the wall-clock strings of `props` to the local `Date` objects that the picker takes. */
export function toPickerDates({ mode, value, maximumDate }: DateTimePickerProps): {
  value: Date;
  maximumDate?: Date;
} {
  if (mode === 'time') {
    return { value: parseISO(`${TIME_REFERENCE_DATE}T${value}`) };
  }
  return {
    value: parseISO(`${value}T12:00`),
    maximumDate: maximumDate === undefined ? undefined : parseISO(`${maximumDate}T23:59`),
  };
}

export function fromPickerDate(date: Date, mode: DateTimePickerProps['mode']): string {
  return format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}
