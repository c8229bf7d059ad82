import type { ComponentType } from 'react';
import type { CalendarDate, TimeOfDay } from './primitives';
import type { Language } from './settings';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A `CalendarDate` in `date` mode and a `TimeOfDay` in `time` mode. */
  value: CalendarDate | TimeOfDay;
  maximumDate?: CalendarDate;
  label: string;
  language: Language;
  uses24HourClock: boolean;
  colorScheme: 'light' | 'dark';
  onChange(value: CalendarDate | TimeOfDay): void;
  onDismiss(): void;
}

export interface HtmlPreviewProps {
  html: string;
  label: string;
  onError(error: Error): void;
}

/** Components with native code that a browser cannot render. */
export interface NativeComponents {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** A `dialog` picker opens its own window and reports one value; an `inline` one is a view. */
  dateTimePickerPresentation: 'dialog' | 'inline';
  HtmlPreview: ComponentType<HtmlPreviewProps>;
}
