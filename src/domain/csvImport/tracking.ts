import type { DateRange, Instant } from '../../types/primitives';
import { getAttackDateRange } from '../attacks/coverage';
import { addDays, getEarlierDate } from '../dates';
import { getInstantDate } from '../instants';
import { subtractDateRange, type Tracking } from '../trackedDays';
import type { AttackSpan } from './duplicates';

function getLastInstant({ startAt, endAt }: AttackSpan): Instant {
  return endAt ?? startAt;
}

/** Returns the range from the first to the last date that `attacks` cover, or null for no attack. */
export function getImportedRange(attacks: AttackSpan[], now: Instant): DateRange | null {
  if (attacks.length === 0) {
    return null;
  }
  // String order is the order of wall times, which decide the dates.
  const firstAttack = attacks.reduce((a, b) => (a.startAt <= b.startAt ? a : b));
  const lastAttack = attacks.reduce((a, b) => (getLastInstant(a) > getLastInstant(b) ? a : b));
  return {
    startDate: getInstantDate(firstAttack.startAt),
    endDate: getAttackDateRange({ ...lastAttack, status: 'closed' }, now).endDate,
  };
}

/**
 * Returns `tracking` after an import. The days between the file's last attack and the former
 * journal start are unknown, so they stay untracked whenever the start moves before them.
 */
export function applyImportToTracking(
  tracking: Tracking,
  importedRange: DateRange,
  shouldTrackRange: boolean,
): Tracking {
  const gap = {
    startDate: addDays(importedRange.endDate, 1),
    endDate: addDays(tracking.journalStartDate, -1),
  };
  const untrackedRanges =
    gap.startDate <= gap.endDate ? [...tracking.untrackedRanges, gap] : tracking.untrackedRanges;
  if (!shouldTrackRange) {
    return { ...tracking, untrackedRanges };
  }
  return {
    ...tracking,
    journalStartDate: getEarlierDate(tracking.journalStartDate, importedRange.startDate),
    untrackedRanges: subtractDateRange(untrackedRanges, importedRange),
  };
}
