import { getHouseReference, getItem, type DateRange } from '../chart-lookup.js';
import type { ChartFacts } from '../snapshot-schemas.js';
import type { LocalizedText } from '../source-schemas.js';
import { HOUSE_PHRASES } from '../text/frames.js';
import { fillText, formatDate, formatMonth } from '../text/localized-text.js';
import { getDignifiedSignName, getHouseName, PLANET_NAMES } from '../text/names.js';
import type { House, Planet } from '../vocabulary.js';

/** "your 10th house", or "the 10th house from your Moon" when the birth time is unknown. */
export function getHousePhrase(chart: ChartFacts, house: House): LocalizedText {
  if (!chart.ascendant && house === 1) return HOUSE_PHRASES.moonSign;
  return fillText(HOUSE_PHRASES[getHouseReference(chart)], { house: getHouseName(house) });
}

/** The values of `{planet}`, `{house}` and `{sign}` for the natal `planet`. */
export function getPlacementValues(chart: ChartFacts, planet: Planet) {
  const placement = chart.planets[planet];
  const definesHouses = planet === 'moon' && !chart.ascendant;
  return {
    planet: PLANET_NAMES[planet],
    house: definesHouses ? HOUSE_PHRASES.moonChart : getHousePhrase(chart, placement.house),
    sign: getDignifiedSignName(placement),
  };
}

export function getMonthValues({ startDate, endDate }: DateRange) {
  return { start: formatMonth(startDate), end: formatMonth(endDate) };
}

export function getDateValues({ startDate, endDate }: DateRange) {
  return { start: formatDate(startDate), end: formatDate(endDate) };
}

/** Takes `frames` in turn as `index` rises. */
export function pickFrame<Frame>(frames: readonly Frame[], index: number): Frame {
  return getItem(frames, index % frames.length);
}
