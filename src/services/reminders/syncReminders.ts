import { findOpenAttack } from '../../data/attackRepository';
import { listLatestInjections } from '../../data/injectionRepository';
import { listMedications } from '../../data/medicationRepository';
import { listPreventiveDoses, listPreventiveSchedules } from '../../data/preventiveRepository';
import { getSettings } from '../../data/settingsRepository';
import { getToday } from '../../domain/instants';
import { planReminders } from '../../domain/reminders/planReminders';
import { listInjectedTreatments } from '../../domain/treatments/injections';
import { getTranslator } from '../../i18n';
import type { Dependencies } from '../../types/dependencies';
import type { Reminder } from '../../types/notifications';
import { applyTimeout } from '../timeout';

function loadExpectedReminders({ database, clock }: Dependencies): Promise<Reminder[]> {
  const today = getToday(clock);
  return database.runQuery(async (connection) => {
    const t = getTranslator((await getSettings(connection)).language);
    const injectedTreatments = listInjectedTreatments(
      await listMedications(connection),
      await listLatestInjections(connection),
    );
    const plannedReminders = planReminders(clock, {
      today,
      openAttack: await findOpenAttack(connection),
      injectedTreatments,
      schedules: await listPreventiveSchedules(connection),
      todayDoses: await listPreventiveDoses(connection, { startDate: today, endDate: today }),
    });
    return plannedReminders.map(({ messageKey, ...reminder }) => ({
      ...reminder,
      title: t(`reminders.${messageKey}.title`),
      body: t(`reminders.${messageKey}.body`),
    }));
  });
}

function serializeReminder({ id, timestampMs, title, body, target }: Reminder): string {
  return JSON.stringify([id, timestampMs, title, body, target]);
}

function subtractReminders(reminders: Reminder[], removedReminders: Reminder[]): Reminder[] {
  const removedKeys = new Set(removedReminders.map(serializeReminder));
  return reminders.filter((reminder) => !removedKeys.has(serializeReminder(reminder)));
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
