/** Questions about the chart itself. The headline states the fact. */
import { findHighest, getHouseFacts } from '../../readings/chart-lookup.js';
import {
  describeAscendant,
  describeHouse,
  describeNakshatra,
  describePlanet,
  describeYogas,
  weighPlanet,
  type ComposerContext,
} from '../../readings/composer/index.js';
import { createMoonFactor } from '../../readings/composer/planet-factors.js';
import { findWeakestPlanet } from '../../readings/composer/strength.js';
import type { LocalizedText } from '../../readings/source-schemas.js';
import { createParagraph } from '../../readings/sources.js';
import { fillText, joinList, joinSentences, text } from '../../readings/text/localized-text.js';
import { PLANET_NAMES, getNakshatraName, getSignName } from '../../readings/text/names.js';
import { PLANETS, type Planet } from '../../readings/vocabulary.js';
import type { QuestionDetails } from '../classification/details.js';
import { createContent, promoteSentence, type AnswerContent } from './content.js';

type Fact = QuestionDetails['facts'][number];

const OVERVIEW_FACTS: Fact[] = ['ascendant', 'moonSign', 'nakshatra'];
const MAX_FACT_COUNT = 3;

const HEADLINES = {
  unknownAscendant: text('Your ascendant needs a birth time.', 'लग्न जानने के लिए जन्म का समय चाहिए।'),
  moonSign: text('Your Moon sign is {sign}.', 'आपकी चंद्र राशि {sign} है।'),
  uncertainMoonSign: text(
    'Your Moon sign is {first} or {second}, depending on your birth time.',
    'जन्म के समय के हिसाब से आपकी चंद्र राशि {first} या {second} है।',
  ),
  nakshatra: text(
    'Your birth star is {nakshatra}, pada {pada}.',
    'आपका जन्म नक्षत्र {nakshatra} है, चरण {pada}।',
  ),
  yogas: text('{count} yogas stand out in your chart.', 'आपकी कुंडली में {count} योग खास हैं।'),
  retrograde: text('Retrograde at your birth: {planets}.', 'आपके जन्म के समय वक्री: {planets}।'),
  noRetrograde: text(
    'No planet was retrograde at your birth, apart from Rahu and Ketu, which always are.',
    'आपके जन्म के समय कोई ग्रह वक्री नहीं था; राहु-केतु तो हमेशा वक्री चलते हैं।',
  ),
  strongest: text('Your strongest planet is {planet}.', 'आपका सबसे बलवान ग्रह {planet} है।'),
  weakest: text(
    'The planet that needs most support is {planet}.',
    'सबसे ज़्यादा सहारे की ज़रूरत {planet} को है।',
  ),
  luckyAttributes: text(
    'Your ruling planet is {planet}, and tradition gives it {attributes}.',
    'आपका स्वामी ग्रह {planet} है, और परंपरा उसे {attributes} से जोड़ती है।',
  ),
};

const LUCKY_ATTRIBUTES: Record<Planet, LocalizedText> = {
  sun: text('the number 1, orange and Sunday', 'अंक 1, नारंगी रंग और रविवार'),
  moon: text('the number 2, white and Monday', 'अंक 2, सफ़ेद रंग और सोमवार'),
  mars: text('the number 9, red and Tuesday', 'अंक 9, लाल रंग और मंगलवार'),
  mercury: text('the number 5, green and Wednesday', 'अंक 5, हरे रंग और बुधवार'),
  jupiter: text('the number 3, yellow and Thursday', 'अंक 3, पीले रंग और गुरुवार'),
  venus: text('the number 6, cream and Friday', 'अंक 6, क्रीम रंग और शुक्रवार'),
  saturn: text('the number 8, dark blue and Saturday', 'अंक 8, गहरे नीले रंग और शनिवार'),
  rahu: text('the number 4, grey and Saturday', 'अंक 4, स्लेटी रंग और शनिवार'),
  ketu: text('the number 7, brown and Tuesday', 'अंक 7, भूरे रंग और मंगलवार'),
};

