import type { ReactNode } from 'react';
import { FONT_FAMILIES } from '../../src/constants/theme';
import type { DateTimePickerProps, NativeComponents } from '../../src/types/nativeComponents';
import { BrowserHtmlPreview } from './BrowserHtmlPreview';

function BrowserDateTimePicker({
  mode,
  value,
  maximumDate,
  label,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      max={maximumDate}
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{ colorScheme, fontFamily: FONT_FAMILIES.regular, fontSize: 18, padding: 12 }}
    />
  );
}

export const BROWSER_COMPONENTS: NativeComponents = {
  DateTimePicker: BrowserDateTimePicker,
  dateTimePickerPresentation: 'inline',
  HtmlPreview: BrowserHtmlPreview,
};
