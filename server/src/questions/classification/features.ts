import type { Concept } from './lexicon/index.js';
import type { PhraseMatch } from './phrase-matcher.js';

const CHARACTER_NGRAM_LENGTHS = [3, 4, 5];
const CONCEPT_VALUE = 0.6;
const CORRECTED_CONCEPT_VALUE = CONCEPT_VALUE / 2;
const CONCEPT_PAIR_VALUE = 0.25;

/** Sparse feature values by feature name. */
export type FeatureVector = Map<string, number>;

function listWordNgrams(tokens: string[]): string[] {
  const bigrams = [...tokens, '$'].map((token, index) => `${tokens[index - 1] ?? '^'} ${token}`);
  return [...tokens, ...bigrams].map((ngram) => `w:${ngram}`);
}

function listCharacterNgrams(token: string): string[] {
  const padded = `<${token}>`;
  return CHARACTER_NGRAM_LENGTHS.flatMap((length) =>
    Array.from({ length: padded.length - length + 1 }, (_, index) =>
      padded.slice(index, index + length),
    ),
  );
}

/** Each n-gram group has unit length, so a long question does not outweigh its lexicon matches. */
export function extractFeatures(tokens: string[], concepts: PhraseMatch<Concept>[]): FeatureVector {
  const features: FeatureVector = new Map([['bias', 0.3]]);
  for (const ngrams of [listWordNgrams(tokens), tokens.flatMap(listCharacterNgrams)]) {
    const distinctNgrams = new Set(ngrams);
    for (const ngram of distinctNgrams) features.set(ngram, 1 / Math.sqrt(distinctNgrams.size));
  }

  for (const { label, isCorrected } of concepts) {
    const name = `c:${label.name}`;
    const value = isCorrected ? CORRECTED_CONCEPT_VALUE : CONCEPT_VALUE;
    // A repeated concept adds half its value each time.
    const previousValue = features.get(name);
    features.set(name, previousValue === undefined ? value : previousValue + value / 2);
  }

  const names = concepts.filter((match) => !match.isCorrected).map((match) => match.label.name);
  for (const first of names) {
    for (const second of names) {
      if (first < second) features.set(`c:${first}+${second}`, CONCEPT_PAIR_VALUE);
    }
  }
  return features;
}
