/** Areas of life that an answer reads from their houses and significators. */
export const LIFE_TOPICS = [
  'marriage',
  'relationship',
  'career',
  'jobChange',
  'business',
  'finance',
  'education',
  'children',
  'family',
  'property',
  'travel',
  'wellbeing',
  'personality',
  'spirituality',
] as const;
export type LifeTopic = (typeof LIFE_TOPICS)[number];

export const ANSWERABLE_TOPICS = [
  ...LIFE_TOPICS,
  'currentPeriod',
  'dosha',
  'remedy',
  'palm',
  'chartFact',
] as const;
export type AnswerableTopic = (typeof ANSWERABLE_TOPICS)[number];

export const REFUSED_TOPICS = [
  'refusedDeath',
  'refusedHealth',
  'refusedLegal',
  'refusedInvestment',
  'refusedLottery',
] as const;
export type RefusedTopic = (typeof REFUSED_TOPICS)[number];

export const TOPICS = [...ANSWERABLE_TOPICS, 'unsupported', ...REFUSED_TOPICS] as const;
export type Topic = (typeof TOPICS)[number];

export function isLifeTopic(topic: string): topic is LifeTopic {
  return LIFE_TOPICS.some((candidate) => candidate === topic);
}

export function isAnswerableTopic(topic: string): topic is AnswerableTopic {
  return ANSWERABLE_TOPICS.some((candidate) => candidate === topic);
}

export function isRefusedTopic(topic: string): topic is RefusedTopic {
  return REFUSED_TOPICS.some((candidate) => candidate === topic);
}
