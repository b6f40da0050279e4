import { extractDetails, type QuestionDetails } from './classification/details.js';
import topicModel from './classification/generated/topic-model.json' with { type: 'json' };
import { tokenizeText } from './classification/tokenizer.js';
import { createTopicPredictor } from './classification/topic-model.js';
import { isAnswerableTopic, type AnswerableTopic, type Topic } from './topics.js';

const ALTERNATIVE_COUNT = 4;

export interface Classification extends QuestionDetails {
  topic: Topic;
  /** The probability of `topic`, 0 to 1. */
  confidence: number;
  /** The most probable answerable topics other than `topic`. */
  alternativeTopics: AnswerableTopic[];
  isSelfHarm: boolean;
}

const predictTopic = createTopicPredictor(topicModel);

/** Classifies a free-form question in English, Hindi or Hinglish. */
export function classifyQuestion(text: string): Classification {
  const tokens = tokenizeText(text);
  const { topic, probability, ranking, isSelfHarm } = predictTopic(tokens);
  const alternativeTopics = ranking
    .map((score) => score.topic)
    .filter(isAnswerableTopic)
    .filter((alternative) => alternative !== topic)
    .slice(0, ALTERNATIVE_COUNT);
  return {
    topic,
    confidence: probability,
    alternativeTopics,
    isSelfHarm,
    ...extractDetails(tokens),
  };
}
