// The picker runs in UTC, where every wall time exists exactly once and where it cannot disagree
// with the time zone that Hermes has cached.
import { getEarlierDate } from '../../domain/dates';
import { getInstantDate, getInstantTime } from '../../domain/instants';
import type { DateTimePickerProps } from '../../types/nativeComponents';

interface PickerDates {
  timeZoneName: 'UTC';
  value: Date;
  maximumDate?: Date;
}

export function toPickerDates({ mode, value, maximumDate }: DateTimePickerProps): PickerDates {
  return {
    timeZoneName: 'UTC',
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    maximumDate: maximumDate === undefined ? undefined : new Date(`${maximumDate}T23:59:59Z`),
  };
}

export function fromPickerDate(
  pickerDate: Date,
  { mode, maximumDate }: DateTimePickerProps,
): string {
  const instant = pickerDate.toISOString();
  if (mode === 'time') {
    return getInstantTime(instant);
  }
  // Android's calendar reads the maximum in the device's zone, so it can offer one more day.
  return getEarlierDate(getInstantDate(instant), maximumDate ?? getInstantDate(instant));
}
