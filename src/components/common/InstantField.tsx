import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../contexts/DependenciesContext';
import { getInstantDate, getInstantTime, replaceWallTime } from '../../domain/instants';
import { useToday } from '../../hooks/useNow';
import type { Instant } from '../../types/primitives';
import { DateTimeButton } from './DateTimeButton';
import { Field } from './Field';
import { Row } from './Row';

interface InstantFieldProps {
  label: string;
  value: Instant;
  error?: string;
  onChange(value: Instant): void;
}

/** Edits the date and the time of a past event. */
export function InstantField({ label, value, error, onChange }: InstantFieldProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const today = useToday();
  const date = getInstantDate(value);
  const time = getInstantTime(value);

  return (
    <Field label={label} error={error}>
      <Row isWrapping>
        <DateTimeButton
          mode="date"
          label={t('common.dateOf', { label })}
          value={date}
          maximumDate={today}
          hasError={Boolean(error)}
          onChange={(newDate) => onChange(replaceWallTime(clock, value, newDate, time))}
        />
        <DateTimeButton
          mode="time"
          label={t('common.timeOf', { label })}
          value={time}
          hasError={Boolean(error)}
          onChange={(newTime) => onChange(replaceWallTime(clock, value, date, newTime))}
        />
      </Row>
    </Field>
  );
}
