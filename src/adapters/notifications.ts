import * as Notifications from 'expo-notifications';
import { z } from 'zod';
import type { PermissionStatus } from '../types/device';
import {
  type NotificationScheduler,
  type Reminder,
  reminderTargetSchema,
} from '../types/notifications';

const CHANNEL_ID = 'reminders';

/** iOS reports a date trigger as an interval, so the time is also stored in the content. */
const contentDataSchema = z.object({ timestampMs: z.number(), target: reminderTargetSchema });

/** Android reports `status` as denied before the first request, so `canAskAgain` decides. */
function toPermissionStatus({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (status === 'granted') {
    return 'granted';
  }
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** Returns null for a notification that is not a reminder. */
function parseReminder({
  identifier,
  content,
}: Notifications.NotificationRequest): Reminder | null {
  const { data } = contentDataSchema.safeParse(content.data);
  return data
    ? { id: identifier, title: content.title ?? '', body: content.body ?? '', ...data }
    : null;
}

/** `channelName` labels the reminders in Android's notification settings. */
export function createNotificationScheduler(channelName: string): NotificationScheduler {
  // Without a handler, a reminder that fires while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  /** Idempotent, and a no-op on iOS. */
  async function createChannel(): Promise<void> {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }

  return {
    getPermissionStatus: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows the permission prompt only once a channel exists.
      await createChannel();
      const request = { ios: { allowAlert: true, allowSound: true } };
      return toPermissionStatus(await Notifications.requestPermissionsAsync(request));
    },
    async getScheduledReminders() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => parseReminder(request) ?? []);
    },
    async scheduleReminder({ id, timestampMs, title, body, target }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { timestampMs, target } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: timestampMs,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelReminder: (reminderId) => Notifications.cancelScheduledNotificationAsync(reminderId),
    async clearReminders() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    addTapListener(listener) {
      function reportTap({ notification }: Notifications.NotificationResponse): void {
        // The library keeps the last response, and would replay it to the next listener.
        Notifications.clearLastNotificationResponse();
        const reminder = parseReminder(notification.request);
        if (reminder) {
          listener(reminder.target);
        }
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        reportTap(launchResponse);
      }
      return () => subscription.remove();
    },
  };
}
