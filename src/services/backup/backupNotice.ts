import { defineDeviceState } from '../../data/deviceState';
import { hasAttackCount } from '../../data/journalRepository';
import { countDaysBetween } from '../../domain/dates';
import { getToday } from '../../domain/instants';
import type { Dependencies } from '../../types/dependencies';
import { calendarDateSchema } from '../../types/primitives';
import { loadBackupStatus } from './backupStatus';

const SUGGESTION_MIN_ATTACK_COUNT = 3;
const SUGGESTION_INTERVAL_DAYS = 30;

const postponementDate = defineDeviceState(
  'backupSuggestionPostponementDate',
  calendarDateSchema.nullable(),
  null,
);

export type BackupNoticeKind = 'failed' | 'keyMissing' | 'setupSuggested' | 'shareSuggested';

function isSuggestionDue({ database, clock }: Dependencies): Promise<boolean> {
  return database.runQuery(async (connection) => {
    const date = await postponementDate.getValue(connection);
    const isPostponed =
      date !== null && countDaysBetween(date, getToday(clock)) < SUGGESTION_INTERVAL_DAYS;
    return !isPostponed && hasAttackCount(connection, SUGGESTION_MIN_ATTACK_COUNT);
  });
}

/** Returns what Home has to say about backups, or null. */
export async function loadBackupNotice(
  dependencies: Dependencies,
): Promise<BackupNoticeKind | null> {
  const { mode, directory, failureMessage } = await loadBackupStatus(dependencies);
  if (mode === 'keyMissing') {
    return 'keyMissing';
  }
  if (mode === 'on' && directory !== null) {
    return failureMessage === null ? null : 'failed';
  }
  if (!(await isSuggestionDue(dependencies))) {
    return null;
  }
  return mode === 'on' ? 'shareSuggested' : 'setupSuggested';
}

export function postponeBackupSuggestion({ database, clock }: Dependencies): Promise<void> {
  return database.runTransaction((connection) =>
    postponementDate.setValue(connection, getToday(clock)),
  );
}
