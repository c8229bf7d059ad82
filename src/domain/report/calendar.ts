import type { Attack } from '../../types/attack';
import type { Injection } from '../../types/medication';
import type { CalendarDate, DateRange, Instant } from '../../types/primitives';
import { getAttackDateRange } from '../attacks/coverage';
import { groupByKey } from '../collections';
import { listDates } from '../dates';
import { getInstantDate } from '../instants';
import type { IntakeWithMedication } from '../medications/intakes';
import { isTrackedDay, type Tracking } from '../trackedDays';

export const DAY_MARKS = ['triptan', 'otherAcute', 'periodStart', 'injection'] as const;

export type DayMark = (typeof DAY_MARKS)[number];
export type DayHeadache = Pick<Attack, 'headacheType' | 'intensity'>;

export interface ReportDay {
  date: CalendarDate;
  isTracked: boolean;
  headache: DayHeadache | null;
  marks: DayMark[];
}

interface CalendarInput {
  attacks: Attack[];
  intakes: IntakeWithMedication[];
  injections: Injection[];
  periodStartDates: CalendarDate[];
  tracking: Tracking;
  now: Instant;
}

/** A migraine takes precedence over another headache, then the highest known intensity does. */
function mergeHeadaches(headaches: DayHeadache[]): DayHeadache {
  const hasMigraine = headaches.some(({ headacheType }) => headacheType === 'migraine');
  const headacheType = hasMigraine ? 'migraine' : 'other';
  const intensities = headaches
    .filter((headache) => headache.headacheType === headacheType)
    .flatMap(({ intensity }) => intensity ?? []);
  return { headacheType, intensity: intensities.length === 0 ? null : Math.max(...intensities) };
}

/** Returns what the report's calendar shows for each date of `range`. */
export function listReportDays(range: DateRange, input: CalendarInput): ReportDay[] {
  const { attacks, intakes, injections, periodStartDates, tracking, now } = input;
  const headachesByDate = groupByKey(
    attacks.flatMap((attack) =>
      listDates(getAttackDateRange(attack, now)).map((date) => ({ ...attack, date })),
    ),
    ({ date }) => date,
  );
  const datesByMark: Record<DayMark, Set<CalendarDate>> = {
    triptan: new Set(),
    otherAcute: new Set(),
    periodStart: new Set(periodStartDates),
    injection: new Set(injections.map(({ givenAt }) => getInstantDate(givenAt))),
  };
  for (const { medication, takenAt } of intakes) {
    const mark = medication.class === 'triptan' ? 'triptan' : 'otherAcute';
    datesByMark[mark].add(getInstantDate(takenAt));
  }

  return listDates(range).map((date) => {
    const headaches = headachesByDate.get(date);
    return {
      date,
      isTracked: isTrackedDay(date, tracking),
      headache: headaches === undefined ? null : mergeHeadaches(headaches),
      marks: DAY_MARKS.filter((mark) => datesByMark[mark].has(date)),
    };
  });
}
