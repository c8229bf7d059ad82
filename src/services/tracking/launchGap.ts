import { z } from 'zod';
import { defineDeviceState } from '../../data/deviceState';
import {
  getTracking,
  listUntrackedRanges,
  replaceUntrackedRanges,
} from '../../data/trackingRepository';
import { getToday } from '../../domain/instants';
import { findLaunchGap, subtractDateRange } from '../../domain/trackedDays';
import type { Dependencies } from '../../types/dependencies';
import { calendarDateSchema, type DateRange } from '../../types/primitives';
import { untrackedRangeSchema } from '../../types/settings';

const lastLaunchDate = defineDeviceState('lastLaunchDate', calendarDateSchema.nullable(), null);
const unansweredGaps = defineDeviceState('unansweredGaps', z.array(untrackedRangeSchema), []);

/** Marks a long absence as untracked until the user says that it was free of attacks. */
export function recordLaunch({ database, clock }: Dependencies): Promise<void> {
  return database.runTransaction(async (connection) => {
    const tracking = await getTracking(connection, getToday(clock));
    const gap = findLaunchGap(await lastLaunchDate.getValue(connection), tracking);
    if (gap) {
      await replaceUntrackedRanges(connection, [...tracking.untrackedRanges, gap]);
      await unansweredGaps.setValue(connection, [
        ...(await unansweredGaps.getValue(connection)),
        gap,
      ]);
    }
    await lastLaunchDate.setValue(connection, tracking.today);
  });
}

export async function loadUnansweredGap({ database }: Dependencies): Promise<DateRange | null> {
  const [gap] = await database.runQuery(unansweredGaps.getValue);
  return gap ?? null;
}

export function answerLaunchGap(
  { database }: Dependencies,
  gap: DateRange,
  wasAttackFree: boolean,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    if (wasAttackFree) {
      const ranges = await listUntrackedRanges(connection);
      await replaceUntrackedRanges(connection, subtractDateRange(ranges, gap));
    }
    const gaps = await unansweredGaps.getValue(connection);
    await unansweredGaps.setValue(
      connection,
      gaps.filter(({ startDate }) => startDate !== gap.startDate),
    );
  });
}
