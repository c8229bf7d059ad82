import * as Notifications from 'expo-notifications';
import { createNotificationScheduler } from '../../adapters/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const target = { kind: 'attack', attackId: 'attack-1' };
const REMINDER = {
  id: 'attack-reminder',
  timestampMs: 1_782_900_000_000,
  title: 'Title',
  body: 'Body',
  target,
};
const IOS_REQUEST = {
  identifier: 'attack-reminder',
  content: { title: 'Title', body: 'Body', data: { timestampMs: 1_782_900_000_000, target } },
  trigger: { type: 'timeInterval', seconds: 86_399.4, repeats: false },
};
const TAP_RESPONSE = { notification: { request: IOS_REQUEST } };

const scheduler = createNotificationScheduler('Reminders');

beforeEach(() => jest.resetAllMocks());

describe('the notification scheduler', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('maps the permission %j to %s', async (response, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await scheduler.getPermissionStatus()).toBe(expected);
  });

  it('schedules a date trigger under the id of the reminder', async () => {
    await scheduler.scheduleReminder(REMINDER);

    expect(Notifications.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
      identifier: 'attack-reminder',
      content: IOS_REQUEST.content,
      trigger: { type: 'date', date: 1_782_900_000_000, channelId: 'reminders' },
    });
  });

  it('creates the Android channel that the trigger refers to', async () => {
    await scheduler.scheduleReminder(REMINDER);

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
      name: 'Reminders',
      importance: 5,
    });
  });

  it('reads the time of a pending reminder from its content', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([IOS_REQUEST]);

    expect(await scheduler.getScheduledReminders()).toEqual([REMINDER]);
  });

  it('omits a notification that is not a reminder', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { ...IOS_REQUEST, content: { data: null } },
    ]);

    expect(await scheduler.getScheduledReminders()).toEqual([]);
  });

  it('reports a tap while the app runs', () => {
    const listener = jest.fn();
    scheduler.addTapListener(listener);

    Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](TAP_RESPONSE);

    expect(listener.mock.calls).toEqual([[target]]);
  });

  it('reports the tap that launched the app once', () => {
    let lastResponse = TAP_RESPONSE;
    Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
    Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
    const listener = jest.fn();

    scheduler.addTapListener(listener);
    scheduler.addTapListener(listener);

    expect(listener.mock.calls).toEqual([[target]]);
  });
});
