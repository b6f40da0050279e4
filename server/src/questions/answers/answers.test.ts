import { describe, expect, test } from 'vitest';

import { createSeededChart, createSeededCharts } from '../../../test/seeded-charts.js';
import { composeReply } from '../reply.js';
import { composePrashnaAnswer } from './prashna.js';

const SNAPSHOTS = createSeededCharts(25).map(({ snapshot }) => snapshot);

const QUESTIONS = [
  'When should I change my job?',
  'Will I marry in 2029?',
  'Which career suits me?',
  'Will I go abroad?',
  'Why do my wife and I fight?',
  'Which god should I worship?',
  'When will I buy a house?',
  'What are my strengths?',
  'How is next year?',
  'How will today go?',
  'How is my week?',
  'How is 1999 for me?',
  'When will my bad time end?',
  'What does my Venus dasha bring?',
  'Do I have any dosha?',
  'Do I have pitra dosha?',
  'Suggest a remedy for my career',
  'Where is my Ketu?',
  'What is in my 7th house?',
  'What are my lagna, rashi and nakshatra?',
  'Which planets are retrograde?',
  'What yogas do I have?',
];

function getAnswer(text, snapshot) {
  return composeReply({ mode: 'chat', text, snapshot }, { palm: null, isAdult: true }).answer;
}

describe.each(QUESTIONS)('the answer to "%s"', (text) => {
  const answers = SNAPSHOTS.map((snapshot) => ({ snapshot, ...getAnswer(text, snapshot) }));

  test('cites a source in every paragraph', () => {
    const sourceCounts = answers.flatMap(({ paragraphs }) =>
      paragraphs.map(({ sources }) => sources.length),
    );
    expect(Math.min(...sourceCounts)).toBeGreaterThan(0);
  });

  test('is complete in both languages', () => {
    const texts = answers.flatMap(({ headline, paragraphs }) => [
      headline,
      ...paragraphs.map((paragraph) => paragraph.text),
    ]);
    for (const { en, hi } of texts) {
      expect(en).toMatch(/^[A-Z\d][^{}\p{Script=Devanagari}]+\.$/u);
      expect(hi).toMatch(/^[^{}a-z]+।$/);
    }
  });

  test('cites neither the ascendant nor a dasha without a birth time', () => {
    const sources = answers
      .filter(({ snapshot }) => snapshot.ascendant === null)
      .flatMap(({ paragraphs }) => paragraphs.flatMap((paragraph) => paragraph.sources));
    expect(JSON.stringify(sources)).not.toMatch(/"ascendant"|"dasha"/);
  });
});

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
