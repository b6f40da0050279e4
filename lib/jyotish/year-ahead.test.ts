import { buildTestChart } from '../../test/chart-builder';
import { listYearEvents } from './year-ahead';

function createYear(year) {
  return { start: new Date(`${year}-01-01`), end: new Date(`${year + 1}-01-01`) };
}

const CHART = buildTestChart({ moon: 0 });

it('lists the entry of Saturn into Pisces as the 12th house from an Aries Moon', () => {
  const event = listYearEvents(CHART, createYear(2025)).find(
    ({ kind, planet }) => kind === 'ingress' && planet === 'saturn',
  );
  expect(event).toMatchObject({ signIndex: 11, houseFromMoon: 12 });
  expect(event.instant.toISOString().slice(0, 10)).toBe('2025-03-29');
});

it('lists the six stations of Mercury in 2025', () => {
  const events = listYearEvents(CHART, createYear(2025));
  expect(
    events.filter(({ kind, planet }) => kind === 'station' && planet === 'mercury'),
  ).toHaveLength(6);
});

it('lists a new mahadasha once, without its first sub-periods', () => {
  // Ketu, Venus and the Sun take 33 years from the birth in 1990.
  const range = { start: new Date('2022-12-25'), end: new Date('2023-01-10') };
  expect(listYearEvents(CHART, range).filter(({ kind }) => kind === 'dasha')).toEqual([
    expect.objectContaining({ planet: 'moon', level: 'mahadasha' }),
  ]);
});

it('lists no dasha change when the time is unknown', () => {
  const events = listYearEvents(buildTestChart({ ascendant: null }), createYear(2025));
  expect(new Set(events.map(({ kind }) => kind))).toEqual(new Set(['ingress', 'station']));
});
