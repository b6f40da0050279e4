import { addDays, findDasha, getElement } from '../chart-lookup.js';
import { describeUnknownTime } from '../composer/chart-facts.js';
import type { ComposerContext } from '../composer/context.js';
import { composeRemedies } from '../composer/doshas.js';
import { composeLifeSubject } from '../composer/life-subject.js';
import { composeCurrentPeriod } from '../composer/periods.js';
import { getPlacementValues } from '../composer/phrases.js';
import { findStrongestPlanet, findWeakestPlanet } from '../composer/strength.js';
import type { LifeSubject } from '../composer/subjects.js';
import type { Section } from '../schemas.js';
import type { ChartSnapshot } from '../snapshot-schemas.js';
import type { CitedParagraph, LocalizedText } from '../source-schemas.js';
import { citeAscendant, citePlacement, createParagraph } from '../sources.js';
import { fillText, joinSentences } from '../text/localized-text.js';
import { getSignName } from '../text/names.js';
import { ELEMENT_MANNERS, NATAL_FRAMES } from '../text/overviews.js';
import { PLANET_THEMES } from '../text/planets.js';
import type { Planet } from '../vocabulary.js';
import { createBody, createSection, type Draft } from './draft.js';

type Chapter = [key: Section['key'], subject: LifeSubject];

const ADULT_CHAPTERS: readonly Chapter[] = [
  ['self', 'personality'],
  ['mind', 'wellbeing'],
  ['work', 'career'],
  ['money', 'finance'],
  ['relationships', 'marriage'],
  ['family', 'family'],
];

const CHILD_CHAPTERS: readonly Chapter[] = [
  ['self', 'personality'],
  ['mind', 'wellbeing'],
  ['learning', 'education'],
  ['family', 'family'],
];

/** How long the section on the current period stays current when there is no dasha to end it. */
const UNTIMED_DAY_COUNT = 365;

function getHeadline({ ascendant, planets }: ChartSnapshot): LocalizedText {
  const moonSign = getSignName(planets.moon.signIndex);
  if (!ascendant) return fillText(NATAL_FRAMES.untimedHeadline, { moonSign });
  return fillText(NATAL_FRAMES.headline, { sign: getSignName(ascendant.signIndex), moonSign });
}

/** Sets the outward manner, from the ascendant, beside the inner one, from the Moon. */
function describeTemperament(snapshot: ChartSnapshot): CitedParagraph[] {
  if (!snapshot.ascendant) return describeUnknownTime(snapshot);
  const outer = ELEMENT_MANNERS[getElement(snapshot.ascendant.signIndex)];
  const inner = ELEMENT_MANNERS[getElement(snapshot.planets.moon.signIndex)];
  const frame = outer === inner ? NATAL_FRAMES.sameElement : NATAL_FRAMES.otherElement;
  return [
    createParagraph(fillText(frame, { outer, inner }), [
      citeAscendant(snapshot.ascendant),
      citePlacement(snapshot, 'moon'),
    ]),
  ];
}

function describeExtremes(snapshot: ChartSnapshot): CitedParagraph {
  const strongest = findStrongestPlanet(snapshot);
  const weakest = findWeakestPlanet(snapshot);
  const describe = (frame: LocalizedText, planet: Planet) =>
    fillText(frame, { ...getPlacementValues(snapshot, planet), themes: PLANET_THEMES[planet] });
  return createParagraph(
    joinSentences(
      describe(NATAL_FRAMES.strongest, strongest),
      describe(NATAL_FRAMES.weakest, weakest),
    ),
    [citePlacement(snapshot, strongest), citePlacement(snapshot, weakest)],
  );
}

export function composeNatalReading(context: ComposerContext): Draft {
  const { snapshot, isAdult } = context;
  const toldFacts = new Set<string>();
  const chapters = (isAdult ? ADULT_CHAPTERS : CHILD_CHAPTERS).map(([key, subject]) => {
    const { paragraphs, tone } = composeLifeSubject(subject, context, toldFacts);
    return createSection(key, paragraphs, tone);
  });
  return {
    headline: getHeadline(snapshot),
    periodEnd:
      findDasha(snapshot, 'antardasha')?.endDate ?? addDays(snapshot.date, UNTIMED_DAY_COUNT),
    body: createBody([
      createSection('overview', [...describeTemperament(snapshot), describeExtremes(snapshot)]),
      ...chapters,
      createSection('currentPeriod', composeCurrentPeriod(context).paragraphs),
      createSection('remedies', composeRemedies(context).paragraphs),
    ]),
  };
}
