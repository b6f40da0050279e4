function parseLetterTable(table: string): Map<string, string> {
  return new Map(table.split(' ').map((entry) => [entry.charAt(0), entry.slice(1)]));
}

const CONSONANTS = parseLetterTable(
  'कk खkh गg घgh ङn चch छch जj झjh ञn टt ठth डd ढdh णn तt थth दd धdh नn पp फf बb भbh मm यy रr लl ळl वv शsh षsh सs हh',
);
const VOWELS = parseLetterTable('अa आa इi ईi उu ऊu ऋri एe ऐai ओo औau ऑo ऍe');
const VOWEL_SIGNS = parseLetterTable('ाaa िi ीi ुu ूu ृri ेe ैai ोo ौau ॉo ॅe ्');
const NASAL_SIGNS = new Set(['ं', 'ँ']);
const DEVANAGARI_ZERO = 0x0966;

interface Syllable {
  consonant: string;
  /** Null for the inherent vowel (schwa); empty after a virama. */
  vowel: string | null;
  isNasal: boolean;
}

function splitSyllables(word: string): Syllable[] {
  const syllables: Syllable[] = [];
  for (const letter of word) {
    const previous = syllables.at(-1);
    const consonant = CONSONANTS.get(letter);
    const vowel = VOWELS.get(letter);
    const vowelSign = VOWEL_SIGNS.get(letter);
    if (consonant !== undefined) syllables.push({ consonant, vowel: null, isNasal: false });
    else if (vowel !== undefined) syllables.push({ consonant: '', vowel, isNasal: false });
    else if (previous && vowelSign !== undefined) previous.vowel = vowelSign;
    else if (previous && NASAL_SIGNS.has(letter)) previous.isNasal = true;
  }
  return syllables;
}

/** Applies Hindi schwa deletion from the right: word-finally and in the context VC_CV. */
function deleteSchwas(syllables: Syllable[]): void {
  for (let index = syllables.length - 1; index > 0; index -= 1) {
    const syllable = syllables[index];
    if (syllable?.vowel !== null || syllable.isNasal) continue;
    const next = syllables[index + 1];
    const isBetweenVowels =
      syllables[index - 1]?.vowel !== '' && next?.consonant !== '' && next?.vowel !== '';
    // A final cluster that ends in a semivowel keeps its schwa, as in "mantra" and "bhagya".
    const isFinalCluster = syllables[index - 1]?.vowel === '' && /[ryv]/.test(syllable.consonant);
    if (next ? isBetweenVowels : !isFinalCluster) syllable.vowel = '';
  }
}

/** Spells a Devanagari word as it is typed in Hinglish, so that both scripts share features. */
function transliterateWord(word: string): string {
  const syllables = splitSyllables(word.replaceAll('ज्ञ', 'ग्य'));
  deleteSchwas(syllables);
  return syllables
    .map(({ consonant, vowel, isNasal }, index) => {
      const next = syllables[index + 1];
      const nasal = next && /[pb]/.test(next.consonant) ? 'm' : 'n';
      return consonant + (vowel ?? 'a') + (isNasal && next ? nasal : '');
    })
    .join('');
}

/** Merges the spellings that Hinglish uses for one sound, and repeated letters. */
function foldSpelling(word: string): string {
  return word
    .replaceAll('ee', 'i')
    .replaceAll('oo', 'u')
    .replace(/ph(?!d)/g, 'f')
    .replaceAll('chch', 'ch')
    .replaceAll('w', 'v')
    .replaceAll('z', 'j')
    .replaceAll('q', 'k')
    .replace(/([a-z])\1+/g, '$1');
}

/** Splits English, Hindi or Hinglish text into lower-case Latin words with normalized spelling. */
export function tokenizeText(text: string): string[] {
  const latinText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Script=Inherited}\p{Cf}'’]/gu, '')
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .replace(/[।॥]/g, ' ')
    .replace(/\p{Script=Devanagari}+/gu, transliterateWord);
  return (latinText.match(/[a-z0-9]+/g) ?? []).map(foldSpelling);
}
