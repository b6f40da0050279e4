/** Plain statements of the chart, for questions such as "where is my Mars". */
import { getHouseFacts } from '../chart-lookup.js';
import type { ChartSnapshot } from '../snapshot-schemas.js';
import type { CitedParagraph } from '../source-schemas.js';
import { citeLordship, citeNakshatra, citePlacement, createParagraph } from '../sources.js';
import { FACT_FRAMES } from '../text/frames.js';
import { fillText, joinList, joinSentences } from '../text/localized-text.js';
import { getNakshatraName, getSignName, PLANET_NAMES } from '../text/names.js';
import { HOUSE_THEMES } from '../text/periods.js';
import { PLANET_THEMES } from '../text/planets.js';
import type { House, Planet } from '../vocabulary.js';
import type { ComposerContext, Composition } from './context.js';
import type { Factor } from './factor.js';
import { getHousePhrase } from './phrases.js';
import {
  createMoonFactor,
  createNakshatraFactor,
  describeCondition,
  listAscendantFactors,
  listYogaFactors,
} from './planet-factors.js';
import { SUBJECT_RULES } from './subjects.js';

const DEGREES_PER_SIGN = 30;

function toParagraph({ text, sources }: Factor): CitedParagraph {
  return createParagraph(text, sources);
}

/** Returns what an unknown birth time changes; nothing when it is known. */
export function describeUnknownTime(snapshot: ChartSnapshot): CitedParagraph[] {
  if (snapshot.ascendant) return [];
  const [first, second] = snapshot.possibleMoonSignIndexes.map(getSignName);
  const text = joinSentences(
    fillText(FACT_FRAMES.unknownTime, { sign: getSignName(snapshot.planets.moon.signIndex) }),
    first && second && fillText(FACT_FRAMES.uncertainMoonSign, { first, second }),
  );
  return [createParagraph(text, [citePlacement(snapshot, 'moon')])];
}

export function describeAscendant({ snapshot }: ComposerContext): CitedParagraph[] {
  return [...listAscendantFactors(snapshot).map(toParagraph), ...describeUnknownTime(snapshot)];
}

export function describePlanet(planet: Planet, { snapshot }: ComposerContext): CitedParagraph[] {
  const { longitude, signIndex, nakshatraIndex, house, ruledHouses } = snapshot.planets[planet];
  const values = {
    planet: PLANET_NAMES[planet],
    degree: Math.floor(longitude % DEGREES_PER_SIGN),
    sign: getSignName(signIndex),
    house: getHousePhrase(snapshot, house),
    nakshatra: getNakshatraName(nakshatraIndex),
    houses: joinList(ruledHouses.map((ruledHouse) => getHousePhrase(snapshot, ruledHouse))),
    themes: PLANET_THEMES[planet],
    theme: HOUSE_THEMES[house],
  };
  const fact = createParagraph(
    fillText(
      joinSentences(FACT_FRAMES.planet, ruledHouses.length > 0 && FACT_FRAMES.ruledHouses),
      values,
    ),
    [citePlacement(snapshot, planet), citeNakshatra(snapshot, planet)],
  );
  if (planet === 'moon') {
    const factors = [createMoonFactor(snapshot), createNakshatraFactor(snapshot)];
    return [fact, ...describeUnknownTime(snapshot), ...factors.map(toParagraph)];
  }
  const condition = describeCondition(snapshot, planet);
  const meaning = createParagraph(
    joinSentences(fillText(FACT_FRAMES.planetMeaning, values), condition?.text),
    condition?.sources ?? [citePlacement(snapshot, planet)],
  );
  return [fact, meaning];
}

export function describeHouse(house: House, { snapshot }: ComposerContext): CitedParagraph[] {
  const { signIndex, lord, occupants } = getHouseFacts(snapshot, house);
  const lordHouse = snapshot.planets[lord].house;
  const text = fillText(
    joinSentences(
      FACT_FRAMES.house,
      lordHouse !== house && FACT_FRAMES.houseLink,
      occupants.length > 0 ? FACT_FRAMES.occupiedHouse : FACT_FRAMES.emptyHouse,
    ),
    {
      house: getHousePhrase(snapshot, house),
      sign: getSignName(signIndex),
      planet: PLANET_NAMES[lord],
      lordHouse: getHousePhrase(snapshot, lordHouse),
      theme: HOUSE_THEMES[house],
      lordTheme: HOUSE_THEMES[lordHouse],
      planets: joinList(occupants.map((planet) => PLANET_NAMES[planet])),
    },
  );
  const sources = [
    citeLordship(snapshot, house),
    ...occupants.map((planet) => citePlacement(snapshot, planet)),
  ];
  return [createParagraph(text, sources), ...describeUnknownTime(snapshot)];
}

export function describeNakshatra({ snapshot }: ComposerContext): CitedParagraph[] {
  return [toParagraph(createNakshatraFactor(snapshot))];
}

export function describeYogas({ snapshot }: ComposerContext): CitedParagraph[] {
  const keys = new Set(Object.values(SUBJECT_RULES).flatMap(({ yogas }) => yogas));
  const paragraphs = listYogaFactors(snapshot, [...keys], keys.size).map(toParagraph);
  if (paragraphs.length > 0) return paragraphs;
  return [createParagraph(FACT_FRAMES.noYoga, [citePlacement(snapshot, 'moon')])];
}

export function composeChartOverview(context: ComposerContext): Composition {
  const factors = [createMoonFactor(context.snapshot), createNakshatraFactor(context.snapshot)];
  return {
    tone: 'mixed',
    paragraphs: [...describeAscendant(context), ...factors.map(toParagraph)],
  };
}
