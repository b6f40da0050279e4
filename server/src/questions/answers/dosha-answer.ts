import { createFocus } from '../../readings/composer/house-factors.js';
import {
  composeSubject,
  describeDosha,
  describeRemedy,
  type ComposerContext,
  type Dosha,
} from '../../readings/composer/index.js';
import { findWeakestPlanet } from '../../readings/composer/strength.js';
import { fillText, text } from '../../readings/text/localized-text.js';
import { PLANET_NAMES } from '../../readings/text/names.js';
import type { Planet } from '../../readings/vocabulary.js';
import type { QuestionDetails } from '../classification/details.js';
import { createContent, promoteSentence, type AnswerContent } from './content.js';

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
  remedy: text(
    'Start with a simple, free remedy for {planet}.',
    '{planet} के एक आसान, बिना खर्च के उपाय से शुरू करें।',
  ),
  gemstone: text(
    'You need no gemstone. A free habit for {planet} is the better start.',
    'आपको किसी रत्न की ज़रूरत नहीं। {planet} के लिए बिना खर्च का उपाय बेहतर शुरुआत है।',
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
  if (dosha) return promoteSentence(describeDosha(dosha, context));
  const { tone, paragraphs } = composeSubject('dosha', context);
  return tone === 'supportive'
    ? createContent(HEADLINES.noDosha, paragraphs)
    : promoteSentence(paragraphs);
}

export function answerRemedyQuestion(
  { planet, dosha, lifeTopic, cues }: QuestionDetails,
  context: ComposerContext,
): AnswerContent {
  const template = cues.includes('gemstone') ? HEADLINES.gemstone : HEADLINES.remedy;
  const namedPlanet = planet ?? (dosha && DOSHA_PLANETS[dosha]);
  if (namedPlanet) {
    const headline = fillText(template, { planet: PLANET_NAMES[namedPlanet] });
    return createContent(headline, describeRemedy(namedPlanet, context));
  }
  if (lifeTopic) {
    const { lord, rule } = createFocus(lifeTopic, context.snapshot);
    const values = { topic: rule.text.topic, planet: PLANET_NAMES[lord] };
    return createContent(fillText(HEADLINES.topicRemedy, values), describeRemedy(lord, context));
  }
  const weakestPlanet = PLANET_NAMES[findWeakestPlanet(context.snapshot)];
  return createContent(
    fillText(template, { planet: weakestPlanet }),
    composeSubject('remedy', context).paragraphs,
  );
}
