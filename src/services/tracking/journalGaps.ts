import { z } from 'zod';
import { defineDeviceState } from '../../data/deviceState';
import {
  addUntrackedRange,
  getTracking,
  listUntrackedRanges,
  replaceUntrackedRanges,
} from '../../data/trackingRepository';
import { getToday } from '../../domain/instants';
import { findRestoreGap } from '../../domain/journal/restoreGap';
import { findLaunchGap, subtractDateRange } from '../../domain/trackedDays';
import type { SqlConnection } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { Journal } from '../../types/journal';
import { type CalendarDate, calendarDateSchema, type DateRange } from '../../types/primitives';
import { untrackedRangeSchema } from '../../types/settings';

const lastLaunchDate = defineDeviceState('lastLaunchDate', calendarDateSchema.nullable(), null);
const unansweredGaps = defineDeviceState('unansweredGaps', z.array(untrackedRangeSchema), []);

/** Marks `gap` as untracked until the user says that it was free of attacks. */
async function addUnansweredGap(connection: SqlConnection, gap: DateRange): Promise<void> {
  await addUntrackedRange(connection, gap);
  await unansweredGaps.setValue(connection, [...(await unansweredGaps.getValue(connection)), gap]);
}

/** A restored file lacks any attack that was logged after it was written. */
export async function recordRestore(
  connection: SqlConnection,
  journal: Journal,
  today: CalendarDate,
): Promise<void> {
  await unansweredGaps.setValue(connection, []);
  const gap = findRestoreGap(journal, today);
  if (gap) {
    await addUnansweredGap(connection, gap);
  }
}

export function recordLaunch({ database, clock }: Dependencies): Promise<void> {
  return database.runTransaction(async (connection) => {
    const tracking = await getTracking(connection, getToday(clock));
    const gap = findLaunchGap(await lastLaunchDate.getValue(connection), tracking);
    if (gap) {
      await addUnansweredGap(connection, gap);
    }
    await lastLaunchDate.setValue(connection, tracking.today);
  });
}

export async function loadUnansweredGap({ database }: Dependencies): Promise<DateRange | null> {
  const [gap] = await database.runQuery(unansweredGaps.getValue);
  return gap ?? null;
}

export function answerGap(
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
