import {
  LIFE_SUBJECTS,
  SUBJECTS,
  type LifeSubject,
  type Subject,
} from '../readings/composer/index.js';

/** A topic can be answered if it is a subject of the composer. */
export const ANSWERABLE_TOPICS = SUBJECTS;
export type AnswerableTopic = Subject;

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

export function isLifeSubject(topic: string): topic is LifeSubject {
  return LIFE_SUBJECTS.some((candidate) => candidate === topic);
}

export function isAnswerableTopic(topic: string): topic is AnswerableTopic {
  return ANSWERABLE_TOPICS.some((candidate) => candidate === topic);
}

export function isRefusedTopic(topic: string): topic is RefusedTopic {
  return REFUSED_TOPICS.some((candidate) => candidate === topic);
}
