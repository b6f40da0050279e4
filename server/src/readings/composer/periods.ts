/** Dashas and the slow transits, for today or for a range of dates. */
import { findDasha, findTransit, doRangesOverlap, type DateRange } from '../chart-lookup.js';
import type { ChartSnapshot, Dasha, Transit } from '../snapshot-schemas.js';
import type { CitedParagraph, LocalizedText } from '../source-schemas.js';
import {
  citeDasha,
  citeLordship,
  citePlacement,
  citeTransit,
  createParagraph,
} from '../sources.js';
import { fillText, joinList, joinSentences } from '../text/localized-text.js';
import { getHouseName, getSignName, PLANET_NAMES } from '../text/names.js';
import {
  ANTARDASHA_TEXTS,
  CLIMATE_TEXTS,
  DASHA_HOUSE_TEXTS,
  HOUSE_THEMES,
  MAHADASHA_TEXTS,
  PERIOD_FRAMES,
  PRATYANTARDASHA_TEXTS,
} from '../text/periods.js';
import { SLOW_TRANSIT_TEXTS, type SlowPlanet } from '../text/slow-transits.js';
import type { DashaLevel, Planet, Tone } from '../vocabulary.js';
import type { ComposerContext, Composition } from './context.js';
import { getDateValues, getMonthValues, getPlacementValues } from './phrases.js';
import { getTone, weighPlanet } from './strength.js';

export const SLOW_PLANETS: readonly SlowPlanet[] = ['jupiter', 'saturn', 'rahu'];

const LORD_STRENGTH_TEXTS: Record<Tone, LocalizedText | null> = {
  supportive: PERIOD_FRAMES.strongLord,
  mixed: null,
  demanding: PERIOD_FRAMES.weakLord,
};

export function listDashas(snapshot: ChartSnapshot, level: DashaLevel, range: DateRange): Dasha[] {
  return snapshot.dashas.filter((dasha) => dasha.level === level && doRangesOverlap(dasha, range));
}

/** Says what the period of `lord` brings forward in this chart. */
function describeDashaLord(
  snapshot: ChartSnapshot,
  lord: Planet,
  earlierLords: Planet[],
): CitedParagraph {
  const { house, ruledHouses } = snapshot.planets[lord];
  const isHouseTold = earlierLords.some((earlier) => snapshot.planets[earlier].house === house);
  const otherHouses = ruledHouses.filter((ruledHouse) => ruledHouse !== house);
  const themes = joinList(otherHouses.map((ruledHouse) => HOUSE_THEMES[ruledHouse]));
  const strengthText = LORD_STRENGTH_TEXTS[getTone(weighPlanet(snapshot, lord))];
  const values = {
    ...getPlacementValues(snapshot, lord),
    effect: DASHA_HOUSE_TEXTS[house],
    themes,
  };
  return createParagraph(
    fillText(
      joinSentences(
        isHouseTold ? PERIOD_FRAMES.sameHouse : PERIOD_FRAMES.lordHouse,
        otherHouses.length > 0 && PERIOD_FRAMES.ruledHouses,
        strengthText,
      ),
      values,
    ),
    [
      citePlacement(snapshot, lord),
      ...otherHouses.map((ruledHouse) => citeLordship(snapshot, ruledHouse)),
    ],
  );
}

function getDashaFrame(snapshot: ChartSnapshot, { level, startDate }: Dasha): LocalizedText {
  const isAhead = startDate > snapshot.date;
  if (level === 'mahadasha') return isAhead ? PERIOD_FRAMES.nextMahadasha : PERIOD_FRAMES.mahadasha;
  return isAhead ? PERIOD_FRAMES.nextAntardasha : PERIOD_FRAMES.antardasha;
}

/** Takes mahadashas and antardashas. A lord's natal house is explained only the first time. */
export function describeDashas(snapshot: ChartSnapshot, dashas: Dasha[]): CitedParagraph[] {
  return dashas.map((dasha, index) => {
    const earlierLords = dashas.slice(0, index).map(({ lord }) => lord);
    const lordParagraph = earlierLords.includes(dasha.lord)
      ? null
      : describeDashaLord(snapshot, dasha.lord, earlierLords);
    const meanings = dasha.level === 'mahadasha' ? MAHADASHA_TEXTS : ANTARDASHA_TEXTS;
    const values = { planet: PLANET_NAMES[dasha.lord], ...getMonthValues(dasha) };
    return createParagraph(
      joinSentences(
        fillText(getDashaFrame(snapshot, dasha), values),
        meanings[dasha.lord],
        lordParagraph?.text,
      ),
      [citeDasha(dasha), ...(lordParagraph?.sources ?? [])],
    );
  });
}

