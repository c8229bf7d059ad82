import type { ReactNode } from 'react';
import type { CalendarDate } from '../../types/primitives';
import { DateTimeButton } from './DateTimeButton';
import { Field } from './Field';

interface DateFieldProps {
  label: string;
  value: CalendarDate;
  maximumDate?: CalendarDate;
  error?: string;
  onChange(value: CalendarDate): void;
}

export function DateField({ error, ...buttonProps }: DateFieldProps): ReactNode {
  return (
    <Field label={buttonProps.label} error={error}>
      <DateTimeButton mode="date" hasError={Boolean(error)} {...buttonProps} />
    </Field>
  );
}
