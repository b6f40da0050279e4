import { getItem } from '../collections';
import type { Language } from '../i18n/translator';
import { KA_TO_DHA_ROWS } from './rows-ka-to-dha';
import { PA_TO_YA_ROWS } from './rows-pa-to-ya';
import { RA_TO_VA_ROWS } from './rows-ra-to-va';
import { SHA_TO_HA_ROWS } from './rows-sha-to-ha';
import { TA_TO_NA_ROWS } from './rows-ta-to-na';
import { VOWEL_ROWS } from './rows-vowels';
import { getSyllableKey, toSearchKey } from './spelling';

export type NameGender = 'boy' | 'girl' | 'either';

export interface BabyName {
  /** Unique in the table, so it also serves as the id that a shortlist stores. */
  devanagari: string;
  latin: string;
  gender: NameGender;
  meaning: Record<Language, string>;
  syllableKey: string;
  /** Both spellings in the form of `toSearchKey`. */
  searchKeys: string[];
  /** Both meanings in lower case, each word preceded by a space. */
  meaningText: string;
}

const ROW_GROUPS = [
  VOWEL_ROWS,
  KA_TO_DHA_ROWS,
  TA_TO_NA_ROWS,
  PA_TO_YA_ROWS,
  RA_TO_VA_ROWS,
  SHA_TO_HA_ROWS,
];
const GENDERS_BY_CODE: Partial<Record<string, NameGender>> = { b: 'boy', g: 'girl', u: 'either' };

/** A row is `Devanagari|Latin|gender code|English meaning|Hindi meaning`. */
function parseRow(row: string): BabyName {
  const columns = row.split('|');
  const devanagari = getItem(columns, 0);
  const latin = getItem(columns, 1);
  const gender = GENDERS_BY_CODE[getItem(columns, 2)];
  if (!gender) throw new RangeError(`the gender code of ${latin} is not b, g or u`);
  const meaning = { en: getItem(columns, 3), hi: getItem(columns, 4) };
  return {
    devanagari,
    latin,
    gender,
    meaning,
    syllableKey: getSyllableKey(devanagari),
    searchKeys: [toSearchKey(devanagari), toSearchKey(latin)],
    meaningText: ` ${meaning.en.toLowerCase()} ${meaning.hi}`,
  };
}

let parsedNames: BabyName[] | undefined;

/** Returns every name in order of Latin spelling. The table is parsed on the first call. */
export function listBabyNames(): readonly BabyName[] {
  parsedNames ??= ROW_GROUPS.flatMap((rows) => rows.trim().split('\n'))
    .map(parseRow)
    .sort((first, second) => (first.latin < second.latin ? -1 : 1));
  return parsedNames;
}
