import { addDays, findDasha, findHighest, getItem } from '../chart-lookup.js';
import { describeUnknownTime } from '../composer/chart-facts.js';
import type { ComposerContext } from '../composer/context.js';
import { describeClimate, describePratyantardashas } from '../composer/periods.js';
import { getTone } from '../composer/strength.js';
import type { Section } from '../schemas.js';
import type { Day } from '../snapshot-schemas.js';
import type { CitedParagraph, LocalizedText } from '../source-schemas.js';
import { citeDayTransit, citeTara, createParagraph, mergeParagraphs } from '../sources.js';
import { DAY_FRAMES } from '../text/daily.js';
import { fillText, formatWeekday, joinSentences } from '../text/localized-text.js';
import { getHouseName, getSignName, PLANET_NAMES } from '../text/names.js';
import {
  FAST_TRANSIT_TEXTS,
  MOON_PASSAGE_TEXTS,
  WEEK_FRAMES,
  WEEK_HEADLINES,
  type FastPlanet,
} from '../text/weekly.js';
import type { House } from '../vocabulary.js';
import { getDayValues, weighDay } from './daily.js';
import { createBody, createSection, type Draft } from './draft.js';

interface Area {
  key: 'work' | 'money' | 'relationships';
  planets: readonly FastPlanet[];
  /** The Moon's houses that suit the area. */
  moonHouses: readonly House[];
}

const AREAS: readonly Area[] = [
  { key: 'work', planets: ['sun', 'mars'], moonHouses: [3, 6, 10] },
  { key: 'money', planets: ['mercury'], moonHouses: [2, 6, 11] },
  { key: 'relationships', planets: ['venus'], moonHouses: [1, 5, 7, 11] },
];

const HALF_WEEK_DAY_COUNT = 3;
const TREND_POINTS = 3;
const WEEK_TONE_POINTS = 3;

function sumPoints(days: Day[]): number {
  return days.reduce((total, day) => total + weighDay(day), 0);
}

function getHeadline(days: Day[]): LocalizedText {
  const trend =
    sumPoints(days.slice(-HALF_WEEK_DAY_COUNT)) - sumPoints(days.slice(0, HALF_WEEK_DAY_COUNT));
  if (Math.abs(trend) >= TREND_POINTS)
    return trend > 0 ? WEEK_HEADLINES.rising : WEEK_HEADLINES.falling;
  return WEEK_HEADLINES[getTone(sumPoints(days), WEEK_TONE_POINTS)];
}

function describeNotableDay(frame: LocalizedText, day: Day): CitedParagraph {
  return createParagraph(fillText(frame, getDayValues(day)), [
    citeDayTransit(day, 'moon'),
    citeTara(day),
  ]);
}

function describeNotableDays(days: Day[]): CitedParagraph[] {
  const hardestDay = findHighest(days, (day) => -weighDay(day));
  return [
    describeNotableDay(WEEK_FRAMES.bestDay, findHighest(days, weighDay)),
    ...(getTone(weighDay(hardestDay)) === 'demanding'
      ? [describeNotableDay(WEEK_FRAMES.hardestDay, hardestDay)]
      : []),
  ];
}

/** One paragraph for each sign that the Moon visits. */
function describeMoonPassages(days: Day[]): CitedParagraph[] {
  const signIndexes = new Set(days.map(({ transits }) => transits.moon.signIndex));
  return [...signIndexes].map((signIndex) => {
    const stay = days.filter(({ transits }) => transits.moon.signIndex === signIndex);
    const firstDay = getItem(stay, 0);
    const { houseFromMoon } = firstDay.transits.moon;
    const fact = fillText(stay.length > 1 ? WEEK_FRAMES.severalDays : WEEK_FRAMES.oneDay, {
      first: formatWeekday(firstDay.date),
      last: formatWeekday(getItem(stay, stay.length - 1).date),
      sign: getSignName(signIndex),
      house: getHouseName(houseFromMoon),
    });
    return createParagraph(joinSentences(fact, MOON_PASSAGE_TEXTS[houseFromMoon]), [
      citeDayTransit(firstDay, 'moon'),
    ]);
  });
}

function describePosition(frame: LocalizedText, planet: FastPlanet, day: Day): LocalizedText {
  const { houseFromMoon } = day.transits[planet];
  const values = {
    planet: PLANET_NAMES[planet],
    house: getHouseName(houseFromMoon),
    weekday: formatWeekday(day.date),
  };
  return joinSentences(fillText(frame, values), FAST_TRANSIT_TEXTS[planet][houseFromMoon]);
}

function describePlanetWeek(planet: FastPlanet, days: Day[]): CitedParagraph {
  const firstDay = getItem(days, 0);
  const { signIndex, isRetrograde } = firstDay.transits[planet];
  const changeDay = days.find(({ transits }) => transits[planet].signIndex !== signIndex);
  const text = joinSentences(
    describePosition(WEEK_FRAMES.planet, planet, firstDay),
    days.every(({ transits }) => transits[planet].effect === 'obstructed') && DAY_FRAMES.obstructed,
    isRetrograde && WEEK_FRAMES.retrograde,
    changeDay && describePosition(WEEK_FRAMES.signChange, planet, changeDay),
  );
  const citedDays = changeDay ? [firstDay, changeDay] : [firstDay];
  return createParagraph(
    text,
    citedDays.map((day) => citeDayTransit(day, planet)),
  );
}

function composeArea({ key, planets, moonHouses }: Area, days: Day[]): Section {
  const paragraphs = planets.map((planet) => describePlanetWeek(planet, days));
  const suitedDays = days.filter(
    (day) => moonHouses.includes(day.transits.moon.houseFromMoon) && weighDay(day) > 0,
  );
  if (suitedDays.length > 0) {
    const day = findHighest(suitedDays, weighDay);
    paragraphs.push(
      createParagraph(fillText(WEEK_FRAMES[key], getDayValues(day)), [citeDayTransit(day, 'moon')]),
    );
  }
  return createSection(key, mergeParagraphs(paragraphs));
}

export function describeWeek({ snapshot: { days } }: ComposerContext): CitedParagraph[] {
  return [...describeNotableDays(days), ...describeMoonPassages(days)];
}

export function composeWeeklyReading({ snapshot, isAdult }: ComposerContext): Draft {
  const { date, days } = snapshot;
  const pratyantardasha = findDasha(snapshot, 'pratyantardasha');
  const sections = [
    createSection('overview', describeNotableDays(days)),
    createSection('days', describeMoonPassages(days)),
    ...(isAdult ? AREAS.map((area) => composeArea(area, days)) : []),
    createSection('background', [
      ...describePratyantardashas(snapshot, pratyantardasha ? [pratyantardasha] : []),
      ...describeClimate(snapshot, date).paragraphs,
      ...describeUnknownTime(snapshot),
    ]),
  ];
  return {
    headline: getHeadline(days),
    periodEnd: addDays(date, days.length - 1),
    body: createBody(
      sections,
      days.map((day) => ({ date: day.date, tone: getTone(weighDay(day)) })),
    ),
  };
}
