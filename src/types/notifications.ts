import { z } from 'zod';
import type { PermissionStatus } from './device';
import { idSchema, type Unsubscribe } from './primitives';

/** What a tap on a reminder opens. */
export const reminderTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('attack'), attackId: idSchema }),
  z.object({ kind: z.literal('injection') }),
  z.object({ kind: z.literal('preventiveDose') }),
]);

export type ReminderTarget = z.infer<typeof reminderTargetSchema>;

export interface Reminder {
  id: string;
  timestampMs: number;
  title: string;
  body: string;
  target: ReminderTarget;
}

export interface NotificationScheduler {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getScheduledReminders(): Promise<Reminder[]>;
  /** Replaces any scheduled reminder with the same `id`. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(reminderId: string): Promise<void>;
  /** Cancels every scheduled reminder and dismisses the delivered ones. */
  clearReminders(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  addTapListener(listener: (target: ReminderTarget) => void): Unsubscribe;
}
