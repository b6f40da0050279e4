import { HOUSES, NAKSHATRAS, PLANETS, SIGNS } from '../jyotish/zodiac';
import { en } from './en';
import { hi } from './hi';

/** The largest Jaccard index allowed between the word sets of two entries. */
const MAX_WORD_OVERLAP = 0.35;

const FORBIDDEN_SUBJECTS = {
  en: {
    health: /\b(health\w*|ill(ness)?|disease\w*|injur\w+|surgery|\w*fertil\w+|pregnan\w+)\b/i,
    lifespan: /\b(death|dies?|dying|lifespan|longevity|long life|widow\w*)\b/i,
    law: /\b(court|lawsuits?|litigation|legal|prison|divorce)\b/i,
    investment: /\b(invest(s|ing|ments?)?|stock market|lottery|speculat\w+|gambl\w+)\b/i,
    paidRemedies: /\b(gem(stone)?s?|sapphire|ruby|emerald|coral|pearl|puja|havan|yantra)\b/i,
    fear: /\b(curse\w*|danger\w*|doom\w*|misfortune|ruin\w*|accidents?|disaster\w*)\b/i,
    unmarriedReader: /\b(will marry|future (spouse|husband|wife)|(late|delayed) marriage)\b/i,
  },
  hi: {
    health: /स्वास्थ्य|सेहत|बीमार|(?<!\p{L}|\p{M})रोग|गर्भ/u,
    lifespan: /मृत्यु|मौत|दीर्घायु|अल्पायु|लंबी उम्र|विधवा/,
    law: /अदालत|मुकदम|कानून|जेल|तलाक/,
    investment: /निवेश|शेयर|लॉटरी|सट्ट/,
    paidRemedies: /रत्न|नीलम|पुखराज|माणिक|मूँगा|हवन|अनुष्ठान/,
    fear: /श्राप|खतर|दुर्भाग्य|बर्बाद|दुर्घटना|अनिष्ट/,
    unmarriedReader: /(शादी|विवाह) (होगी|होगा|में देरी)|भावी जीवनसाथी/,
  },
};

function listEntries(node, path = '') {
  if (typeof node === 'string') return [{ path, text: node }];
  return Object.entries(node).flatMap(([key, child]) => listEntries(child, `${path}.${key}`));
}

function getWordSet(text) {
  return new Set(text.toLowerCase().match(/[\p{L}\p{M}]+/gu));
}

function computeWordOverlap(firstWords, secondWords) {
  const sharedCount = [...firstWords].filter((word) => secondWords.has(word)).length;
  return sharedCount / (firstWords.size + secondWords.size - sharedCount);
}

function findNearDuplicates(entries) {
  const wordSets = entries.map(({ path, text }) => ({ path, words: getWordSet(text) }));
  return wordSets.flatMap((first, index) =>
    wordSets
      .slice(index + 1)
      .filter((second) => computeWordOverlap(first.words, second.words) > MAX_WORD_OVERLAP)
      .map((second) => [first.path, second.path]),
  );
}

test('findNearDuplicates reports one sentence with its nouns swapped', () => {
  const entries = [
    { path: 'sun', text: 'The Sun in this house brings energy to your career and your name.' },
    { path: 'moon', text: 'The Moon in this house brings feeling to your home and your family.' },
  ];
  expect(findNearDuplicates(entries)).toEqual([['sun', 'moon']]);
});

describe.each([
  ['en', en],
  ['hi', hi],
])('interpretations in %s', (language, { glossary, interpretations }) => {
  const { ascendants, nakshatras, planetInHouse, planetInSign } = interpretations;

  test.each(PLANETS)('%s has an entry for every house and sign', (planet) => {
    expect(Object.keys(planetInHouse[planet])).toEqual(HOUSES.map(String));
    expect(Object.keys(planetInSign[planet])).toEqual(SIGNS);
  });

  test('every ascendant and nakshatra has an entry', () => {
    expect(Object.keys(ascendants)).toEqual(SIGNS);
    expect(Object.keys(nakshatras)).toEqual(NAKSHATRAS);
  });

  test('no two placement entries are near-duplicates', () => {
    const entries = listEntries({ ascendants, nakshatras, planetInHouse, planetInSign });
    expect(findNearDuplicates(entries)).toEqual([]);
  });

  test.each(Object.entries(FORBIDDEN_SUBJECTS[language]))(
    'no entry matches the forbidden subject %s',
    (_subject, pattern) => {
      const entries = listEntries({ glossary, interpretations });
      expect(entries.filter(({ text }) => pattern.test(text))).toEqual([]);
    },
  );
});
