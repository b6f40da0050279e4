import { extractFeatures } from '../../src/questions/classification/features.js';
import { findConcepts } from '../../src/questions/classification/lexicon/index.js';
import { tokenizeText } from '../../src/questions/classification/tokenizer.js';
import {
  WEIGHT_STEP,
  computeSoftmax,
  type TopicModel,
  type TopicWeights,
} from '../../src/questions/classification/topic-model.js';
import { REFUSED_TOPICS, TOPICS, type Topic } from '../../src/questions/topics.js';
import type { Example } from './examples.js';

const EPOCH_COUNT = 12;
const INITIAL_LEARNING_RATE = 0.5;
const DROPOUT_RATE = 0.1;
const MIN_STORED_WEIGHT = 0.2;
const INITIAL_CONCEPT_WEIGHT = 5;
/** These prevail over a second topic: "a remedy for my career" asks for a remedy. */
const DOMINANT_TOPICS: Topic[] = ['remedy', 'palm', ...REFUSED_TOPICS];
const RANDOM_SEED = 20270110;

/** Park-Miller generator; returns values in (0, 1). */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

function shuffleItems<Item>(items: Item[], getRandom: () => number): Item[] {
  return items
    .map((item) => ({ item, key: getRandom() }))
    .sort((first, second) => first.key - second.key)
    .map(({ item }) => item);
}

function createInitialWeights(featureName: string): number[] {
  return TOPICS.map((topic) => {
    if (featureName !== `c:${topic}`) return 0;
    return INITIAL_CONCEPT_WEIGHT * (DOMINANT_TOPICS.includes(topic) ? 2 : 1);
  });
}

/** Rounds to multiples of `WEIGHT_STEP` and drops the weights below `MIN_STORED_WEIGHT`. */
function quantizeWeights(weightsByFeature: Map<string, number[]>): TopicWeights {
  const names = [...weightsByFeature.keys()].sort();
  return Object.fromEntries(
    TOPICS.map((topic, topicIndex) => {
      const entries = names
        .map((name) => [name, weightsByFeature.get(name)?.[topicIndex] ?? 0] as const)
        .filter(([, weight]) => Math.abs(weight) >= MIN_STORED_WEIGHT)
        .map(([name, weight]) => [name, Math.round(weight / WEIGHT_STEP)] as const);
      return [topic, Object.fromEntries(entries)];
    }),
  );
}

/** Fits the topic model by stochastic gradient descent with feature dropout. Deterministic. */
export function trainTopicModel(examples: Example[]): TopicModel {
  const getRandom = createRandom(RANDOM_SEED);
  const weightsByFeature = new Map<string, number[]>();
  const knownWords = new Set(examples.flatMap(({ text }) => tokenizeText(text)));
  const rows = examples.map(({ text, expectedTopic }) => {
    const tokens = tokenizeText(text);
    const features = [...extractFeatures(tokens, findConcepts(tokens, knownWords))].map(
      ([name, value]) => {
        const weights = weightsByFeature.get(name) ?? createInitialWeights(name);
        weightsByFeature.set(name, weights);
        return { weights, value: value / (1 - DROPOUT_RATE) };
      },
    );
    return { features, expectedIndex: TOPICS.indexOf(expectedTopic) };
  });

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    const learningRate = INITIAL_LEARNING_RATE * (1 - epoch / EPOCH_COUNT);
    for (const { features, expectedIndex } of shuffleItems(rows, getRandom)) {
      const keptFeatures = features.filter(() => getRandom() >= DROPOUT_RATE);
      const logits = TOPICS.map((_, index) =>
        keptFeatures.reduce((sum, { weights, value }) => sum + (weights[index] ?? 0) * value, 0),
      );
      computeSoftmax(logits).forEach((probability, index) => {
        const step = learningRate * (Number(index === expectedIndex) - probability);
        for (const { weights, value } of keptFeatures) {
          weights[index] = (weights[index] ?? 0) + step * value;
        }
      });
    }
  }
  return { weights: quantizeWeights(weightsByFeature), knownWords: [...knownWords].sort() };
}
