import { computeBirthChart } from '@/lib/jyotish/birth-chart';
import { buildChartDiagram } from '@/lib/jyotish/diagram';
import { getHouseFacts } from '@/lib/jyotish/house-facts';
import { addYears } from '@/lib/jyotish/intervals';
import { checkKaalSarp } from '@/lib/jyotish/kaal-sarp';
import { computeSadeSatiTimeline } from '@/lib/jyotish/sade-sati';
import { findTimingWindows, TIMING_TOPICS } from '@/lib/jyotish/timing';
import { listYearEvents } from '@/lib/jyotish/year-ahead';
import { findYogas } from '@/lib/jyotish/yogas';
import { HOUSES } from '@/lib/jyotish/zodiac';
import { buildTestChart, DELHI } from '@/test/chart-builder';
import { REFERENCE_CHARTS } from '@/test/reference-charts';
import { FORMATTERS } from '../formatter';
import { listAvakhadaRows, listBirthPanchangRows, listGhatakRows } from './chakras';
import { createChartDates } from './chart-dates';
import { describeHouse } from './houses';
import { describeKaalSarp } from './kaal-sarp';
import { describeSadeSatiStatus } from './sade-sati';
import { describeTimingReasons } from './timing';
import { describeYearEvent } from './year-events';
import { describeYoga } from './yogas';

const { en } = FORMATTERS;

function findValue(rows, label) {
  return rows.find((row) => row.label === label)?.value;
}

function describeEverything(formatter, chart) {
  const diagram = buildChartDiagram(chart, 'd1');
  const start = addYears(chart.instant, 25);
  const end = addYears(start, 2);
  return [
    HOUSES.map((house) => describeHouse(formatter, chart, getHouseFacts(diagram, house))),
    findYogas(chart, 'male').map((yoga) => describeYoga(formatter, chart, yoga)),
    describeKaalSarp(formatter, checkKaalSarp(chart)),
    listAvakhadaRows(formatter, chart),
    listGhatakRows(formatter, chart, 'other'),
    listBirthPanchangRows(formatter, chart),
    listYearEvents(chart, { start, end }).map((event) => describeYearEvent(formatter, event)),
    TIMING_TOPICS.flatMap((topic) =>
      findTimingWindows({ chart, topic, startInstant: start, endInstant: end }),
    ).map((window) => describeTimingReasons(formatter, window)),
  ];
}

it.each(['en', 'hi'])('leaves no key or placeholder unfilled in %s', (language) => {
  const descriptions = REFERENCE_CHARTS.slice(0, 20).map(({ input }, index) =>
    describeEverything(
      FORMATTERS[language],
      computeBirthChart(index % 4 ? input : { ...input, birthTime: null }),
    ),
  );
  expect(JSON.stringify(descriptions)).not.toMatch(/%\{|\[missing|undefined|NaN/);
});

it('composes a house from its sign, lord, occupants and aspects', () => {
  const chart = buildTestChart({ venus: 340, mars: 190 });
  const { summary } = describeHouse(en, chart, getHouseFacts(buildChartDiagram(chart, 'd1'), 7));
  expect(summary).toMatch(
    /With Libra here.*Venus is in the 12th house.*strong in Pisces.*It holds Mars.*aspect of Jupiter/,
  );
});

it.each([
  [15, 'Formed by Sun and Mercury in the 5th house.'],
  [null, 'Formed by Sun and Mercury in Leo.'],
])('with the ascendant %s, a yoga reads "%s"', (ascendant, expected) => {
  const chart = buildTestChart({ ascendant, sun: 125, mercury: 140 });
  const yoga = findYogas(chart).find(({ key }) => key === 'budhaditya');
  expect(describeYoga(en, chart, yoga).formation).toBe(expected);
});

it('names the type of Kaal Sarp', () => {
  expect(describeKaalSarp(en, checkKaalSarp(buildTestChart({ rahu: 20 }))).status).toBe(
    'Anant type',
  );
});

describe('without a birth time', () => {
  const rows = listAvakhadaRows(
    en,
    computeBirthChart({ birthDate: '2025-04-09', birthTime: null, ...DELHI }),
  );

  it('shows both nakshatras of the day', () => {
    expect(findValue(rows, 'Nakshatra')).toBe('Magha or Purva Phalguni');
  });

  it('leaves out the name syllable', () => {
    expect(findValue(rows, 'Name syllable')).toBeUndefined();
  });
});

it('gives a birth before sunrise the previous weekday', () => {
  const mondayChart = computeBirthChart({ birthDate: '2024-01-01', birthTime: '04:00', ...DELHI });
  expect(listBirthPanchangRows(en, mondayChart)[0].value).toBe('Sunday');
});

it.each([
  ['2021-01-01', 'Sade Sati: Peak phase', 'Sade Sati ends on 29 March 2025'],
  ['2017-08-01', 'A break in Sade Sati', 'Saturn returns on 26 October 2017'],
])('on %s, a Capricorn Moon reads "%s"', (date, title, detail) => {
  const chart = buildTestChart({ moon: 280 });
  const now = new Date(date);
  const timeline = computeSadeSatiTimeline({ moonSignIndex: 9, birthInstant: chart.instant, now });
  expect(describeSadeSatiStatus(en, chart, timeline, now)).toEqual({ title, detail });
});

it.each([
  ['2026-12-18', 'short', '6 Oct – 18 Dec 2026'],
  ['2027-02-07', 'monthYear', 'Oct 2026 – Feb 2027'],
  ['2026-12-18', 'year', '2026'],
])('formats a range to %s in the %s style', (endDate, style, expected) => {
  const range = { start: new Date('2026-10-05T20:00Z'), end: new Date(endDate) };
  expect(createChartDates(en, buildTestChart({})).formatRange(range, style)).toBe(expected);
});

test('a birth with a manual offset is not dated before the birth date', () => {
  // At 00:10 in UTC+6:30, the zone's clock showed 23:10 of the day before.
  const details = { ...DELHI, birthDate: '1950-01-01', birthTime: '00:10', utcOffsetMinutes: 390 };
  const chart = computeBirthChart(details);
  expect(createChartDates(en, chart).toDate(chart.instant)).toBe('1950-01-01');
});
