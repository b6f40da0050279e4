import { getHouseFacts, getItem } from '../../readings/chart-lookup.js';
import { createFocus } from '../../readings/composer/house-factors.js';
import {
  composeSubject,
  composeTiming,
  describeHouse,
  describePlanet,
  type ComposerContext,
  type LifeSubject,
} from '../../readings/composer/index.js';
import type { CitedParagraph, LocalizedText } from '../../readings/source-schemas.js';
import { citeLordship, createParagraph } from '../../readings/sources.js';
import { getHousePhrase } from '../../readings/composer/phrases.js';
import { fillText, text } from '../../readings/text/localized-text.js';
import { PLANET_NAMES } from '../../readings/text/names.js';
import type { Planet } from '../../readings/vocabulary.js';
import type { QuestionDetails } from '../classification/details.js';
import { createContent, getFirstSentence, promoteSentence, type AnswerContent } from './content.js';

const MAX_FACTOR_COUNT = 3;

/** "Will it happen?" on these topics is about an event, so the answer adds its best window. */
const EVENT_TOPICS: LifeSubject[] = [
  'marriage',
  'career',
  'jobChange',
  'business',
  'finance',
  'education',
  'children',
  'property',
  'travel',
];

const OTHER_PERSON_HEADLINE = text(
  'Your chart cannot show what someone else feels or does. It shows what you bring to this.',
  'किसी और के मन की बात आपकी कुंडली नहीं बता सकती। वह बताती है कि इस रिश्ते में आप कैसे हैं।',
);

const DEVOTION_HOUSE = 5;
const DEITY_HEADLINE = text('Tradition points you to {deity}.', 'परंपरा से आपके इष्ट {deity} हैं।');
const DEITY_REASON = text(
  'The chosen deity is read from the lord of {house}, which is {planet}. If your heart already leans elsewhere, follow it.',
  'इष्ट का विचार {house} के स्वामी से होता है, जो {planet} है। अगर मन पहले से कहीं और लगा है, तो उसी को मानें।',
);
const DEITIES: Record<Planet, LocalizedText> = {
  sun: text('Rama or Surya', 'श्रीराम या सूर्यदेव'),
  moon: text('Shiva or Krishna', 'शिव या श्रीकृष्ण'),
  mars: text('Hanuman or Kartikeya', 'हनुमान जी या कार्तिकेय'),
  mercury: text('Ganesha or Vishnu', 'गणेश जी या विष्णु'),
  jupiter: text('Vishnu', 'भगवान विष्णु'),
  venus: text('Lakshmi', 'माँ लक्ष्मी'),
  saturn: text('Shiva or Hanuman', 'शिव या हनुमान जी'),
  rahu: text('Durga', 'माँ दुर्गा'),
  ketu: text('Ganesha', 'गणेश जी'),
};

function answerDeity({ snapshot }: ComposerContext, paragraphs: CitedParagraph[]): AnswerContent {
  const { lord } = getHouseFacts(snapshot, DEVOTION_HOUSE);
  const reason = createParagraph(
    fillText(DEITY_REASON, {
      house: getHousePhrase(snapshot, DEVOTION_HOUSE),
      planet: PLANET_NAMES[lord],
    }),
    [citeLordship(snapshot, DEVOTION_HOUSE)],
  );
  return createContent(fillText(DEITY_HEADLINE, { deity: DEITIES[lord] }), [reason, ...paragraphs]);
}

function describeNamedFactor({ house, planet }: QuestionDetails, context: ComposerContext) {
  if (house) return describeHouse(house, context).slice(0, 1);
  return planet ? describePlanet(planet, context).slice(0, 1) : [];
}

/** Leads with what the lord of the topic's house signifies: the kind of work, study or partner. */
function answerWhat(
  topic: LifeSubject,
  { snapshot }: ComposerContext,
  paragraphs: CitedParagraph[],
): AnswerContent {
  const { rule, lord } = createFocus(topic, snapshot);
  const sentence = getFirstSentence(rule.text.influences[lord]);
  const lead = paragraphs.find(({ text }) => text.en.includes(sentence.en));
  if (!lead) return promoteSentence(paragraphs);
  return promoteSentence([lead, ...paragraphs.filter((paragraph) => paragraph !== lead)], sentence);
}

export function answerLifeQuestion(
  topic: LifeSubject,
  details: QuestionDetails,
  context: ComposerContext,
): AnswerContent {
  // Trouble with a spouse is read from the house of marriage, not from that of romance.
  const subject = topic === 'relationship' && details.cues.includes('spouse') ? 'marriage' : topic;
  const { paragraphs } = composeSubject(subject, context);
  const verdict = getItem(paragraphs, 0);
  const factors = paragraphs.slice(1, 1 + MAX_FACTOR_COUNT);
  const namedFactors = describeNamedFactor(details, context);

  if (details.intent === 'when' || details.year !== null) {
    const timing = composeTiming(subject, context, details.year ?? undefined);
    // Only the best window is explained; the app draws a card for each of the others.
    const reasons = [...timing.paragraphs.slice(0, 1), verdict, ...factors.slice(0, 1)];
    return { ...promoteSentence(reasons), windows: timing.windows };
  }
  if (topic === 'relationship' && details.cues.includes('otherPersonsMind')) {
    return createContent(OTHER_PERSON_HEADLINE, [verdict, ...factors.slice(0, -1)]);
  }
  if (topic === 'spirituality' && details.intent === 'what' && details.cues.includes('deity')) {
    return answerDeity(context, factors.slice(0, -1));
  }
  if (details.intent === 'whether' && EVENT_TOPICS.includes(topic)) {
    const bestWindow = composeTiming(topic, context).paragraphs.slice(0, 1);
    return promoteSentence([verdict, ...bestWindow, ...factors.slice(0, -1), ...namedFactors]);
  }
  if (details.intent === 'what' && !details.cues.includes('why')) {
    return answerWhat(subject, context, [...factors, ...namedFactors, verdict]);
  }
  return promoteSentence([verdict, ...factors, ...namedFactors]);
}
