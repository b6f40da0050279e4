/** Search keys for place names. The table generator and the search derive them identically. */
import { getItem } from '../collections';
import { romanizeDevanagari } from './romanization';

export const SOUND_KEY_CONSONANTS = 'bdgjklmnprstv';

const UNDECOMPOSED_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

export function removeDiacritics(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Splits Latin or Devanagari text into words of lowercase ASCII letters. */
export function toSearchWords(text: string): string[] {
  const latinText = romanizeDevanagari(text.replace(/[\u200b-\u200d'‘’`ʻ]/g, ''));
  const asciiText = removeDiacritics(latinText)
    .toLowerCase()
    .replace(/[æđðıłøœß]/g, (letter) => UNDECOMPOSED_LETTERS[letter] ?? letter);
  return asciiText.match(/[a-z]+/g) ?? [];
}

/** Removes what romanizations disagree on: aspiration, vowel length, doubling and the vowel a. */
export function toLooseSpelling(spelling: string): string {
  return spelling
    .replace(/ee|y/g, 'i')
    .replace(/oo/g, 'u')
    .replace(/c(?!h)|q/g, 'k')
    .replace(/x/g, 'ks')
    .replace(/w/g, 'v')
    .replace(/z/g, 'j')
    .replace(/f/g, 'p')
    .replace(/(?!^)h/g, '')
    .replace(/(.)\1+/g, '$1')
    .replace(/(?!^)a/g, '');
}

/** The consonants of a loose spelling, so that "Hydrabad" and "हैदराबाद" share one key. */
export function toSoundKey(looseSpelling: string): string {
  return looseSpelling
    .replace(/[aeiouh]/g, '')
    .replace(/c/g, 'k')
    .replace(/m(?=[bp])/g, 'n')
    .replace(/(.)\1+/g, '$1');
}

/** Counts insertions, deletions, substitutions and adjacent transpositions. */
export function computeEditDistance(source: string, target: string): number {
  let olderRow: number[] = [];
  let previousRow: number[] = [];
  for (let column = 0; column <= target.length; column++) previousRow.push(column);
  for (let row = 0; row < source.length; row++) {
    const currentRow = [row + 1];
    for (let column = 0; column < target.length; column++) {
      const isTransposed = source[row] === target[column - 1] && source[row - 1] === target[column];
      currentRow.push(
        Math.min(
          getItem(previousRow, column) + (source[row] === target[column] ? 0 : 1),
          getItem(previousRow, column + 1) + 1,
          getItem(currentRow, column) + 1,
          isTransposed ? getItem(olderRow, column - 1) + 1 : Infinity,
        ),
      );
    }
    olderRow = previousRow;
    previousRow = currentRow;
  }
  return getItem(previousRow, target.length);
}
