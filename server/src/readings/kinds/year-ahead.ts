import {
  addDays,
  containsDate,
  countDays,
  findLongest,
  findMainJupiterStay,
  getYearAhead,
  findTransit,
  intersectRanges,
  type DateRange,
} from '../chart-lookup.js';
import { describeUnknownTime } from '../composer/chart-facts.js';
import type { ComposerContext } from '../composer/context.js';
import { composeRemedies } from '../composer/doshas.js';
import {
  describeClimate,
  describeDashas,
  describePratyantardashas,
  describeTransits,
  listDashas,
  SLOW_PLANETS,
} from '../composer/periods.js';
import { getDateValues, getMonthValues, getPlacementValues } from '../composer/phrases.js';
import { describeBestWindows } from '../composer/timing.js';
import type { ChartSnapshot, Dasha } from '../snapshot-schemas.js';
import type { CitedParagraph } from '../source-schemas.js';
import {
  citeDasha,
  citePlacement,
  citeTransit,
  createParagraph,
  mergeParagraphs,
} from '../sources.js';
import { fillText, joinSentences } from '../text/localized-text.js';
import { getHouseName, PLANET_NAMES } from '../text/names.js';
import { YEAR_FRAMES } from '../text/overviews.js';
import { HOUSE_THEMES } from '../text/periods.js';
import type { House } from '../vocabulary.js';
import { createBody, createSection, type Draft } from './draft.js';

/** A sub-period with fewer days inside the year is too brief to plan around. */
const MIN_SEASON_DAY_COUNT = 14;

/** The house that the year turns on: that of its main antardasha's lord, or else Jupiter's. */
function findTheme(
  snapshot: ChartSnapshot,
  year: DateRange,
): { house: House; paragraphs: CitedParagraph[] } {
  const dasha = findLongest(listDashas(snapshot, 'antardasha', year), year);
  if (dasha) {
    const { house } = snapshot.planets[dasha.lord];
    const text = fillText(YEAR_FRAMES.mainDasha, {
      ...getPlacementValues(snapshot, dasha.lord),
      theme: HOUSE_THEMES[house],
    });
    return {
      house,
      paragraphs: [createParagraph(text, [citeDasha(dasha), citePlacement(snapshot, dasha.lord)])],
    };
  }
  const transit = findMainJupiterStay(snapshot);
  if (!transit) return { house: 1, paragraphs: [] };
  const house = transit.houseFromMoon;
  const text = fillText(YEAR_FRAMES.mainTransit, {
    house: getHouseName(house),
    theme: HOUSE_THEMES[house],
  });
  return { house, paragraphs: [createParagraph(text, [citeTransit(transit)])] };
}

function describeMahadashaChange(snapshot: ChartSnapshot, year: DateRange): CitedParagraph[] {
  return listDashas(snapshot, 'mahadasha', year)
    .filter(({ startDate }) => startDate > year.startDate)
    .map((dasha) => {
      const values = { planet: PLANET_NAMES[dasha.lord], ...getMonthValues(dasha) };
      return createParagraph(fillText(YEAR_FRAMES.dashaChange, values), [citeDasha(dasha)]);
    });
}

/** Names the first date on which Jupiter's transit turns favourable, or stops being so. */
function describeTurn(snapshot: ChartSnapshot, year: DateRange): CitedParagraph[] {
  const current = findTransit(snapshot, 'jupiter');
  const next = snapshot.transits.find(
    ({ planet, startDate, isFavourable }) =>
      planet === 'jupiter' &&
      containsDate(year, startDate) &&
      isFavourable !== current?.isFavourable,
  );
  if (!next) return [];
  const frame = next.isFavourable ? YEAR_FRAMES.improves : YEAR_FRAMES.eases;
  return [createParagraph(fillText(frame, getDateValues(next)), [citeTransit(next)])];
}

function describeOpening(snapshot: ChartSnapshot, year: DateRange): CitedParagraph[] {
  const climate = mergeParagraphs([
    ...describeClimate(snapshot, year.startDate).paragraphs,
    ...describeTurn(snapshot, year),
  ]);
  return climate.map(({ text, sources }) => ({
    text: joinSentences(YEAR_FRAMES.opening, text),
    sources,
  }));
}

/** A mahadasha that begins in the year stands for its first antardasha, which has the same lord. */
function listMainPeriods(snapshot: ChartSnapshot, year: DateRange): Dasha[] {
  const mahadashas = listDashas(snapshot, 'mahadasha', year);
  const antardashas = listDashas(snapshot, 'antardasha', year).filter(
    ({ startDate }) =>
      startDate <= year.startDate ||
      mahadashas.every((mahadasha) => mahadasha.startDate !== startDate),
  );
  return [...mahadashas, ...antardashas].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
}

export function composeYearAheadReading(context: ComposerContext): Draft {
  const { snapshot, isAdult } = context;
  const year = getYearAhead(snapshot);
  const theme = findTheme(snapshot, year);
  const seasons = listDashas(snapshot, 'pratyantardasha', year).filter(
    (dasha) => countDays(intersectRanges(dasha, year)) >= MIN_SEASON_DAY_COUNT,
  );
  return {
    headline: fillText(YEAR_FRAMES.headline, { theme: HOUSE_THEMES[theme.house] }),
    periodEnd: addDays(year.endDate, -1),
    body: createBody([
      createSection('overview', [
        ...describeMahadashaChange(snapshot, year),
        ...theme.paragraphs,
        ...describeOpening(snapshot, year),
        ...describeUnknownTime(snapshot),
      ]),
      createSection('dashas', describeDashas(snapshot, listMainPeriods(snapshot, year))),
      createSection('seasons', describePratyantardashas(snapshot, seasons)),
      ...SLOW_PLANETS.map((planet) =>
        createSection(planet, describeTransits(snapshot, planet, year)),
      ),
      createSection('windows', isAdult ? describeBestWindows(snapshot, year) : []),
      createSection('remedies', composeRemedies(context).paragraphs),
    ]),
  };
}
