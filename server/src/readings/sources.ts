/** Each function copies its fact from the snapshot, so a source cannot disagree with the chart. */
import { getHouseFacts, getHouseReference } from './chart-lookup.js';
import type {
  ChartFacts,
  ChartSnapshot,
  Dasha,
  Day,
  TimingWindow,
  Transit,
} from './snapshot-schemas.js';
import type { CitedParagraph, LocalizedText, Source, SourceChart } from './source-schemas.js';
import { joinSentences } from './text/localized-text.js';
import type { House, Planet } from './vocabulary.js';

export function citeAscendant({ signIndex }: { signIndex: number }): Source {
  return { type: 'ascendant', signIndex };
}

export function citePlacement(chart: ChartFacts, planet: Planet): Source {
  const { signIndex, house, dignity } = chart.planets[planet];
  return {
    type: 'placement',
    planet,
    signIndex,
    house,
    dignity,
    reference: getHouseReference(chart),
  };
}

export function citeNakshatra(chart: ChartFacts, planet: Planet): Source {
  return { type: 'nakshatra', planet, nakshatraIndex: chart.planets[planet].nakshatraIndex };
}

export function citeLordship(chart: ChartFacts, house: House): Source {
  const planet = getHouseFacts(chart, house).lord;
  const lordHouse = chart.planets[planet].house;
  return { type: 'lordship', planet, house, lordHouse, reference: getHouseReference(chart) };
}

export function citeAspect(chart: ChartFacts, planet: Planet, house: House): Source {
  return { type: 'aspect', planet, house, reference: getHouseReference(chart) };
}

export function citeDasha({ lord, level, startDate, endDate }: Dasha): Source {
  return { type: 'dasha', planet: lord, level, startDate, endDate };
}

export function citeTransit({
  planet,
  signIndex,
  houseFromMoon,
  startDate,
  endDate,
}: Transit): Source {
  return {
    type: 'transit',
    planet,
    signIndex,
    house: houseFromMoon,
    reference: 'moon',
    startDate,
    endDate,
  };
}

/** Cites a transit by its house in `chart`, where `citeTransit` counts from the Moon. */
export function citeHouseTransit(chart: ChartFacts, transit: Transit): Source {
  const { planet, signIndex, house, startDate, endDate } = transit;
  return {
    type: 'transit',
    planet,
    signIndex,
    house,
    reference: getHouseReference(chart),
    startDate,
    endDate,
  };
}

export function citeDayTransit({ date, transits }: Day, planet: Planet): Source {
  const { signIndex, houseFromMoon } = transits[planet];
  return {
    type: 'transit',
    planet,
    signIndex,
    house: houseFromMoon,
    reference: 'moon',
    startDate: date,
    endDate: date,
  };
}

export function citeTara({ tara, nakshatraIndex, date }: Day): Source {
  return { type: 'tara', tara, nakshatraIndex, date };
}

export function citeYoga({ key, planets }: ChartSnapshot['yogas'][number]): Source {
  return { type: 'yoga', yoga: key, planets };
}

export function citeTimingWindow({ topic, startDate, endDate }: TimingWindow): Source {
  return { type: 'timingWindow', topic, startDate, endDate };
}

/** Marks `sources` as facts of another chart than the person's own. */
export function assignChart(chart: SourceChart, sources: Source[]): Source[] {
  return sources.map((source) => ({ ...source, chart }));
}

/** Drops repeated sources. */
export function createParagraph(text: LocalizedText, sources: Source[]): CitedParagraph {
  const sourcesByKey = new Map(sources.map((source) => [JSON.stringify(source), source]));
  return { text, sources: [...sourcesByKey.values()] };
}

/** Joins `parts` into one paragraph, or into none when there are no parts. */
export function mergeParagraphs(parts: CitedParagraph[]): CitedParagraph[] {
  if (parts.length === 0) return [];
  const text = joinSentences(...parts.map((part) => part.text));
  return [
    createParagraph(
      text,
      parts.flatMap(({ sources }) => sources),
    ),
  ];
}
