import type { Medication, PreventiveSchedule } from '../../types/medication';
import type { CalendarDate, TimeOfDay } from '../../types/primitives';
import { addDays, getEarlierDate, getLaterDate } from '../dates';

/** In the order in which they are offered. */
const DEFAULT_REMINDER_TIMES = ['08:00', '20:00', '13:00', '17:00'];

type ScheduleDates = Pick<PreventiveSchedule, 'startDate' | 'endDate'>;

/** A medication with at least one schedule. */
export interface PreventiveTreatment {
  medication: Medication;
  /** Oldest first. */
  schedules: PreventiveSchedule[];
  latestSchedule: PreventiveSchedule;
}

export function hasScheduleEnded({ endDate }: ScheduleDates, date: CalendarDate): boolean {
  return endDate !== null && endDate < date;
}

export function isScheduleActive(schedule: ScheduleDates, date: CalendarDate): boolean {
  return schedule.startDate <= date && !hasScheduleEnded(schedule, date);
}

/** Returns whether `schedule` has doses after `today`. */
export function isScheduleOngoing({ endDate }: ScheduleDates, today: CalendarDate): boolean {
  return endDate === null || endDate > today;
}

export function areSchedulesOverlapping(first: ScheduleDates, second: ScheduleDates): boolean {
  return isScheduleActive(first, second.startDate) || isScheduleActive(second, first.startDate);
}

/** Returns `schedule` ending the day before `date`, unless it already ends earlier. */
export function endScheduleBefore(
  schedule: PreventiveSchedule,
  date: CalendarDate,
): PreventiveSchedule {
  const previousDate = addDays(date, -1);
  return { ...schedule, endDate: getEarlierDate(schedule.endDate ?? previousDate, previousDate) };
}

/** Returns the default dates of the schedule that succeeds `previous`. It keeps a planned end. */
export function getSuccessorDates(previous: ScheduleDates, today: CalendarDate): ScheduleDates {
  return {
    startDate: getLaterDate(today, addDays(previous.startDate, 1)),
    endDate: isScheduleOngoing(previous, today) ? previous.endDate : null,
  };
}

/** Returns one time per dose, in order. It keeps `reminderTimes` and adds defaults as needed. */
export function resizeReminderTimes(reminderTimes: TimeOfDay[], dosesPerDay: number): TimeOfDay[] {
  return [...new Set([...reminderTimes, ...DEFAULT_REMINDER_TIMES])].slice(0, dosesPerDay).sort();
}

/** `allSchedules` must be ordered by `startDate`. */
export function listPreventiveTreatments(
  medications: Medication[],
  allSchedules: PreventiveSchedule[],
): PreventiveTreatment[] {
  return medications.flatMap((medication) => {
    const schedules = allSchedules.filter(({ medicationId }) => medicationId === medication.id);
    const latestSchedule = schedules.at(-1);
    return latestSchedule ? { medication, schedules, latestSchedule } : [];
  });
}
