import events from '../../test/fixtures/reference-events.json';
import { PUBLISHED } from '../../test/published-kundli';
import { MILLISECONDS_PER_DAY } from '../astronomy/julian-day';
import { createRange } from '../collections';
import { toLocalDateTime } from '../geo/time-zone';
import { computeSadeSatiTimeline, findSadeSatiPeriods } from './sade-sati';

const RANGE = { startInstant: new Date('1930-01-01'), endInstant: new Date('2081-01-01') };
const CAPRICORN = 9;

function computeTimeline(now, birth = '1990-01-01') {
  return computeSadeSatiTimeline({
    moonSignIndex: CAPRICORN,
    birthInstant: new Date(birth),
    now: new Date(now),
  });
}

function toDate(instant) {
  return toLocalDateTime(instant, 'Asia/Kolkata').date;
}

it.each(PUBLISHED.saturnIngresses)(
  'starts the peak within a day of the published $expected.date',
  (row) => {
    const errors = findSadeSatiPeriods({ moonSignIndex: row.sign - 1, ...RANGE })
      .filter(({ phase }) => phase === 'peak')
      .map(({ start }) => Math.abs(Date.parse(toDate(start)) - Date.parse(row.expected.date)));
    expect(Math.min(...errors)).toBeLessThanOrEqual(MILLISECONDS_PER_DAY);
  },
);

it.each(createRange(12))(
  'starts a period at each reference ingress that concerns Moon sign %s',
  (moonSignIndex) => {
    const phasesByDistance = { 11: 'rising', 0: 'peak', 1: 'setting', 3: 'dhaiya', 7: 'dhaiya' };
    const expectedPhases = events.saturnIngresses
      .map(({ signIndex }) => phasesByDistance[(signIndex - moonSignIndex + 12) % 12])
      .filter(Boolean);
    const periods = findSadeSatiPeriods({ moonSignIndex, ...RANGE }).filter(
      ({ start }) => start > RANGE.startInstant,
    );
    expect(periods.map(({ phase }) => phase)).toEqual(expectedPhases);
  },
);

it('joins the re-entries of one Sade Sati into one cycle', () => {
  const { start, end } = computeTimeline('2021-01-01').currentCycle;
  expect([toDate(start), toDate(end)]).toEqual(['2017-01-26', '2025-03-29']);
});

it('has a current cycle but no period while Saturn has stepped back out', () => {
  const { currentCycle, currentPeriod } = computeTimeline('2017-08-01');
  expect([currentCycle.kind, currentPeriod]).toEqual(['sadeSati', null]);
});

it('gives the next Sade Sati between cycles', () => {
  const { currentCycle, nextSadeSati } = computeTimeline('2026-01-01');
  expect([currentCycle, nextSadeSati.start.getUTCFullYear()]).toEqual([null, 2046]);
});

it('covers 100 years for a birth decades from now', () => {
  expect(computeTimeline('2050-01-01', '2050-01-01').end).toEqual(new Date('2150-01-01'));
});

it('reaches today for a person over 100', () => {
  expect(computeTimeline('2021-01-01', '1900-01-01').currentPeriod.phase).toBe('peak');
});
