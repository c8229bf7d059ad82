import type { PreventiveDose, PreventiveSchedule } from '../../types/medication';
import type { CalendarDate, DateRange } from '../../types/primitives';
import { countDaysBetween, getEarlierDate, getLaterDate, isDateInRange } from '../dates';

export interface Adherence {
  takenCount: number;
  scheduledCount: number;
  /** In [0, 1], or null if `scheduledCount` is 0. */
  ratio: number | null;
}

interface AdherenceInput {
  /** `schedules` and `doses` may include other medications and dates. */
  schedules: PreventiveSchedule[];
  doses: PreventiveDose[];
  range: DateRange;
  today: CalendarDate;
}

/** Today's doses count only once taken, and a dose outside every schedule is ignored. */
export function computeAdherence(
  medicationId: string,
  { schedules, doses, range, today }: AdherenceInput,
): Adherence {
  const lastDate = getEarlierDate(range.endDate, today);
  let takenCount = 0;
  let scheduledCount = 0;

  for (const schedule of schedules) {
    const startDate = getLaterDate(schedule.startDate, range.startDate);
    const endDate = getEarlierDate(schedule.endDate ?? lastDate, lastDate);
    if (schedule.medicationId !== medicationId || startDate > endDate) {
      continue;
    }
    const takenDoses = doses.filter(
      (dose) =>
        dose.taken &&
        dose.medicationId === medicationId &&
        dose.doseIndex < schedule.dosesPerDay &&
        isDateInRange(dose.date, { startDate, endDate }),
    );
    const pastDayCount = countDaysBetween(startDate, endDate) + (endDate === today ? 0 : 1);
    const takenTodayCount = takenDoses.filter(({ date }) => date === today).length;
    takenCount += takenDoses.length;
    scheduledCount += pastDayCount * schedule.dosesPerDay + takenTodayCount;
  }
  const ratio = scheduledCount === 0 ? null : takenCount / scheduledCount;
  return { takenCount, scheduledCount, ratio };
}