function statePlanet(headline: LocalizedText, planet: Planet, context: ComposerContext) {
  const values = { planet: PLANET_NAMES[planet], attributes: LUCKY_ATTRIBUTES[planet] };
  return createContent(fillText(headline, values), describePlanet(planet, context));
}

function findStrongestPlanet({ snapshot }: ComposerContext): Planet {
  return findHighest(PLANETS, (planet) => weighPlanet(snapshot, planet));
}

function stateAscendant(context: ComposerContext): AnswerContent {
  const paragraphs = describeAscendant(context);
  return context.snapshot.ascendant
    ? promoteSentence(paragraphs)
    : createContent(HEADLINES.unknownAscendant, paragraphs);
}

function stateMoonSign({ snapshot }: ComposerContext): AnswerContent {
  const factor = createMoonFactor(snapshot);
  const paragraphs = [createParagraph(factor.text, factor.sources)];
  const [first, second] = snapshot.possibleMoonSignIndexes.map(getSignName);
  if (first && second) {
    return createContent(fillText(HEADLINES.uncertainMoonSign, { first, second }), paragraphs);
  }
  const sign = getSignName(snapshot.planets.moon.signIndex);
  return { ...promoteSentence(paragraphs), headline: fillText(HEADLINES.moonSign, { sign }) };
}

/** The pada changes every six hours, so it is given only with a birth time. */
function stateNakshatra(context: ComposerContext): AnswerContent {
  const content = promoteSentence(describeNakshatra(context));
  if (!context.snapshot.ascendant) return content;
  const { nakshatraIndex, pada } = context.snapshot.planets.moon;
  const values = { nakshatra: getNakshatraName(nakshatraIndex), pada };
  return { ...content, headline: fillText(HEADLINES.nakshatra, values) };
}

function stateYogas(context: ComposerContext): AnswerContent {
  const paragraphs = describeYogas(context);
  if (paragraphs.length === 1) return promoteSentence(paragraphs);
  return createContent(fillText(HEADLINES.yogas, { count: paragraphs.length }), paragraphs);
}

function stateRetrogradePlanets(context: ComposerContext): AnswerContent {
  const planets = PLANETS.filter(
    (planet) =>
      planet !== 'rahu' && planet !== 'ketu' && context.snapshot.planets[planet].isRetrograde,
  );
  if (planets.length === 0) return statePlanet(HEADLINES.noRetrograde, 'rahu', context);
  return createContent(
    fillText(HEADLINES.retrograde, {
      planets: joinList(planets.map((planet) => PLANET_NAMES[planet])),
    }),
    planets.flatMap((planet) => describePlanet(planet, context)),
  );
}

const FACT_WRITERS: Record<Fact, (context: ComposerContext) => AnswerContent> = {
  ascendant: stateAscendant,
  moonSign: stateMoonSign,
  sunSign: (context) => promoteSentence(describePlanet('sun', context)),
  nakshatra: stateNakshatra,
  yogas: stateYogas,
  retrograde: stateRetrogradePlanets,
  strongestPlanet: (context) =>
    statePlanet(HEADLINES.strongest, findStrongestPlanet(context), context),
  weakestPlanet: (context) =>
    statePlanet(HEADLINES.weakest, findWeakestPlanet(context.snapshot), context),
  luckyAttributes: (context) =>
    statePlanet(HEADLINES.luckyAttributes, getHouseFacts(context.snapshot, 1).lord, context),
};

export function answerFactQuestion(
  { house, planet, facts }: QuestionDetails,
  context: ComposerContext,
): AnswerContent {
  if (house) return promoteSentence(describeHouse(house, context));
  // In "my Moon sign", the Moon is part of the fact's name and not a planet to describe.
  if (planet && !(planet === 'moon' && facts.length > 0)) {
    return promoteSentence(describePlanet(planet, context));
  }
  const contents = (facts.length > 0 ? facts : OVERVIEW_FACTS)
    .slice(0, MAX_FACT_COUNT)
    .map((fact) => FACT_WRITERS[fact](context));
  return createContent(
    joinSentences(...contents.map(({ headline }) => headline)),
    contents.flatMap(({ paragraphs }) => paragraphs),
  );
}
