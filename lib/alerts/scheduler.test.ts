import { createFakeNotifier } from '../../dev/services/fake-notifier';
import { cancelAlerts, replaceAlerts } from './scheduler';

function createAlerts(localHour) {
  const details = { localHour, tzName: 'Asia/Kolkata', title: 'Title', body: 'Body' };
  return [
    { kind: 'dailyTip', date: '2027-01-11', ...details },
    { kind: 'fullMoon', date: '2027-01-21', ...details },
  ];
}

test('overlapping calls leave only the alerts of the last', async () => {
  const notifier = createFakeNotifier();
  await Promise.all([6, 7, 8].map((hour) => replaceAlerts(notifier, createAlerts(hour), 'Alerts')));
  expect(notifier.pendingAlerts).toEqual(createAlerts(8));
});

test('a cancellation also removes the alerts of a call that is still running', async () => {
  const notifier = createFakeNotifier();
  await Promise.all([replaceAlerts(notifier, createAlerts(7), 'Alerts'), cancelAlerts(notifier)]);
  expect(notifier.pendingAlerts).toEqual([]);
});

test('a failed call rejects and does not block the next', async () => {
  const notifier = createFakeNotifier();
  jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));
  await expect(replaceAlerts(notifier, createAlerts(6), 'Alerts')).rejects.toThrow(
    'schedule failed',
  );
  await replaceAlerts(notifier, createAlerts(7), 'Alerts');
  expect(notifier.pendingAlerts).toEqual(createAlerts(7));
});
