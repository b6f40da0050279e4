import { getItem } from '../collections';
import type { Planet } from './zodiac';

const ROOT_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9] as const;
export type RootNumber = (typeof ROOT_NUMBERS)[number];

const ROOT_PLANETS: readonly Planet[] = [
  'sun',
  'moon',
  'jupiter',
  'rahu',
  'mercury',
  'venus',
  'ketu',
  'saturn',
  'mars',
];

/** The letters of Chaldean values 1 to 8. No letter has the value 9. */
const CHALDEAN_LETTER_GROUPS = ['AIJQY', 'BKR', 'CGLS', 'DMT', 'EHNX', 'UVW', 'OZ', 'FP'];

export interface DigitReduction {
  /** The digits or letter values that are added. */
  terms: number[];
  /** The sum of `terms`, then each digit sum of it down to one digit: 29, 11, 2. */
  sums: number[];
  root: RootNumber;
  planet: Planet;
}

export interface NameNumber extends DigitReduction {
  /** The upper-case letters of each word with their Chaldean values. */
  words: { letter: string; value: number }[][];
}

function listDigits(text: string): number[] {
  return (text.match(/\d/g) ?? []).map(Number);
}

function reduceTerms(terms: number[]): DigitReduction {
  const sum = terms.reduce((total, term) => total + term, 0);
  if (sum > 9) {
    const next = reduceTerms(listDigits(String(sum)));
    return { ...next, terms, sums: [sum, ...next.sums] };
  }
  const root = getItem(ROOT_NUMBERS, sum - 1);
  return { terms, sums: [sum], root, planet: getItem(ROOT_PLANETS, root - 1) };
}

function getChaldeanValue(letter: string): number {
  return CHALDEAN_LETTER_GROUPS.findIndex((letters) => letters.includes(letter)) + 1;
}

/** `birthDate` is `YYYY-MM-DD`. Mulank is the digit root of the day of the month. */
export function computeMulank(birthDate: string): DigitReduction {
  return reduceTerms(listDigits(String(Number(birthDate.slice(8)))));
}

/** `birthDate` is `YYYY-MM-DD`. Bhagyank is the digit root of day, month and year. */
export function computeBhagyank(birthDate: string): DigitReduction {
  return reduceTerms(birthDate.split('-').reverse().flatMap(listDigits));
}

/**
 * Letter case, accents, digits and punctuation are ignored. Returns null unless `name` is spelled
 * wholly in Latin letters, because a name in another script has several Latin spellings.
 */
export function computeNameNumber(name: string): NameNumber | null {
  const letterWords = name
    .normalize('NFKD')
    .toUpperCase()
    .split(/\s+/)
    .map((word) => word.match(/\p{L}/gu) ?? [])
    .filter((letters) => letters.length > 0);
  if (!/^[A-Z]+$/.test(letterWords.flat().join(''))) return null;

  const words = letterWords.map((letters) =>
    letters.map((letter) => ({ letter, value: getChaldeanValue(letter) })),
  );
  return { ...reduceTerms(words.flat().map(({ value }) => value)), words };
}
