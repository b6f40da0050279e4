/** Approximates how Indian place names are customarily spelled in English. It is lossy. */

// prettier-ignore
const CONSONANTS: Record<string, string> = {
  क: 'k', ख: 'kh', ग: 'g', घ: 'gh', ङ: 'n', च: 'ch', छ: 'chh', ज: 'j', झ: 'jh', ञ: 'n',
  ट: 't', ठ: 'th', ड: 'd', ढ: 'dh', ण: 'n', त: 't', थ: 'th', द: 'd', ध: 'dh', न: 'n',
  प: 'p', फ: 'ph', ब: 'b', भ: 'bh', म: 'm', य: 'y', र: 'r', ल: 'l', ळ: 'l', व: 'v',
  श: 'sh', ष: 'sh', स: 's', ह: 'h',
};

// prettier-ignore
const VOWELS_AND_SIGNS: Record<string, string> = {
  अ: 'a', आ: 'a', इ: 'i', ई: 'i', उ: 'u', ऊ: 'u', ऋ: 'ri', ए: 'e', ऐ: 'ai', ओ: 'o', औ: 'au', ऑ: 'o',
  'ा': 'a', 'ि': 'i', 'ी': 'i', 'ु': 'u', 'ू': 'u', 'ृ': 'ri', 'े': 'e', 'ै': 'ai', 'ो': 'o', 'ौ': 'au',
  'ॅ': 'e', 'ॉ': 'o', 'ं': 'n', 'ँ': 'n', 'ः': 'h',
};

const DEVANAGARI_WORD = /[\u0900-\u0963]+/g;
/** A consonant that is neither last nor followed by a vowel sign or virama is read with an a. */
const CONSONANT_WITH_INHERENT_VOWEL = /[क-ह](?![\u093e-\u094d]|$)/g;

function romanizeWord(word: string): string {
  return word
    .replace(/ड\u093c/g, 'र')
    .replace(/ढ\u093c/g, 'र्ह')
    .replace(/\u093c/g, '')
    .replace(/गढ$/, 'गर्ह')
    .replace(/गा[ंँ]?वं?$/, 'गाओन')
    .replace(CONSONANT_WITH_INHERENT_VOWEL, '$&अ')
    .replace(/ं(?=[प-म])/g, 'म्')
    .replace(/./g, (letter) => CONSONANTS[letter] ?? VOWELS_AND_SIGNS[letter] ?? '');
}

/** Leaves other scripts as they are, apart from Unicode decomposition. */
export function romanizeDevanagari(text: string): string {
  return text.normalize('NFD').replace(DEVANAGARI_WORD, romanizeWord);
}
