import { createRange } from '../collections';
import { findNakshatraNames, findNamesByIds, searchNames } from './find-names';
import { listBabyNames } from './name-table';
import { getSyllableKey } from './spelling';

const ROHINI = 3;
const ARDRA = 5;
const listLatin = (names) => names.map((name) => name.latin);

describe('the table', () => {
  const names = listBabyNames();

  test('has at least 1,000 names', () => {
    expect(names.length).toBeGreaterThanOrEqual(1000);
  });

  test.each(['devanagari', 'latin'])('repeats no %s spelling', (script) => {
    expect(new Set(names.map((name) => name[script])).size).toBe(names.length);
  });

  test('gives each name both scripts and a meaning in both languages', () => {
    const incompleteNames = names.filter(
      ({ devanagari, latin, meaning }) =>
        !/^[\u0900-\u097f]+$/.test(devanagari) ||
        !/^[A-Z][a-z]+$/.test(latin) ||
        !/^[A-Z]/.test(meaning.en) ||
        !/^[\u0900-\u097f]/.test(meaning.hi),
    );
    expect(incompleteNames).toEqual([]);
  });

  test('has no name outside the 27 nakshatras', () => {
    const reachableNames = new Set(
      createRange(27).flatMap((index) => findNakshatraNames(index, null, 'all').names),
    );
    expect(listLatin(names.filter((name) => !reachableNames.has(name)))).toEqual([]);
  });

  test.each(['girl', 'boy'])('offers a %s name for each of the 108 padas', (gender) => {
    const emptyPadas = createRange(108).filter((index) => {
      const result = findNakshatraNames(Math.floor(index / 4), (index % 4) + 1, gender);
      return result.names.length + result.alternatives.length === 0;
    });
    expect(emptyPadas).toEqual([]);
  });
});

test.each([
  ['विवेक', 'वी'],
  ['बिंदु', 'वी'],
  ['प्रिया', 'पी'],
  ['शिव', 'सी'],
  ['ऋषि', 'री'],
  ['आरव', 'अ'],
  ['गौरी', 'गो'],
  ['ध्रुव', 'धा'],
  ['फ़लक', 'फा'],
])('%s belongs to the syllable %s', (name, syllable) => {
  expect(getSyllableKey(name)).toBe(getSyllableKey(syllable));
});

test('dental and retroflex consonants are different syllables', () => {
  expect(getSyllableKey('तारा')).not.toBe(getSyllableKey('टा'));
});

test('a syllable with many names has no alternatives', () => {
  expect(findNakshatraNames(ROHINI, 3, 'all').alternatives).toEqual([]);
});

test('a syllable that starts no name falls back to the other syllables of its nakshatra', () => {
  const { names, alternatives } = findNakshatraNames(ARDRA, 3, 'all');
  expect(names).toEqual([]);
  expect(listLatin(alternatives)).toEqual(expect.arrayContaining(['Kunal', 'Ghanshyam', 'Chhavi']));
});

test('a gender filter keeps names that suit either gender', () => {
  const genders = new Set(searchNames('k', 'girl').map((name) => name.gender));
  expect(genders).toEqual(new Set(['girl', 'either']));
});

test.each([
  ['  POOJA ', 'Pooja'],
  ['puja', 'Pooja'],
  ['dipak', 'Deepak'],
  ['दिपक', 'Deepak'],
  ['आनन्द', 'Anand'],
  ['pole star', 'Dhruv'],
])('searching for "%s" puts %s first', (query, expectedName) => {
  expect(searchNames(query, 'all')[0].latin).toBe(expectedName);
});

test('a stored id that is not in the table is skipped', () => {
  expect(listLatin(findNamesByIds(['तारा', 'unknown', 'ओम']))).toEqual(['Tara', 'Om']);
});
