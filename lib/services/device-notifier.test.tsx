import * as Notifications from 'expo-notifications';
import { createDeviceNotifier } from './device-notifier';

jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));

const notifier = createDeviceNotifier();

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'requestable'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])('maps the permission %j to %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifier.getPermission()).toBe(expectedPermission);
});

test('schedules under an id of kind and date, at localHour in the given zone', async () => {
  const details = { tzName: 'Asia/Kolkata', title: 'Title', body: 'Body' };
  await notifier.schedule('fullMoon', 7, '2027-01-21', details);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      identifier: 'fullMoon:2027-01-21',
      trigger: { type: 'date', date: new Date('2027-01-21T01:30:00Z'), channelId: 'alerts' },
    }),
  );
});

test('cancels only the alerts of the given kind', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'fullMoon:2027-01-21' },
    { identifier: 'dailyTip:2027-01-21' },
  ]);
  await notifier.cancel('fullMoon');
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([
    ['fullMoon:2027-01-21'],
  ]);
});
