import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getInstantDate } from '../../domain/instants';
import { INJECTION_REMINDER_TIME } from '../../domain/reminders/planReminders';
import { listDueDates } from '../../domain/treatments/injections';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import type { InjectionLog } from '../../services/treatments/injections';
import type { CalendarDate, CalendarMonth } from '../../types/primitives';
import { CalendarDay, type DayMark } from '../common/CalendarDay';
import { CalendarLegend } from '../common/CalendarLegend';
import { Card } from '../common/Card';
import { HintText } from '../common/HintText';
import { MonthCalendar } from '../common/MonthCalendar';
import { TONES } from '../common/tones';
import { NotificationPermissionNotice } from '../settings/NotificationPermissionNotice';

interface InjectionCalendarProps {
  log: InjectionLog;
  onMonthChange(month: CalendarMonth): void;
}

export function InjectionCalendar({ log, onMonthChange }: InjectionCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useFormatter();
  const today = useToday();
  const givenDates = log.injections.map(({ givenAt }) => getInstantDate(givenAt));
  const dueDates = listDueDates(log.treatments);
  const reminderHint = t('injections.reminderHint', {
    time: formatTimeOfDay(INJECTION_REMINDER_TIME),
  });
  const marks = {
    given: { ...TONES.success, icon: 'checkmark', label: t('injections.marks.given') },
    due: { ...TONES.warning, icon: 'notifications', label: t('injections.marks.due') },
    overdue: { ...TONES.danger, icon: 'alert', label: t('injections.marks.overdue') },
  } satisfies Record<string, DayMark>;

  function findMark(date: CalendarDate): DayMark | undefined {
    if (dueDates.includes(date)) {
      return date < today ? marks.overdue : marks.due;
    }
    return givenDates.includes(date) ? marks.given : undefined;
  }

  return (
    <Card>
      <MonthCalendar
        month={log.lastMonth}
        onMonthChange={onMonthChange}
        renderDay={(date) => <CalendarDay date={date} mark={findMark(date)} />}
      />
      <CalendarLegend marks={Object.values(marks)} />
      {dueDates.length > 0 && (
        <NotificationPermissionNotice grantedContent={<HintText>{reminderHint}</HintText>} />
      )}
    </Card>
  );
}
