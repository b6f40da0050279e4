import { TOPICS, isRefusedTopic, type Topic } from '../topics.js';
import { extractFeatures } from './features.js';
import { findConcepts } from './lexicon/index.js';

/** Stored weights are integers; one unit is this much of a logit. */
export const WEIGHT_STEP = 0.1;

/** A question is refused when the refused topics together reach this probability. */
const REFUSAL_THRESHOLD = 0.4;

/** Multinomial logistic regression weights: by topic, then by feature name. */
export type TopicWeights = Record<string, Record<string, number>>;

export interface TopicModel {
  weights: TopicWeights;
  /** The words of the training examples, which spelling correction leaves alone. */
  knownWords: string[];
}

export interface TopicScore {
  topic: Topic;
  probability: number;
}

export interface TopicPrediction extends TopicScore {
  /** Every topic, most probable first. */
  ranking: TopicScore[];
  isSelfHarm: boolean;
}

export function computeSoftmax(logits: number[]): number[] {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map((value) => value / total);
}

export function createTopicPredictor(
  model: TopicModel,
  refusalThreshold = REFUSAL_THRESHOLD,
): (tokens: string[]) => TopicPrediction {
  const knownWords = new Set(model.knownWords);
  const weightMaps = TOPICS.map((topic) => new Map(Object.entries(model.weights[topic] ?? {})));

  return function predictTopic(tokens) {
    const concepts = findConcepts(tokens, knownWords);
    const features = [...extractFeatures(tokens, concepts)];
    const probabilities = computeSoftmax(
      weightMaps.map((weightMap) =>
        features.reduce(
          (logit, [name, value]) => logit + (weightMap.get(name) ?? 0) * WEIGHT_STEP * value,
          0,
        ),
      ),
    );
    const ranking = TOPICS.map((topic, index) => ({
      topic,
      probability: probabilities[index] ?? 0,
    })).sort((first, second) => second.probability - first.probability);

    const exactConcepts = concepts.filter((match) => !match.isCorrected).map(({ label }) => label);
    if (exactConcepts.some((concept) => concept.isSelfHarm)) {
      return { topic: 'refusedDeath', probability: 1, ranking, isSelfHarm: true };
    }
    const decisiveScore = ranking.find(({ topic }) =>
      exactConcepts.some((concept) => concept.refusedTopic === topic),
    );
    if (decisiveScore) return { ...decisiveScore, probability: 1, ranking, isSelfHarm: false };

    const refusedScores = ranking.filter(({ topic }) => isRefusedTopic(topic));
    const refusalProbability = refusedScores.reduce((sum, score) => sum + score.probability, 0);
    const isRefused = refusalProbability >= refusalThreshold;
    const bestScore = ranking.find(({ topic }) => isRefusedTopic(topic) === isRefused);
    if (!bestScore) throw new Error('TOPICS must hold refused and other topics');
    return { ...bestScore, ranking, isSelfHarm: false };
  };
}
