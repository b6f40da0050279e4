import { describe, expect, test } from 'vitest';

import { computeMatch } from '../../../lib/jyotish/match/match';
import { buildMatchSnapshot } from '../../../lib/jyotish/snapshot';
import {
  createSeededChart,
  createSeededCharts,
  listSeededBirths,
  SNAPSHOT_DATE,
} from '../../test/seeded-charts.js';
import { createSeededPalms } from '../../test/seeded-palms.js';
import { isSourceTrue } from '../../test/source-truth.js';
import { addDays } from './chart-lookup.js';
import { composeSubject, composeTiming, LIFE_SUBJECTS, SUBJECTS } from './composer/index.js';
import { composeCompatibilityReport } from './kinds/compatibility.js';
import { READING_COMPOSERS } from './service.js';

const LANGUAGES = ['en', 'hi'];
const SWEEP = { timeout: 120_000 };

const createContext = (snapshot) => ({ snapshot, palm: null, isAdult: true });
const listParagraphs = ({ body }) => body.sections.flatMap(({ paragraphs }) => paragraphs);
const joinText = (paragraphs, language) => paragraphs.map(({ text }) => text[language]).join('\n');

function listDistinctSources(paragraphs) {
  const sources = paragraphs.flatMap((paragraph) => paragraph.sources);
  return [...new Map(sources.map((source) => [JSON.stringify(source), source])).values()];
}

const people = createSeededCharts(1000).map(({ chart, snapshot }) => {
  const context = createContext(snapshot);
  const paragraphs = [
    ...Object.values(READING_COMPOSERS).flatMap((compose) => listParagraphs(compose(context))),
    ...SUBJECTS.flatMap((subject) => composeSubject(subject, context).paragraphs),
    ...LIFE_SUBJECTS.flatMap((subject) => composeTiming(subject, context).paragraphs),
  ];
  return { chart, snapshot, paragraphs, natal: listParagraphs(READING_COMPOSERS.natal(context)) };
});

const couples = people.slice(1).map((groom, index) => {
  const bride = people[index];
  const match = computeMatch({ bride: bride.chart, groom: groom.chart });
  const report = composeCompatibilityReport(
    [
      { side: 'bride', name: 'आशा', snapshot: bride.snapshot },
      { side: 'groom', name: 'रोहन', snapshot: groom.snapshot },
    ],
    buildMatchSnapshot(match),
  );
  return { bride, groom, match, paragraphs: listParagraphs(report) };
});

const allParagraphs = [...people, ...couples].flatMap(({ paragraphs }) => paragraphs);
const untimedPeople = people.filter(({ chart }) => !chart.ascendant);

describe('over 1,000 seeded charts', SWEEP, () => {
  test('every paragraph has a source', () => {
    expect(allParagraphs.filter(({ sources }) => sources.length === 0)).toEqual([]);
  });

  test('every source is true of its chart', () => {
    const falseSources = people.flatMap(({ chart, paragraphs }) =>
      listDistinctSources(paragraphs).filter((source) => !isSourceTrue(source, chart)),
    );
    expect(falseSources).toEqual([]);
  });

  test('every source of a compatibility report is true of its couple', () => {
    const falseSources = couples.flatMap((couple) =>
      listDistinctSources(couple.paragraphs).filter((source) => {
        if (source.type === 'gunaMilan') return source.total !== couple.match.total;
        if (source.type !== 'koota') return !isSourceTrue(source, couple[source.chart].chart);
        return !couple.match.kootas.some(
          ({ name, score }) => name === source.koota && score === source.score,
        );
      }),
    );
    expect(falseSources).toEqual([]);
  });

  test('no source rests on the ascendant or a dasha when the birth time is unknown', () => {
    const sources = untimedPeople.flatMap(({ paragraphs }) => listDistinctSources(paragraphs));
    expect(untimedPeople).toHaveLength(200);
    expect(
      sources.filter(
        ({ type, reference }) => ['ascendant', 'dasha'].includes(type) || reference === 'ascendant',
      ),
    ).toEqual([]);
  });

  test.each([
    ['en', /ascendant|rising|your \d+\w\w house|antardasha|mahadasha/i],
    ['hi', /लग्न|अंतर्दशा|महादशा/],
  ])(
    'no %s text names the ascendant or a dasha when the birth time is unknown',
    (language, pattern) => {
      const texts = untimedPeople.flatMap(({ paragraphs }) =>
        paragraphs.map(({ text }) => text[language]),
      );
      expect(texts.filter((text) => pattern.test(text))).toEqual([]);
    },
  );

  test.each(LANGUAGES)('no two natal readings are the same in %s', (language) => {
    expect(new Set(people.map(({ natal }) => joinText(natal, language))).size).toBe(1000);
  });

  test('no natal reading repeats a paragraph', () => {
    const hasRepeat = ({ natal }) => new Set(natal.map(({ text }) => text.en)).size < natal.length;
    expect(people.filter(hasRepeat)).toHaveLength(0);
  });

  test('every English paragraph is complete sentences', () => {
    const isBroken = ({ text }) => /^[a-z]|[.?] [a-z]|[{}]|undefined| {2}|[^.”]$/.test(text.en);
    expect(allParagraphs.filter(isBroken).slice(0, 3)).toEqual([]);
  });

  test('every Hindi paragraph is complete sentences without English', () => {
    const isBroken = ({ text }) => /[A-Za-z{}]| {2}|[^।”]$/.test(text.hi);
    expect(allParagraphs.filter(isBroken).slice(0, 3)).toEqual([]);
  });
});

test.each(LANGUAGES)(
  "a person's daily reading differs on each of 30 days in %s",
  SWEEP,
  (language) => {
    const distinctCounts = listSeededBirths(10).map((details) => {
      const texts = Array.from({ length: 30 }, (_, dayIndex) => {
        const { snapshot } = createSeededChart(details, { date: addDays(SNAPSHOT_DATE, dayIndex) });
        return joinText(listParagraphs(READING_COMPOSERS.daily(createContext(snapshot))), language);
      });
      return new Set(texts).size;
    });
    expect(distinctCounts).toEqual(Array(10).fill(30));
  },
);

test('with a scan, every natal reading cites it', SWEEP, () => {
  const uncitedPalms = createSeededPalms(people.length).filter((palm, index) => {
    const natal = READING_COMPOSERS.natal({ ...createContext(people[index].snapshot), palm });
    return !listDistinctSources(listParagraphs(natal)).some(({ scanId }) => scanId === palm.scanId);
  });
  expect(uncitedPalms.length).toBe(0);
});
