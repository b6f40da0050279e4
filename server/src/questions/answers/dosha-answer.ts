import { createFocus } from '../../readings/composer/house-factors.js';
import {
  composeSubject,
  describeDosha,
  describeRemedy,
  type ComposerContext,
  type Dosha,
} from '../../readings/composer/index.js';
import { fillText, text } from '../../readings/text/localized-text.js';
import { PLANET_NAMES } from '../../readings/text/names.js';
import type { Planet } from '../../readings/vocabulary.js';
import type { QuestionDetails } from '../classification/details.js';
import { createContent, promoteSentence, type AnswerContent } from './content.js';
import { findExtremePlanet } from './fact-answer.js';

const DOSHA_PLANETS: Record<Dosha, Planet> = {
  manglik: 'mars',
  sadeSati: 'saturn',
  kaalSarp: 'rahu',
};

const HEADLINES = {
  noDosha: text(
    'None of the three main doshas applies to you now.',
    'तीनों मुख्य दोषों में से कोई भी अभी आप पर लागू नहीं है।',
  ),
  otherDosha: text(
    'That one is not judged here. These are the three doshas that are.',
    'उस दोष का विचार यहाँ नहीं होता। जिन तीन का होता है, वे ये हैं।',
  ),
  remedy: text(
    'Start with a simple, free remedy for {planet}.',
    '{planet} के एक आसान, बिना खर्च के उपाय से शुरू करें।',
  ),
  topicRemedy: text(
    'For {topic}, support {planet}, which rules it in your chart.',
    '{topic} के लिए {planet} का उपाय करें, आपकी कुंडली में इसका स्वामी वही है।',
  ),
};

export function answerDoshaQuestion(
  { dosha }: QuestionDetails,
  context: ComposerContext,
): AnswerContent {
  if (dosha && dosha !== 'other') return promoteSentence(describeDosha(dosha, context));
  const { tone, paragraphs } = composeSubject('dosha', context);
  if (dosha === 'other') return createContent(HEADLINES.otherDosha, paragraphs);
  return tone === 'supportive'
    ? createContent(HEADLINES.noDosha, paragraphs)
    : promoteSentence(paragraphs);
}

export function answerRemedyQuestion(
  { planet, dosha, lifeTopic }: QuestionDetails,
  context: ComposerContext,
): AnswerContent {
  const namedPlanet = planet ?? (dosha && dosha !== 'other' ? DOSHA_PLANETS[dosha] : null);
  if (namedPlanet) {
    const headline = fillText(HEADLINES.remedy, { planet: PLANET_NAMES[namedPlanet] });
    return createContent(headline, describeRemedy(namedPlanet, context));
  }
  if (lifeTopic) {
    const { lord, rule } = createFocus(lifeTopic, context.snapshot);
    const values = { topic: rule.text.topic, planet: PLANET_NAMES[lord] };
    return createContent(fillText(HEADLINES.topicRemedy, values), describeRemedy(lord, context));
  }
  const weakestPlanet = PLANET_NAMES[findExtremePlanet(context, -1)];
  return createContent(
    fillText(HEADLINES.remedy, { planet: weakestPlanet }),
    composeSubject('remedy', context).paragraphs,
  );
}
