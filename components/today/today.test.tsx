import { act, fireEvent, screen } from '@testing-library/react-native';
import { onlineManager } from '@tanstack/react-query';
import { createFakeNotifier } from '@/dev/services/fake-notifier';
import { DEFAULT_CITY } from '@/lib/geo/city';
import { setHomeCity } from '@/lib/stores/home-city';
import { endSession } from '@/lib/stores/session';
import { setLanguage } from '@/lib/stores/settings';
import { failWithNetworkError } from '@/test/fake-api';
import { createMemoryTokenStore } from '@/test/fake-services';
import { ASHA, UNKNOWN_TIME } from '@/test/people';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';

const ALL_DISABLED = { dailyTip: false, retrograde: false, fullMoon: false, localHour: 7 };

describe('Today', () => {
  test('greets the account holder and opens on the rashifal of their Moon sign', async () => {
    await renderApp('/');
    expect(screen.getByText('Namaste, Asha')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Aquarius · yours', selected: true })).toBeOnTheScreen();
    expect(screen.getByText(/^Moon in Capricorn, 12th from Aquarius/)).toBeOnTheScreen();
  });

  test('shows the rashifal of another sign in full', async () => {
    await renderApp('/');
    await pressButton('Leo', 'tab');
    await pressButton('Read in full');
    expect(screen.getAllByText(/ from Leo, until /)).toHaveLength(7);
  });

  test('names both Moon signs that an unknown birth time allows', async () => {
    await renderApp('/', { people: [{ ...ASHA, ...UNKNOWN_TIME, birthDate: '1992-08-13' }] });
    expect(screen.getByText(/The Moon was in Capricorn and Aquarius/)).toBeOnTheScreen();
  });

  test('shows the Panchang, tip and rashifal when the server is unreachable', async () => {
    await renderApp('/', { routes: { 'GET /people': failWithNetworkError } });
    expect(screen.getByText('Shravana nakshatra')).toBeOnTheScreen();
    expect(screen.getByText(/^This morning’s/)).toBeOnTheScreen();
    expect(screen.getByText(/^Moon in Capricorn, 10th from Aries/)).toBeOnTheScreen();
  });

  test('rolls over at the home city’s midnight', async () => {
    await renderApp('/', { now: '2027-01-10T18:29:30Z' });
    expect(screen.getByText('Sunday, 10 January')).toBeOnTheScreen();
    await advanceTime(60_000);
    expect(screen.getByText('Monday, 11 January')).toBeOnTheScreen();
    expect(screen.getByText('Monday’s planet: Moon')).toBeOnTheScreen();
  });

  test('shows a festival on its day', async () => {
    await renderApp('/', { now: '2026-11-08T04:00:00Z' });
    expect(screen.getByText('Diwali')).toBeOnTheScreen();
  });

  test('shows the alerts that are active', async () => {
    await renderApp('/', { now: '2027-02-20T04:00:00Z' });
    expect(screen.getByText('Mercury is retrograde')).toBeOnTheScreen();
    expect(screen.getByText('Full Moon tomorrow')).toBeOnTheScreen();
  });
});

describe('alerts', () => {
  async function renderSettings({ permission, preferences, routes } = {}) {
    const notifier = createFakeNotifier(permission);
    const app = await renderApp('/settings', {
      services: { notifier },
      routes: {
        'GET /me/notification-preferences': { ...ALL_DISABLED, ...preferences },
        'PUT /me/notification-preferences': ({ body }) => body,
        'PUT /me/device-token': {},
        ...routes,
      },
    });
    return { ...app, notifier };
  }

  function renderWithFullMoonEnabled(routes) {
    return renderSettings({ permission: 'granted', preferences: { fullMoon: true }, routes });
  }

  // The native switch takes `value` on iOS and `on` on Android.
  function isSwitchOn(label) {
    const { value, on } = screen.getByLabelText(label).props;
    return value ?? on;
  }

  async function setSwitch(name, value) {
    fireEvent(screen.getByLabelText(name), 'valueChange', value);
    await advanceTime();
    await advanceTime();
  }

  function listBodies(requests, route) {
    return requests.filter((request) => request.route === route).map(({ body }) => body);
  }

  afterEach(() => act(() => onlineManager.setOnline(true)));

  test('enabling an alert saves it, schedules it and registers the device', async () => {
    const { notifier, requests } = await renderSettings();
    await setSwitch('Full Moon', true);
    expect(listBodies(requests, 'PUT /me/notification-preferences')).toEqual([
      { ...ALL_DISABLED, fullMoon: true },
    ]);
    expect(notifier.calls).toContainEqual(['schedule', 'fullMoon', 7, '2027-01-21']);
    expect(listBodies(requests, 'PUT /me/device-token')).toHaveLength(1);
  });

  test('a refused permission leaves the switch off and is explained', async () => {
    const { notifier, requests } = await renderSettings();
    notifier.promptResult = 'blocked';
    await setSwitch('Morning tip', true);
    expect(isSwitchOn('Morning tip')).toBe(false);
    expect(screen.getByText('Notifications are off for Tararekha')).toBeOnTheScreen();
    expect(listBodies(requests, 'PUT /me/notification-preferences')).toEqual([]);
  });

  test('disabling an alert cancels it', async () => {
    const { notifier } = await renderWithFullMoonEnabled();
    await setSwitch('Full Moon', false);
    expect(notifier.pendingAlerts).toEqual([]);
  });

  test('a failed save keeps the switch and the alerts as they were', async () => {
    const { notifier } = await renderWithFullMoonEnabled({
      'PUT /me/notification-preferences': failWithNetworkError,
    });
    await setSwitch('Full Moon', false);
    expect(isSwitchOn('Full Moon')).toBe(true);
    expect(notifier.pendingAlerts[0].date).toBe('2027-01-21');
  });

  test('offline, Settings says that a change needs a connection', async () => {
    await renderWithFullMoonEnabled();
    act(() => onlineManager.setOnline(false));
    expect(screen.getByText(/Changing alerts needs a connection/)).toBeOnTheScreen();
  });

  test('a new hour reschedules', async () => {
    const { notifier } = await renderWithFullMoonEnabled();
    await pressButton(/Alert time/);
    await pressButton('9:00 am', 'radio');
    await advanceTime();
    expect(notifier.pendingAlerts[0].localHour).toBe(9);
  });

  test('a new language reschedules', async () => {
    const { notifier } = await renderWithFullMoonEnabled();
    act(() => setLanguage('hi'));
    await advanceTime();
    expect(notifier.pendingAlerts[0].title).toBe('कल चाँद पूरा होगा');
  });

  test('a new zone reschedules', async () => {
    const { notifier } = await renderWithFullMoonEnabled();
    act(() => setHomeCity({ ...DEFAULT_CITY, tzName: 'Europe/London' }));
    await advanceTime();
    expect(notifier.pendingAlerts[0].tzName).toBe('Europe/London');
  });

  test('a scheduling failure is shown and can be retried', async () => {
    const { notifier } = await renderSettings();
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));
    await setSwitch('Full Moon', true);
    await pressButton('Try again');
    expect(notifier.pendingAlerts[0].date).toBe('2027-01-21');
  });

  test('signing out cancels every alert', async () => {
    const { notifier } = await renderWithFullMoonEnabled();
    expect(notifier.pendingAlerts).not.toEqual([]);
    await act(() => endSession(createMemoryTokenStore('test-token'), 'signedOut'));
    await advanceTime();
    expect(notifier.pendingAlerts).toEqual([]);
  });

  test('tapping an alert opens Today', async () => {
    const { notifier, getPathname } = await renderWithFullMoonEnabled();
    act(() => notifier.tapAlert());
    await advanceTime();
    expect(getPathname()).toBe('/');
  });
});
