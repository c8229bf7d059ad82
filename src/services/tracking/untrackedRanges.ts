import { listUntrackedRanges, replaceUntrackedRanges } from '../../data/trackingRepository';
import { subtractDateRange } from '../../domain/trackedDays';
import type { Dependencies } from '../../types/dependencies';
import type { UntrackedRange } from '../../types/settings';

export function loadUntrackedRanges({ database }: Dependencies): Promise<UntrackedRange[]> {
  return database.runQuery(listUntrackedRanges);
}

/** Adds `range`, in place of `replacedRange` if there is one. */
export function saveUntrackedRange(
  { database }: Dependencies,
  range: UntrackedRange,
  replacedRange: UntrackedRange | null,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    const ranges = await listUntrackedRanges(connection);
    const otherRanges = replacedRange ? subtractDateRange(ranges, replacedRange) : ranges;
    await replaceUntrackedRanges(connection, [...otherRanges, range]);
  });
}

export function deleteUntrackedRange(
  { database }: Dependencies,
  range: UntrackedRange,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    const ranges = await listUntrackedRanges(connection);
    await replaceUntrackedRanges(connection, subtractDateRange(ranges, range));
  });
}
