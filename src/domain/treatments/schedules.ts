import type { PreventiveSchedule } from '../../types/medication';
import type { CalendarDate } from '../../types/primitives';

export function hasScheduleEnded({ endDate }: PreventiveSchedule, date: CalendarDate): boolean {
  return endDate !== null && endDate < date;
}

export function isScheduleActive(schedule: PreventiveSchedule, date: CalendarDate): boolean {
  return schedule.startDate <= date && !hasScheduleEnded(schedule, date);
}
