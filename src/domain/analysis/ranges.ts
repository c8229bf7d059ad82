import type { DateRange } from '../../types/primitives';
import { addDays, getEarlierDate, getMonth, getMonthRange, getTrailingRange } from '../dates';
import type { Tracking } from '../trackedDays';
import { selectLastTrackedDays } from './trackedRanges';

export const PERIOD_DAY_COUNTS = [30, 90, 180] as const;
export const DEFAULT_PERIOD_DAY_COUNT = 90;

const EVIDENCE_TRACKED_DAY_COUNT = 730;

/** Every range ends today. */
export interface AnalysisRanges {
  period: DateRange;
  /** Starts on the first day of the period's first month. */
  months: DateRange;
  /** Holds the last 730 tracked days, whatever the period. */
  evidence: DateRange;
  /** Covers the other ranges and the day before them, whose night precedes their first day. */
  timeline: DateRange;
}

export function getAnalysisRanges(periodDayCount: number, tracking: Tracking): AnalysisRanges {
  const endDate = tracking.today;
  const period = getTrailingRange(endDate, periodDayCount);
  const monthsStartDate = getMonthRange(getMonth(period.startDate)).startDate;
  const [firstEvidenceRange] = selectLastTrackedDays(
    [{ startDate: tracking.journalStartDate, endDate }],
    EVIDENCE_TRACKED_DAY_COUNT,
    tracking,
  );
  const evidenceStartDate = firstEvidenceRange?.startDate ?? endDate;
  const timelineStartDate = addDays(getEarlierDate(monthsStartDate, evidenceStartDate), -1);
  return {
    period,
    months: { startDate: monthsStartDate, endDate },
    evidence: { startDate: evidenceStartDate, endDate },
    timeline: { startDate: timelineStartDate, endDate },
  };
}
