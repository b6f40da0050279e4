import type { ComposerContext } from '../readings/composer/index.js';
import { composeChartAnswer } from './answers/chart-answer.js';
import { answerNavamsaQuestion } from './answers/navamsa-answer.js';
import { composePrashnaAnswer, isPrashnaTopic } from './answers/prashna.js';
import { classifyQuestion, type Classification } from './classifier.js';
import type { Answer, QuestionInput, UnchargedReply } from './schemas.js';
import { isAnswerableTopic, isRefusedTopic, type AnswerableTopic } from './topics.js';

/** Below this probability, the classified topic is wrong about as often as it is right. */
const MIN_CONFIDENCE = 0.4;
const OFFERED_TOPIC_COUNT = 5;
const COMMON_TOPICS = ['career', 'marriage', 'finance', 'family', 'currentPeriod'] as const;
const ADULT_TOPICS: AnswerableTopic[] = ['marriage', 'relationship', 'children', 'palm'];

type Reply = { outcome: 'answered'; topic: AnswerableTopic; answer: Answer } | UnchargedReply;

function offerTopics(
  { topic, alternativeTopics }: Classification,
  isOffered: (topic: AnswerableTopic) => boolean,
): UnchargedReply {
  const likelyTopics = isAnswerableTopic(topic) ? [topic, ...alternativeTopics] : [];
  const topics = [...new Set([...likelyTopics, ...COMMON_TOPICS])].filter(isOffered);
  return { outcome: 'needsTopic', topics: topics.slice(0, OFFERED_TOPIC_COUNT) };
}

/** Outside a question on doshas or remedies, "nadi" and "nazar" are ordinary words. */
function findUncoveredDosha({ topic, cues, uncoveredDosha }: Classification) {
  return topic === 'dosha' || topic === 'remedy' || cues.includes('dosha') ? uncoveredDosha : null;
}

/** Only a Navamsa placement is answered; any other answer would rest on D1 instead. */
function replyToDivisionalQuestion(classification: Classification, input: QuestionInput): Reply {
  const { topic, divisionalChart } = classification;
  const content =
    input.mode === 'chat' && topic === 'chartFact' && divisionalChart === 'navamsa'
      ? answerNavamsaQuestion(classification, input.snapshot)
      : null;
  if (!content) return { outcome: 'notCovered', subject: 'divisionalChart' };
  return { outcome: 'answered', topic: 'chartFact', answer: { ...content, followUps: [] } };
}

/** Decides between a refusal, a request for more input and an answer. It has no side effects. */
export function composeReply(
  input: QuestionInput,
  { palm, isAdult }: Omit<ComposerContext, 'snapshot'>,
): Reply {
  const classification = classifyQuestion(input.text);
  if (isRefusedTopic(classification.topic)) {
    return { outcome: 'refused', isSelfHarm: classification.isSelfHarm };
  }

  const uncoveredDosha = findUncoveredDosha(classification);
  if (uncoveredDosha) return { outcome: 'notCovered', subject: uncoveredDosha };
  if (classification.divisionalChart) return replyToDivisionalQuestion(classification, input);

  const isAllowed = (topic: AnswerableTopic) => isAdult || !ADULT_TOPICS.includes(topic);
  const isOffered = (topic: AnswerableTopic) =>
    isAllowed(topic) && (input.mode === 'chat' || isPrashnaTopic(topic));
  const topic =
    input.topic ??
    (classification.confidence >= MIN_CONFIDENCE ? classification.topic : 'unsupported');
  if (!isAnswerableTopic(topic)) return offerTopics(classification, isOffered);
  if (!isAllowed(topic)) return { outcome: 'adultsOnly' };

  if (input.mode === 'prashna') {
    if (!isPrashnaTopic(topic)) return offerTopics(classification, isOffered);
    return { outcome: 'answered', topic, answer: composePrashnaAnswer(topic, input.chart) };
  }
  if (topic === 'palm' && !palm) return { outcome: 'needsPalmScan' };

  const context = { snapshot: input.snapshot, palm, isAdult };
  const answer = composeChartAnswer(topic, classification, context);
  const followUps = answer.followUps.filter((followUp) => isAllowed(followUp.topic));
  return { outcome: 'answered', topic, answer: { ...answer, followUps } };
}
