import type { ReactNode } from 'react';
import { getEarlierDate, getMonth, getMonthRange } from '../../domain/dates';
import { useToday } from '../../hooks/useNow';
import type { CalendarDate } from '../../types/primitives';
import { CalendarDay, type DayMark } from './CalendarDay';
import { MonthCalendar } from './MonthCalendar';

interface DayPickerCalendarProps {
  value: CalendarDate;
  findMark(date: CalendarDate): DayMark | undefined;
  onChange(value: CalendarDate): void;
}

/** Selects a day up to today. Changing the month selects its latest selectable day. */
export function DayPickerCalendar({
  value,
  findMark,
  onChange,
}: DayPickerCalendarProps): ReactNode {
  const today = useToday();
  return (
    <MonthCalendar
      month={getMonth(value)}
      maximumMonth={getMonth(today)}
      onMonthChange={(month) => onChange(getEarlierDate(getMonthRange(month).endDate, today))}
      renderDay={(date) => (
        <CalendarDay
          date={date}
          mark={findMark(date)}
          isSelected={date === value}
          onPress={date <= today ? () => onChange(date) : undefined}
        />
      )}
    />
  );
}
