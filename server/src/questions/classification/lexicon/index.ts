import { REFUSED_TOPICS, type RefusedTopic } from '../../topics.js';
import { PhraseMatcher, type PhraseMatch } from '../phrase-matcher.js';
import { DECISIVE_TERMS, SELF_HARM_TERMS } from './decisive-terms.js';
import { EXEMPTIONS } from './exemptions.js';
import { SUGGESTIVE_TERMS } from './suggestive-terms.js';
import { TOPIC_TERMS } from './topic-terms.js';

export interface Concept {
  name: string;
  /** Set when an exact match refuses the question without consulting the model. */
  refusedTopic?: RefusedTopic;
  isSelfHarm?: boolean;
}

type LexiconEntry = [concept: Concept, phrases: string];

const CONCEPT_MATCHER = new PhraseMatcher<Concept>([
  ...REFUSED_TOPICS.flatMap((topic): LexiconEntry[] => [
    [{ name: topic }, SUGGESTIVE_TERMS[topic]],
    [{ name: topic, refusedTopic: topic }, DECISIVE_TERMS[topic]],
  ]),
  [{ name: 'refusedDeath', refusedTopic: 'refusedDeath', isSelfHarm: true }, SELF_HARM_TERMS],
  ...[...Object.entries(TOPIC_TERMS), ...Object.entries(EXEMPTIONS)].map(
    ([name, phrases]): LexiconEntry => [{ name }, phrases],
  ),
]);

export function findConcepts(
  tokens: string[],
  knownWords: Pick<Set<string>, 'has'>,
): PhraseMatch<Concept>[] {
  return CONCEPT_MATCHER.findMatches(tokens, knownWords);
}
