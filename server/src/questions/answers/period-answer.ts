import { findDasha, findTransit } from '../../readings/chart-lookup.js';
import {
  composeSubject,
  composeYear,
  describePlanet,
  type ComposerContext,
} from '../../readings/composer/index.js';
import { SLOW_PLANETS, describeDashas, describeTransits } from '../../readings/composer/periods.js';
import { describeDay } from '../../readings/kinds/daily.js';
import { describeWeek } from '../../readings/kinds/weekly.js';
import type { ChartSnapshot } from '../../readings/snapshot-schemas.js';
import type { CitedParagraph } from '../../readings/source-schemas.js';
import { fillText, formatMonth, text } from '../../readings/text/localized-text.js';
import { PLANET_NAMES } from '../../readings/text/names.js';
import type { Planet } from '../../readings/vocabulary.js';
import type { QuestionDetails } from '../classification/details.js';
import { createContent, promoteSentence, type AnswerContent } from './content.js';

const MAX_PARAGRAPH_COUNT = 4;

const NEXT_CHANGE = text(
  'The next turn comes in {month}, when the antardasha of {planet} begins.',
  'अगला मोड़ {month} में आएगा, जब {planet} की अंतर्दशा शुरू होगी।',
);

const NEXT_SUPPORT = text(
  'Things ease from {month}, when Jupiter moves into a supportive place.',
  '{month} से हालात हल्के होंगे, जब गुरु आपके लिए अनुकूल जगह आएगा।',
);

const YEAR_HEADLINES = {
  most: text(
    'Jupiter supports you for most of {year}, so it is a year to move ahead.',
    '{year} में ज़्यादातर समय गुरु आपके साथ है, यानी यह आगे बढ़ने का साल है।',
  ),
  part: text(
    'Jupiter supports you for part of {year}, so timing matters.',
    '{year} के कुछ महीनों में गुरु आपके साथ है, इसलिए सही समय चुनना काम आएगा।',
  ),
  none: text(
    '{year} suits groundwork more than big leaps.',
    '{year} बड़ी छलाँग से ज़्यादा नींव मज़बूत करने का साल है।',
  ),
};

const NO_DASHA = text(
  'No dasha of {planet} runs for you now or in the next ten years.',
  'अभी या अगले दस साल में {planet} की कोई दशा नहीं है।',
);

/** The running or next dashas of `planet`, then its current transit if it is a slow planet. */
function describePlanetPeriods(planet: Planet, snapshot: ChartSnapshot): CitedParagraph[] {
  const mahadasha = findDasha(snapshot, 'mahadasha');
  const dashas = [
    mahadasha?.lord === planet ? mahadasha : undefined,
    snapshot.dashas.find(({ level, lord }) => level === 'antardasha' && lord === planet),
  ].filter((dasha) => dasha !== undefined);
  const slowPlanet = SLOW_PLANETS.find((candidate) => candidate === planet);
  const transit = findTransit(snapshot, planet);
  return [
    ...describeDashas(snapshot, dashas),
    ...(slowPlanet && transit ? describeTransits(snapshot, slowPlanet, transit) : []),
  ];
}

/** Heads the year with the number of months in which Jupiter's transit is favourable. */
function answerYear(year: number, context: ComposerContext): AnswerContent {
  const paragraphs = composeYear(context, year).slice(0, MAX_PARAGRAPH_COUNT);
  const monthlyTransits = Array.from({ length: 12 }, (_, index) =>
    findTransit(context.snapshot, 'jupiter', `${year}-${String(index + 1).padStart(2, '0')}-15`),
  ).filter((transit) => transit !== undefined);
  if (monthlyTransits.length === 0 || year < Number(context.snapshot.date.slice(0, 4))) {
    return promoteSentence(paragraphs);
  }
  const favourableCount = monthlyTransits.filter(({ isFavourable }) => isFavourable).length;
  const share = favourableCount > monthlyTransits.length / 2 ? 'most' : 'part';
  const headline = YEAR_HEADLINES[favourableCount === 0 ? 'none' : share];
  return createContent(fillText(headline, { year }), paragraphs);
}

/** Dates Jupiter's next favourable transit or, while one is running, the next antardasha. */
function answerNextTurn(
  snapshot: ChartSnapshot,
  paragraphs: CitedParagraph[],
): AnswerContent | null {
  const transit = snapshot.transits.find(
    ({ planet, isFavourable, endDate }) =>
      planet === 'jupiter' && isFavourable && endDate > snapshot.date,
  );
  if (transit && transit.startDate > snapshot.date) {
    return createContent(fillText(NEXT_SUPPORT, { month: formatMonth(transit.startDate) }), [
      ...describeTransits(snapshot, 'jupiter', transit),
      ...paragraphs.slice(0, 2),
    ]);
  }
  const dasha = snapshot.dashas.find(
    ({ level, startDate }) => level === 'antardasha' && startDate > snapshot.date,
  );
  if (!dasha) return null;
  const values = { month: formatMonth(dasha.startDate), planet: PLANET_NAMES[dasha.lord] };
  return createContent(fillText(NEXT_CHANGE, values), paragraphs);
}

export function answerPeriodQuestion(
  { intent, planet, span, year }: QuestionDetails,
  context: ComposerContext,
): AnswerContent {
  const { snapshot } = context;
  if (planet) {
    const paragraphs = describePlanetPeriods(planet, snapshot);
    if (paragraphs.length > 0) return promoteSentence(paragraphs);
    if (snapshot.ascendant) {
      const headline = fillText(NO_DASHA, { planet: PLANET_NAMES[planet] });
      return createContent(headline, describePlanet(planet, context));
    }
  }
  if (year !== null) return answerYear(year, context);
  if (span) return promoteSentence(span === 'day' ? describeDay(context) : describeWeek(context));

  const { paragraphs } = composeSubject('currentPeriod', context);
  const leadParagraphs = paragraphs.slice(0, MAX_PARAGRAPH_COUNT);
  return (
    (intent === 'when' && answerNextTurn(snapshot, leadParagraphs)) ||
    promoteSentence(leadParagraphs)
  );
}
