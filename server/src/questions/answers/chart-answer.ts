/** Selects and orders the composer's paragraphs so that the question is answered first. */
import { describeUnknownTime, type ComposerContext } from '../../readings/composer/index.js';
import { extractDetails, type QuestionDetails } from '../classification/details.js';
import { tokenizeText } from '../classification/tokenizer.js';
import type { Answer } from '../schemas.js';
import type { AnswerableTopic } from '../topics.js';
import type { AnswerContent } from './content.js';
import { answerDoshaQuestion, answerRemedyQuestion } from './dosha-answer.js';
import { answerFactQuestion } from './fact-answer.js';
import { listFollowUps } from './follow-ups.js';
import { answerLifeQuestion } from './life-answer.js';
import { answerPalmQuestion } from './palm-answer.js';
import { answerPeriodQuestion } from './period-answer.js';

/** Turns "this year" and "next year" into a calendar year. */
function resolveYear(details: QuestionDetails, today: string): QuestionDetails {
  if (details.year !== null || details.yearOffset === null) return details;
  return { ...details, year: Number(today.slice(0, 4)) + details.yearOffset };
}

function composeContent(
  topic: AnswerableTopic,
  rawDetails: QuestionDetails,
  context: ComposerContext,
): AnswerContent {
  const details = resolveYear(rawDetails, context.snapshot.date);
  switch (topic) {
    case 'currentPeriod':
      return answerPeriodQuestion(details, context);
    case 'chartFact':
      return answerFactQuestion(details, context);
    case 'dosha':
      return answerDoshaQuestion(details, context);
    case 'remedy':
      return answerRemedyQuestion(details, context);
    case 'palm':
      if (!context.palm) throw new TypeError('context.palm is required for topic palm');
      return answerPalmQuestion(details, context.palm, context);
    default:
      return answerLifeQuestion(topic, details, context);
  }
}

export function composeChartAnswer(
  topic: AnswerableTopic,
  details: QuestionDetails,
  context: ComposerContext,
): Answer {
  const content = composeContent(topic, details, context);
  const notes = topic === 'palm' ? [] : describeUnknownTime(context.snapshot);
  // Two facts can bring the same paragraph; it appears once.
  const paragraphs = new Map(
    [...content.paragraphs, ...notes].map((paragraph) => [paragraph.text.en, paragraph]),
  );
  // A follow-up that would repeat this answer is not worth a question.
  const followUps = listFollowUps(topic, context).filter((followUp) => {
    const followUpDetails = extractDetails(tokenizeText(followUp.text.en));
    const { headline, windows } = composeContent(followUp.topic, followUpDetails, context);
    const repeatsTiming =
      followUp.topic === topic && windows.length > 0 && content.windows.length > 0;
    return !repeatsTiming && headline.en !== content.headline.en;
  });
  return { ...content, paragraphs: [...paragraphs.values()], followUps };
}
