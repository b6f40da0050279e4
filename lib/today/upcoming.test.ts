import { listSkyEvents } from '../alerts/sky-events';
import { DEFAULT_CITY } from '../geo/city';
import { addDays } from '../geo/civil-date';
import { listFestivalsInRange } from '../panchang/festivals';
import { selectUpcoming } from './upcoming';

function listUpcomingLabels(today) {
  const range = { ...DEFAULT_CITY, startDate: today };
  const festivals = listFestivalsInRange({ ...range, endDate: addDays(today, 60) });
  const skyEvents = listSkyEvents({ ...range, dayCount: 31 });
  return selectUpcoming(festivals, skyEvents, today).map(
    (item) => `${item.date} ${item.festival?.key ?? item.skyEventKind}`,
  );
}

test('on Diwali, the next festival is Govardhan Puja', () => {
  expect(listUpcomingLabels('2026-11-08')).toContain('2026-11-10 govardhanPuja');
});

test('lists the next full Moon', () => {
  expect(listUpcomingLabels('2027-01-10')).toContain('2027-01-22 fullMoon');
});

test('omits a full Moon whose alert is active', () => {
  expect(listUpcomingLabels('2027-01-21').join()).not.toContain('fullMoon');
});