export function describePratyantardashas(
  snapshot: ChartSnapshot,
  dashas: Dasha[],
): CitedParagraph[] {
  return dashas.map((dasha, index) => {
    const isFirstOfLord = dashas.findIndex(({ lord }) => lord === dasha.lord) === index;
    const { house } = snapshot.planets[dasha.lord];
    const previous = dashas[index - 1];
    const keepsFocus = previous && snapshot.planets[previous.lord].house === house;
    const frame = keepsFocus
      ? PERIOD_FRAMES.continuedPratyantardasha
      : PERIOD_FRAMES.pratyantardasha;
    const template = isFirstOfLord
      ? joinSentences(frame, PRATYANTARDASHA_TEXTS[dasha.lord])
      : PERIOD_FRAMES.repeatedPratyantardasha;
    const theme = HOUSE_THEMES[house];
    const values = { planet: PLANET_NAMES[dasha.lord], theme, ...getDateValues(dasha) };
    return createParagraph(fillText(template, values), [
      citeDasha(dasha),
      citePlacement(snapshot, dasha.lord),
    ]);
  });
}

function getTransitValues(transit: Transit) {
  return {
    planet: PLANET_NAMES[transit.planet],
    sign: getSignName(transit.signIndex),
    house: getHouseName(transit.houseFromMoon),
    ...getDateValues(transit),
  };
}

/** Writes one paragraph for each sign that `planet` visits in `range`, with its returns there. */
export function describeTransits(
  snapshot: ChartSnapshot,
  planet: SlowPlanet,
  range: DateRange,
): CitedParagraph[] {
  const stays = snapshot.transits.filter(
    (stay) => stay.planet === planet && doRangesOverlap(stay, range),
  );
  return stays.flatMap((stay) => {
    const [firstStay, ...returns] = stays.filter(({ signIndex }) => signIndex === stay.signIndex);
    if (stay !== firstStay) return [];
    const frame =
      stay.startDate > snapshot.date ? PERIOD_FRAMES.futureTransit : PERIOD_FRAMES.currentTransit;
    const text = joinSentences(
      fillText(frame, getTransitValues(stay)),
      SLOW_TRANSIT_TEXTS[planet][stay.houseFromMoon],
      ...returns.map((next) => fillText(PERIOD_FRAMES.repeatedTransit, getTransitValues(next))),
    );
    return [createParagraph(text, [stay, ...returns].map(citeTransit))];
  });
}

/** Reconciles the transits of Jupiter and Saturn on `date`. */
export function describeClimate(snapshot: ChartSnapshot, date: string): Composition {
  const jupiter = findTransit(snapshot, 'jupiter', date);
  const saturn = findTransit(snapshot, 'saturn', date);
  if (!jupiter || !saturn) return { tone: 'mixed', paragraphs: [] };

  const sources = [citeTransit(jupiter), citeTransit(saturn)];
  const compose = (tone: Tone, text: LocalizedText) => ({
    tone,
    paragraphs: [createParagraph(text, sources)],
  });
  if (jupiter.isFavourable) {
    return compose(
      'supportive',
      saturn.isFavourable ? CLIMATE_TEXTS.both : CLIMATE_TEXTS.jupiterOnly,
    );
  }
  return compose('mixed', saturn.isFavourable ? CLIMATE_TEXTS.saturnOnly : CLIMATE_TEXTS.neither);
}

export function composeCurrentPeriod({ snapshot }: ComposerContext): Composition {
  const antardasha = findDasha(snapshot, 'antardasha');
  // Mahadashas are listed first, so a new mahadasha is found before its first antardasha.
  const next = snapshot.dashas.find(({ startDate }) => startDate === antardasha?.endDate);
  const dashas = [findDasha(snapshot, 'mahadasha'), antardasha, next].flatMap(
    (dasha) => dasha ?? [],
  );
  const climate = describeClimate(snapshot, snapshot.date);
  const transitParagraphs = (['jupiter', 'saturn'] as const).flatMap((planet) => {
    const stay = findTransit(snapshot, planet);
    return stay ? describeTransits(snapshot, planet, stay) : [];
  });
  return {
    tone: climate.tone,
    paragraphs: [...describeDashas(snapshot, dashas), ...climate.paragraphs, ...transitParagraphs],
  };
}

/** Returns the part of calendar `year` that is still ahead. It is empty for a past year. */
export function getYearRange(snapshot: ChartSnapshot, year: number): DateRange {
  const firstDate = `${year}-01-01`;
  return {
    startDate: firstDate > snapshot.date ? firstDate : snapshot.date,
    endDate: `${year + 1}-01-01`,
  };
}

/** Falls back to the current period, and says so, when the snapshot does not reach `year`. */
export function composeYear(context: ComposerContext, year: number): CitedParagraph[] {
  const { snapshot } = context;
  const range = getYearRange(snapshot, year);
  const isCovered =
    range.startDate < range.endDate && findTransit(snapshot, 'jupiter', range.startDate);
  if (!isCovered) {
    return composeCurrentPeriod(context).paragraphs.map(({ text, sources }, index) => ({
      text: joinSentences(index === 0 && fillText(PERIOD_FRAMES.beyondHorizon, { year }), text),
      sources,
    }));
  }
  return [
    ...describeDashas(snapshot, listDashas(snapshot, 'antardasha', range)),
    ...describeTransits(snapshot, 'jupiter', range),
    ...describeTransits(snapshot, 'saturn', range),
  ];
}
