import { ATTACK_REMINDER_DELAY_HOURS, ATTACK_REMINDER_ID } from '../../constants/reminders';
import type { Attack } from '../../types/attack';
import type { Clock } from '../../types/device';
import type { PreventiveDose, PreventiveSchedule } from '../../types/medication';
import type { Reminder } from '../../types/notifications';
import type { CalendarDate, TimeOfDay } from '../../types/primitives';
import { addDays, listDates } from '../dates';
import { MS_PER_HOUR, resolveLocalTime, toTimestampMs } from '../instants';
import { isDoseTaken } from '../treatments/doses';
import { type InjectedTreatment, listDueDates } from '../treatments/injections';
import { isScheduleActive } from '../treatments/schedules';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_REMINDER_COUNT = 60;
const DOSE_REMINDER_DAY_COUNT = 30;
export const INJECTION_REMINDER_TIME = '09:00';

type MessageKey = 'attack' | 'injectionTomorrow' | 'injectionToday' | 'preventiveDose';
type Messages = Record<MessageKey, Pick<Reminder, 'title' | 'body'>>;

interface ReminderSources {
  today: CalendarDate;
  messages: Messages;
  openAttack: Attack | null;
  injectedTreatments: InjectedTreatment[];
  schedules: PreventiveSchedule[];
  todayDoses: PreventiveDose[];
}

function planAttackReminder({ id, startAt }: Attack, messages: Messages): Reminder {
  return {
    id: ATTACK_REMINDER_ID,
    timestampMs: toTimestampMs(startAt) + ATTACK_REMINDER_DELAY_HOURS * MS_PER_HOUR,
    ...messages.attack,
    target: { kind: 'attack', attackId: id },
  };
}

function planInjectionReminders(
  clock: Clock,
  dueDate: CalendarDate,
  messages: Messages,
): Reminder[] {
  const occurrences = [
    { messageKey: 'injectionTomorrow', date: addDays(dueDate, -1) },
    { messageKey: 'injectionToday', date: dueDate },
  ] as const;
  return occurrences.map(({ messageKey, date }) => ({
    id: `${messageKey}-${date}`,
    timestampMs: toTimestampMs(resolveLocalTime(clock, date, INJECTION_REMINDER_TIME)),
    ...messages[messageKey],
    target: { kind: 'injection' },
  }));
}

/** The reminder time at an index belongs to the dose with that `doseIndex`. */
function listPendingDoseTimes(
  { schedules, todayDoses }: ReminderSources,
  date: CalendarDate,
): TimeOfDay[] {
  const times = schedules
    .filter((schedule) => isScheduleActive(schedule, date))
    .flatMap(({ medicationId, reminderTimes }) =>
      reminderTimes.filter(
        (_time, doseIndex) => !isDoseTaken(todayDoses, { medicationId, date, doseIndex }),
      ),
    );
  return [...new Set(times)].sort();
}

function planDoseReminders(clock: Clock, sources: ReminderSources): Reminder[] {
  const endDate = addDays(sources.today, DOSE_REMINDER_DAY_COUNT - 1);
  return listDates({ startDate: sources.today, endDate }).flatMap((date) =>
    listPendingDoseTimes(sources, date).map((time) => ({
      id: `preventiveDose-${date}T${time}`,
      timestampMs: toTimestampMs(resolveLocalTime(clock, date, time)),
      ...sources.messages.preventiveDose,
      target: { kind: 'preventiveDose' },
    })),
  );
}

/**
 * Returns the reminders by priority, including those whose time has passed. No reminder names
 * a medication, so medications that are due together share one.
 */
export function planReminders(clock: Clock, sources: ReminderSources): Reminder[] {
  const { openAttack, messages } = sources;
  const dueDates = listDueDates(sources.injectedTreatments);
  return [
    ...(openAttack ? [planAttackReminder(openAttack, messages)] : []),
    ...dueDates.flatMap((dueDate) => planInjectionReminders(clock, dueDate, messages)),
    ...planDoseReminders(clock, sources),
  ].slice(0, MAX_REMINDER_COUNT);
}
