/** Judges a question from the chart of its moment: its house's lord, the ascendant and the Moon. */
import { getHouseFacts, getItem } from '../../readings/chart-lookup.js';
import { weighPlanet } from '../../readings/composer/index.js';
import type { ChartFacts } from '../../readings/snapshot-schemas.js';
import type { LocalizedText, Source } from '../../readings/source-schemas.js';
import {
  assignChart,
  citeAscendant,
  citeLordship,
  citePlacement,
  createParagraph,
} from '../../readings/sources.js';
import { fillText, joinSentences } from '../../readings/text/localized-text.js';
import {
  PLANET_NAMES,
  getDignifiedSignName,
  getHouseName,
  getSignName,
} from '../../readings/text/names.js';
import type { House } from '../../readings/vocabulary.js';
import type { Answer } from '../schemas.js';
import {
  ASCENDANT_LORD,
  LORD_LINKS,
  MATTER_LORD,
  MATTER_OUTLOOKS,
  MOON_OUTLOOKS,
  MOON_POSITION,
  PACES,
  PRASHNA_MATTERS,
  QUERENT_OUTLOOKS,
  VERDICTS,
  type Level,
  type PrashnaTopic,
} from './prashna-text.js';

const LEVEL_SCORES: Record<Level, number> = { high: 1, middle: 0, low: -1 };
const MATTER_WEIGHT = 2;
/** A planet in the 6th, 8th or 12th house is low unless its sign is strong. */
const PLANET_THRESHOLDS = { high: 0.75, low: -0.25 };
const VERDICT_THRESHOLDS = { high: 2, low: -2 };

interface Testimony {
  score: number;
  text: LocalizedText;
  sources: Source[];
}

export function isPrashnaTopic(topic: string): topic is PrashnaTopic {
  return topic in PRASHNA_MATTERS;
}

function getLevel(score: number, thresholds: { high: number; low: number }): Level {
  if (score >= thresholds.high) return 'high';
  return score <= thresholds.low ? 'low' : 'middle';
}

function judgeMatter(chart: ChartFacts, topic: PrashnaTopic): Testimony {
  const { house, matter } = PRASHNA_MATTERS[topic];
  const { lord } = getHouseFacts(chart, house);
  const placement = chart.planets[lord];
  const level = getLevel(weighPlanet(chart, lord), PLANET_THRESHOLDS);
  const position = fillText(MATTER_LORD, {
    matter,
    house: getHouseName(house),
    planet: PLANET_NAMES[lord],
    lordHouse: getHouseName(placement.house),
    sign: getDignifiedSignName(placement),
  });
  return {
    score: MATTER_WEIGHT * LEVEL_SCORES[level],
    text: joinSentences(position, MATTER_OUTLOOKS[level]),
    sources: [citeLordship(chart, house)],
  };
}

function findLordLink(chart: ChartFacts, house: House): keyof typeof LORD_LINKS | null {
  const querentLord = getHouseFacts(chart, 1).lord;
  const matterLord = getHouseFacts(chart, house).lord;
  const querentHouse = chart.planets[querentLord].house;
  const matterHouse = chart.planets[matterLord].house;
  if (querentLord === matterLord) return 'sameLord';
  if (querentHouse === matterHouse) return 'conjunction';
  if (querentHouse === house) return 'querentInMatterHouse';
  return matterHouse === 1 ? 'matterInAscendant' : null;
}

function judgeQuerent(chart: ChartFacts, topic: PrashnaTopic): Testimony {
  const firstHouse = getHouseFacts(chart, 1);
  const { lord, signIndex } = firstHouse;
  const level = getLevel(weighPlanet(chart, lord), PLANET_THRESHOLDS);
  const link = findLordLink(chart, PRASHNA_MATTERS[topic].house);
  const position = fillText(ASCENDANT_LORD, {
    sign: getSignName(signIndex),
    planet: PLANET_NAMES[lord],
    lordHouse: getHouseName(chart.planets[lord].house),
  });
  return {
    score: LEVEL_SCORES[level] + (link ? 1 : 0),
    text: joinSentences(position, QUERENT_OUTLOOKS[level], link && LORD_LINKS[link]),
    sources: [citeAscendant(firstHouse), citeLordship(chart, 1)],
  };
}

function judgeMoon(chart: ChartFacts): Testimony {
  const { moon } = chart.planets;
  const level = getLevel(weighPlanet(chart, 'moon'), PLANET_THRESHOLDS);
  const position = fillText(MOON_POSITION, {
    house: getHouseName(moon.house),
    sign: getDignifiedSignName(moon),
  });
  const firstHouse = getHouseFacts(chart, 1);
  const pace = getItem(PACES, firstHouse.signIndex % PACES.length);
  return {
    score: LEVEL_SCORES[level],
    text: joinSentences(position, MOON_OUTLOOKS[level], pace),
    sources: [citePlacement(chart, 'moon'), citeAscendant(firstHouse)],
  };
}

export function composePrashnaAnswer(topic: PrashnaTopic, chart: ChartFacts): Answer {
  const testimonies = [judgeMatter(chart, topic), judgeQuerent(chart, topic), judgeMoon(chart)];
  const totalScore = testimonies.reduce((sum, { score }) => sum + score, 0);
  const { matter } = PRASHNA_MATTERS[topic];
  return {
    headline: fillText(VERDICTS[getLevel(totalScore, VERDICT_THRESHOLDS)], { matter }),
    paragraphs: testimonies.map(({ text, sources }) =>
      createParagraph(text, assignChart('prashna', sources)),
    ),
    windows: [],
    followUps: [],
  };
}
