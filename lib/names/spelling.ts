/** Each vowel letter and vowel sign, by the short vowel that it counts as. ऋ is sounded as "ri". */
const VOWEL_GROUPS = { i: 'इईिीऋृ', u: 'उऊुू', e: 'एऐेै', o: 'ओऔोौ' };

/** Letters that count as another letter at the start of a name. */
const EQUIVALENT_CONSONANTS: Partial<Record<string, string>> = { ब: 'व', श: 'स', ऋ: 'र' };

/** These letters have one pada each, which takes them with any vowel. */
const SINGLE_PADA_CONSONANTS = 'घङछषणठधफढथझञ';

/** A first letter, an optional nukta, the rest of a conjunct, and an optional vowel sign. */
const FIRST_SYLLABLE_PATTERN = /^.\u093c?(?:\u094d.)*[\u093e-\u094c]?/;

/**
 * Returns a key that is equal for a pada's syllable and the names that start with it. Vowel length
 * is ignored, and a conjunct counts as its first consonant: प्रिया belongs to पी.
 */
export function getSyllableKey(devanagari: string): string {
  const syllable = FIRST_SYLLABLE_PATTERN.exec(devanagari)?.[0] ?? '';
  const firstLetter = syllable.charAt(0);
  if (SINGLE_PADA_CONSONANTS.includes(firstLetter)) return firstLetter;
  const consonant =
    EQUIVALENT_CONSONANTS[firstLetter] ?? (/[क-ह]/.test(firstLetter) ? firstLetter : '');
  const vowelGroup = Object.entries(VOWEL_GROUPS).find(([, letters]) =>
    letters.includes(syllable.slice(-1)),
  );
  return consonant + (vowelGroup?.[0] ?? 'a');
}

/** Folds the spellings that people mix freely, so that "Puja" finds Pooja and "दिपक" finds दीपक. */
export function toSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\s\u0300-\u036f\u093c\u200c\u200d]/g, '')
    .replace(/aa/g, 'a')
    .replace(/ee/g, 'i')
    .replace(/oo/g, 'u')
    .replace(/w/g, 'v')
    .replace(/ी/g, 'ि')
    .replace(/ू/g, 'ु')
    .replace(/ँ|[ङञणनम]्(?=[क-भ])/g, 'ं');
}
