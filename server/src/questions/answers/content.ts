import { getItem } from '../../readings/chart-lookup.js';
import type { CitedParagraph, LocalizedText } from '../../readings/source-schemas.js';
import { createParagraph } from '../../readings/sources.js';
import type { Answer } from '../schemas.js';

export type AnswerContent = Omit<Answer, 'followUps'>;

const SENTENCE_BOUNDARY = /(?<=[.।])\s/;

export function createContent(
  headline: LocalizedText,
  paragraphs: CitedParagraph[],
): AnswerContent {
  return { headline, paragraphs, windows: [] };
}

export function getFirstSentence({ en, hi }: LocalizedText): LocalizedText {
  const getFirst = (text: string) => getItem(text.split(SENTENCE_BOUNDARY), 0);
  return { en: getFirst(en), hi: getFirst(hi) };
}

/**
 * Moves `sentence` from the first paragraph into the headline. If that empties the paragraph, the
 * next one takes over its sources; without a next one, the paragraph stays as it is.
 */
export function promoteSentence(
  paragraphs: CitedParagraph[],
  sentence = getFirstSentence(getItem(paragraphs, 0).text),
): AnswerContent {
  const { text, sources } = getItem(paragraphs, 0);
  const [next, ...others] = paragraphs.slice(1);
  const removeSentence = (language: keyof LocalizedText) =>
    text[language].replace(sentence[language], '').replace('  ', ' ').trim();
  const remainder = { en: removeSentence('en'), hi: removeSentence('hi') };

  if (remainder.en !== '' && remainder.hi !== '') {
    return createContent(sentence, [{ text: remainder, sources }, ...paragraphs.slice(1)]);
  }
  if (!next) return createContent(sentence, paragraphs);
  return createContent(sentence, [
    createParagraph(next.text, [...sources, ...next.sources]),
    ...others,
  ]);
}
