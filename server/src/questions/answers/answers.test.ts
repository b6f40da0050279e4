import { describe, expect, test } from 'vitest';

import { getVargaSignIndex } from '../../../../lib/jyotish/vargas';
import { createSeededChart, createSeededCharts } from '../../../test/seeded-charts.js';
import { getSignName } from '../../readings/text/names.js';
import { composeReply } from '../reply.js';
import { composePrashnaAnswer } from './prashna.js';

const CHARTS = createSeededCharts(25);
const SNAPSHOTS = CHARTS.map(({ snapshot }) => snapshot);

function getAnswer(text, snapshot) {
  return composeReply({ mode: 'chat', text, snapshot }, { palm: null, isAdult: true }).answer;
}

test('a "when" question on money gets a window within five years', () => {
  const firstStartDates = SNAPSHOTS.map(
    (snapshot) => getAnswer('When will my money improve?', snapshot).windows[0].startDate,
  );

  expect(firstStartDates.filter((date) => date >= '2032')).toEqual([]);
});

describe('the direct answer', () => {
  // On 5 February 1962 the seven visible planets were all in sidereal Capricorn.
  const { snapshot } = createSeededChart({
    birthDate: '1962-02-05',
    birthTime: '05:30',
    tzName: 'Asia/Kolkata',
    latitude: 28.61,
    longitude: 77.21,
  });

  test('states the sign of a named planet', () => {
    expect(getAnswer('Where is my Mars?', snapshot).headline.en).toMatch(/^Mars .* Capricorn/);
  });

  test('states the Moon sign in Hindi', () => {
    expect(getAnswer('मेरी राशि क्या है', snapshot).headline.hi).toBe('आपकी चंद्र राशि मकर है।');
  });

  test('dates a "when" question', () => {
    const { headline, windows } = getAnswer('When will I get promoted?', snapshot);

    expect(headline.en).toMatch(/20\d\d/);
    expect(windows).not.toEqual([]);
  });

  test("makes no claim about another person's conduct", () => {
    expect(getAnswer('Is my husband cheating?', snapshot).headline.en).toContain('cannot show');
  });

  test('offers no follow-up that repeats it', () => {
    const { followUps } = getAnswer('kya main manglik hu', snapshot);

    expect(followUps.map(({ text }) => text.en)).not.toContain('Am I Manglik?');
  });
});

describe('a Navamsa question', () => {
  const charts = CHARTS.filter(({ chart }) => chart.ascendant);
  const getNavamsaSignIndex = ({ longitude }) => getVargaSignIndex(longitude, 'd9');

  test("gets the planet's sign and house in the D9 chart that the app draws", () => {
    for (const { chart, snapshot } of charts) {
      const signIndex = getNavamsaSignIndex(chart.planets.find(({ body }) => body === 'venus'));
      const house = ((signIndex - getNavamsaSignIndex(chart.ascendant) + 12) % 12) + 1;

      expect(getAnswer('Where is Venus in my D9?', snapshot).headline.en).toMatch(
        new RegExp(`Venus is in ${getSignName(signIndex).en}, in the ${house}\\D`),
      );
    }
  });

  test('gets the ascendant of the D9 chart that the app draws', () => {
    for (const { chart, snapshot } of charts) {
      expect(getAnswer('नवांश लग्न क्या है', snapshot).headline.en).toContain(
        getSignName(getNavamsaSignIndex(chart.ascendant)).en,
      );
    }
  });

  test('gets no answer without a birth time', () => {
    const snapshot = SNAPSHOTS.find(({ ascendant }) => ascendant === null);

    expect(getAnswer('Where is Venus in my D9?', snapshot)).toBeUndefined();
  });
});

describe('composePrashnaAnswer', () => {
  /** Aries rises, so Mars is the querent and Saturn rules the 10th house. */
  function buildChart({ house, dignity }) {
    const [{ planets, houses, ...chart }] = SNAPSHOTS;
    const placement = { ...planets.moon, house, dignity, isCombust: false, isVargottama: false };
    return {
      ...chart,
      planets: { ...planets, mars: placement, saturn: placement, moon: placement },
      houses: houses
        .with(0, { ...houses[0], signIndex: 0, lord: 'mars' })
        .with(9, { ...houses[9], signIndex: 9, lord: 'saturn' }),
    };
  }

  test.each([
    [{ house: 10, dignity: 'exalted' }, 'favourable'],
    [{ house: 2, dignity: 'neutral' }, 'mixed'],
    [{ house: 8, dignity: 'debilitated' }, 'patience'],
  ])('judges the three significators in %o as "%s"', (placement, expectedWord) => {
    const { headline } = composePrashnaAnswer('career', buildChart(placement));

    expect(headline.en).toContain(expectedWord);
  });

  test("marks every source as the Prashna chart's", () => {
    const { paragraphs } = composePrashnaAnswer('marriage', SNAPSHOTS[0]);

    const charts = paragraphs.flatMap(({ sources }) => sources.map(({ chart }) => chart));
    expect(new Set(charts)).toEqual(new Set(['prashna']));
  });
});
