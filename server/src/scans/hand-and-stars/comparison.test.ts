import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createSeededCharts } from '../../../test/seeded-charts.js';
import { compareHandWithChart } from './comparison.js';
import { compareStrengths, summarizeVerdicts } from './verdict.js';

const [{ snapshot: timedSnapshot }, , , , { snapshot: untimedSnapshot }] = createSeededCharts(5);
const BROAD_AREA = { level: 'high', value: 0.9, ratio: 0.1 };

const estimate = (strength, uncertainty = 0.1) => ({ strength, uncertainty });

function compareMars({ quality = 1, area = BROAD_AREA, snapshot = timedSnapshot, placement = {} }) {
  const mount = {
    planet: 'mars',
    prominence: area?.value ?? 0.5,
    evidence: { area, fingerLength: null, reachingLines: [] },
  };
  const mars = { ...snapshot.planets.mars, isCombust: false, isVargottama: false, ...placement };
  const scan = { id: randomUUID(), analysis: { quality, mounts: [mount] } };
  return compareHandWithChart(scan, { ...snapshot, planets: { ...snapshot.planets, mars } })[0];
}

test.each([
  [0.9, 0.9, 'agree'],
  [0.5, 0.5, 'agree'],
  [0.1, 0.1, 'agree'],
  [0.9, 0.5, 'partial'],
  [0.5, 0.1, 'partial'],
  [0.9, 0.1, 'differ'],
  [0.1, 0.9, 'differ'],
])('a mount of %f and a planet of %f give %s', (hand, chart, expectedVerdict) => {
  expect(compareStrengths(estimate(hand), estimate(chart)).verdict).toBe(expectedVerdict);
});

test('a mount on the border between two levels has a confidence of 50', () => {
  expect(compareStrengths(estimate(0.6501), estimate(1, 0.001)).confidence).toBe(50);
});

test('confidence is a whole percentage that never claims certainty', () => {
  const anyEstimate = fc.record({
    strength: fc.double({ min: 0, max: 1, noNaN: true }),
    uncertainty: fc.double({ min: 0.01, max: 0.3, noNaN: true }),
  });
  const isInRange = fc.property(anyEstimate, anyEstimate, (hand, chart) => {
    const { confidence } = compareStrengths(hand, chart);
    return Number.isInteger(confidence) && confidence > 0 && confidence <= 95;
  });

  expect(fc.check(isInRange, { seed: 1 }).counterexample).toBeNull();
});

test.each([
  [['agree', 'agree', 'partial'], 'agree'],
  [['agree', 'partial', 'partial'], 'partial'],
  [['agree', 'differ'], 'partial'],
  [['differ', 'differ', 'agree'], 'differ'],
])('%j is summarized as %s', (verdicts, expectedVerdict) => {
  expect(summarizeVerdicts(verdicts.map((verdict) => ({ verdict })))).toBe(expectedVerdict);
});

test('a broad mount agrees with an exalted planet, and both facts are named', () => {
  const row = compareMars({ placement: { dignity: 'exalted', signIndex: 9, house: 10 } });

  expect(row).toMatchObject({
    verdict: 'agree',
    hand: { evidence: { en: 'Broad mount', hi: 'चौड़ा पर्वत' } },
    chart: { evidence: { en: 'In Capricorn, its sign of exaltation, in the 10th house' } },
  });
});

test('a poorer photo lowers the confidence', () => {
  const placement = { dignity: 'exalted', house: 10 };

  expect(compareMars({ quality: 0.3, placement }).confidence).toBeLessThan(
    compareMars({ placement }).confidence,
  );
});

test('without a birth time, the house is counted from the Moon', () => {
  expect(compareMars({ snapshot: untimedSnapshot }).chart.evidence.en).toContain('from the Moon');
});

test('a mount that could not be measured says so and has a confidence under 50', () => {
  const row = compareMars({ area: null, placement: { dignity: 'neutral', house: 2 } });

  expect(row.hand.evidence.en).toBe('Not measurable in this photo');
  expect(row.confidence).toBeLessThan(50);
});
