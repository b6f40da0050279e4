import { getNameSyllable, listNameSyllables, type NameSyllable } from '../jyotish/moon-attributes';
import { listBabyNames, type BabyName } from './name-table';
import { getSyllableKey, toSearchKey } from './spelling';

export type GenderFilter = 'all' | 'girl' | 'boy';

/** A syllable with fewer names than this is followed by the nakshatra's other syllables. */
const MIN_NAME_COUNT = 5;

export interface NakshatraNames {
  names: BabyName[];
  /** Names of the nakshatra's other syllables; empty unless `names` is short. */
  alternatives: BabyName[];
}

function listNamesOfGender(gender: GenderFilter): BabyName[] {
  return listBabyNames().filter(
    (name) => gender === 'all' || name.gender === 'either' || name.gender === gender,
  );
}

function listNamesOfSyllables(syllables: NameSyllable[], gender: GenderFilter): BabyName[] {
  const keys = syllables.map(({ devanagari }) => getSyllableKey(devanagari));
  return listNamesOfGender(gender).filter((name) => keys.includes(name.syllableKey));
}

/** `pada` is 1 to 4, or null for all four syllables of the nakshatra. */
export function findNakshatraNames(
  nakshatraIndex: number,
  pada: number | null,
  gender: GenderFilter,
): NakshatraNames {
  const allNames = listNamesOfSyllables(listNameSyllables(nakshatraIndex), gender);
  if (pada === null) return { names: allNames, alternatives: [] };
  const names = listNamesOfSyllables([getNameSyllable(nakshatraIndex, pada)], gender);
  const alternatives =
    names.length < MIN_NAME_COUNT ? allNames.filter((name) => !names.includes(name)) : [];
  return { names, alternatives };
}

/** Searches the whole table: the start of a name, then the start of a word of its meaning, then any part of either. */
export function searchNames(query: string, gender: GenderFilter): BabyName[] {
  const nameQuery = toSearchKey(query);
  const meaningQuery = query.trim().toLowerCase().replace(/\s+/g, ' ');
  const names = listNamesOfGender(gender);
  const matches = [
    ...names.filter(({ searchKeys }) => searchKeys.some((key) => key.startsWith(nameQuery))),
    ...names.filter(({ meaningText }) => meaningText.includes(` ${meaningQuery}`)),
    ...names.filter(
      ({ searchKeys, meaningText }) =>
        meaningText.includes(meaningQuery) || searchKeys.some((key) => key.includes(nameQuery)),
    ),
  ];
  return [...new Set(matches)];
}

/** Returns the names of `ids` in that order, skipping an id that the table no longer has. */
export function findNamesByIds(ids: readonly string[]): BabyName[] {
  return ids.flatMap((id) => listBabyNames().filter((name) => name.devanagari === id));
}
