import type { PermissionStatus } from '../src/types/device';
import type { NotificationScheduler, Reminder, ReminderTarget } from '../src/types/notifications';

export interface FakeNotificationScheduler extends NotificationScheduler {
  setPermissionStatus(status: PermissionStatus): void;
  /** With no listener, the tap waits for the first one, as after a cold start. */
  tapReminder(target: ReminderTarget): void;
}

export function createFakeNotificationScheduler(): FakeNotificationScheduler {
  const remindersById = new Map<string, Reminder>();
  const tapListeners = new Set<(target: ReminderTarget) => void>();
  let permissionStatus: PermissionStatus = 'granted';
  let launchTarget: ReminderTarget | null = null;

  return {
    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      if (permissionStatus === 'undetermined') {
        permissionStatus = 'granted';
      }
      return permissionStatus;
    },
    getScheduledReminders: async () =>
      [...remindersById.values()].sort((a, b) => a.timestampMs - b.timestampMs),
    async scheduleReminder(reminder) {
      remindersById.set(reminder.id, reminder);
    },
    async cancelReminder(reminderId) {
      remindersById.delete(reminderId);
    },
    clearReminders: async () => remindersById.clear(),
    addTapListener(listener) {
      tapListeners.add(listener);
      if (launchTarget) {
        listener(launchTarget);
        launchTarget = null;
      }
      return () => tapListeners.delete(listener);
    },
    setPermissionStatus(status) {
      permissionStatus = status;
    },
    tapReminder(target) {
      launchTarget = tapListeners.size === 0 ? target : null;
      tapListeners.forEach((listener) => listener(target));
    },
  };
}
