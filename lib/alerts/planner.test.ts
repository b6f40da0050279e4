import fc from 'fast-check';
import referenceEvents from '../../test/fixtures/reference-events.json';
import { FORMATTERS } from '../i18n/formatter';
import { getAlertInstant } from './alert-time';
import { planAlerts } from './planner';

const DAY_MS = 86_400_000;
const ALL_ENABLED = { dailyTip: true, retrograde: true, fullMoon: true, localHour: 7 };
const TZ_NAMES = ['Asia/Kolkata', 'America/New_York', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];

function createPlan({ now = '2026-01-01T00:00:00Z', tzName = 'Asia/Kolkata', ...overrides } = {}) {
  return planAlerts({
    preferences: { ...ALL_ENABLED, ...overrides.preferences },
    now: new Date(now),
    tzName,
    formatter: FORMATTERS[overrides.language ?? 'en'],
  });
}

function listDates(alerts, kind) {
  return alerts.filter((alert) => alert.kind === kind).map(({ date }) => date);
}

/** Uses the runtime's own zone data, which the planner does not. */
function listPreviousDates(instants, timeZone) {
  return instants
    .filter((utc) => utc > '2026-01-03' && utc < '2026-12-30')
    .map((utc) => new Date(utc).toLocaleDateString('en-CA', { timeZone }))
    .map((date) => new Date(Date.parse(date) - DAY_MS).toISOString().slice(0, 10));
}

describe.each(TZ_NAMES)('in %s', (tzName) => {
  test('each full Moon of the reference has an alert on the day before', () => {
    expect(listDates(createPlan({ tzName }), 'fullMoon')).toEqual(
      listPreviousDates(referenceEvents.fullMoons, tzName),
    );
  });

  test('each retrograde station of the reference has an alert on the day before', () => {
    const stations = referenceEvents.mercuryStations.filter(({ retrograde }) => retrograde);
    expect(listDates(createPlan({ tzName }), 'retrograde')).toEqual(
      listPreviousDates(
        stations.map(({ utc }) => utc),
        tzName,
      ),
    );
  });
});

test('plans only the enabled kinds', () => {
  const alerts = createPlan({ preferences: { dailyTip: false, retrograde: false } });
  expect(new Set(alerts.map(({ kind }) => kind))).toEqual(new Set(['fullMoon']));
});

test.each([
  ['before', '2027-01-10T01:29:00Z', '2027-01-10'],
  ['after', '2027-01-10T01:31:00Z', '2027-01-11'],
])('%s localHour, at %s, the first tip is on %s', (_label, now, expectedDate) => {
  expect(listDates(createPlan({ now }), 'dailyTip')[0]).toBe(expectedDate);
});

test('localHour follows the clock across a daylight-saving change', () => {
  const instants = ['2027-03-13', '2027-03-14'].map((date) =>
    getAlertInstant(7, date, 'America/New_York').toISOString(),
  );
  expect(instants).toEqual(['2027-03-13T12:00:00.000Z', '2027-03-14T11:00:00.000Z']);
});

test('a localHour that daylight saving skips moves to the next hour', () => {
  expect(getAlertInstant(2, '2027-03-14', 'America/New_York').toISOString()).toBe(
    '2027-03-14T07:00:00.000Z',
  );
});

test('an alert is written in the given language', () => {
  const alert = createPlan({ language: 'hi' }).find(({ kind }) => kind === 'fullMoon');
  expect(alert.title).toBe('कल चाँद पूरा होगा');
});

test('any plan has at most 64 alerts, all distinct and in the future', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2090, 0) }),
      fc.constantFrom(...TZ_NAMES),
      fc.integer({ min: 0, max: 23 }),
      (now, tzName, localHour) => {
        const alerts = createPlan({ now, tzName, preferences: { localHour } });
        const instants = alerts.map(({ date }) => getAlertInstant(localHour, date, tzName));
        expect(alerts.length).toBeLessThanOrEqual(64);
        expect(new Set(alerts.map(({ kind, date }) => kind + date)).size).toBe(alerts.length);
        expect(Math.min(...instants)).toBeGreaterThan(now);
      },
    ),
    { seed: 6, numRuns: 60 },
  );
});
