import { findOpenAttack } from '../../data/attackRepository';
import { listLatestInjections } from '../../data/injectionRepository';
import { listMedications } from '../../data/medicationRepository';
import { listPreventiveDoses, listPreventiveSchedules } from '../../data/preventiveRepository';
import { getSettings } from '../../data/settingsRepository';
import { getToday } from '../../domain/instants';
import { planReminders } from '../../domain/reminders/planReminders';
import { listInjectedTreatments } from '../../domain/treatments/injections';
import { en } from '../../i18n/en';
import { fr } from '../../i18n/fr';
import type { Dependencies } from '../../types/dependencies';
import type { Reminder } from '../../types/notifications';
import { applyTimeout } from '../timeout';

const MESSAGES_BY_LANGUAGE = { en: en.reminders, fr: fr.reminders };

function loadExpectedReminders({ database, clock }: Dependencies): Promise<Reminder[]> {
  const today = getToday(clock);
  return database.runQuery(async (connection) => {
    const { language } = await getSettings(connection);
    return planReminders(clock, {
      today,
      messages: MESSAGES_BY_LANGUAGE[language],
      openAttack: await findOpenAttack(connection),
      injectedTreatments: listInjectedTreatments(
        await listMedications(connection),
        await listLatestInjections(connection),
      ),
      schedules: await listPreventiveSchedules(connection),
      todayDoses: await listPreventiveDoses(connection, { startDate: today, endDate: today }),
    });
  });
}

function areRemindersEqual(first: Reminder, second: Reminder): boolean {
  return (
    first.timestampMs === second.timestampMs &&
    first.id === second.id &&
    first.title === second.title &&
    first.body === second.body &&
    JSON.stringify(first.target) === JSON.stringify(second.target)
  );
}

function subtractReminders(reminders: Reminder[], removedReminders: Reminder[]): Reminder[] {
  return reminders.filter(
    (reminder) => !removedReminders.some((other) => areRemindersEqual(reminder, other)),
  );
}

/**
 * Makes the system's pending notifications match the journal. An expected reminder that is still
 * pending after its time is left in place, because Android may deliver it late.
 */
export async function syncReminders(dependencies: Dependencies): Promise<void> {
  const { notifications, clock } = dependencies;
  const [permissionStatus, scheduledReminders] = await Promise.all([
    applyTimeout(notifications.getPermissionStatus(), 'notifications.getPermissionStatus'),
    applyTimeout(notifications.getScheduledReminders(), 'notifications.getScheduledReminders'),
  ]);
  if (!Array.isArray(scheduledReminders)) {
    throw new TypeError(`getScheduledReminders must return an array, got ${scheduledReminders}`);
  }
  const expectedReminders = await loadExpectedReminders(dependencies);

  for (const { id } of subtractReminders(scheduledReminders, expectedReminders)) {
    await applyTimeout(notifications.cancelReminder(id), 'notifications.cancelReminder');
  }
  if (permissionStatus !== 'granted') {
    return;
  }
  for (const reminder of subtractReminders(expectedReminders, scheduledReminders)) {
    if (reminder.timestampMs > clock.getTimestampMs()) {
      await applyTimeout(
        notifications.scheduleReminder(reminder),
        'notifications.scheduleReminder',
      );
    }
  }
}
