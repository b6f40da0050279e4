import { findSignIngresses } from '../astronomy/events';
import { fromJulianDay } from '../astronomy/julian-day';
import { getItem } from '../collections';
import { getWeekdayIndex } from '../geo/civil-date';
import { computeGochar, type Gochar, type GocharEffect } from '../jyotish/gochar';
import { computePlanetPositions } from '../jyotish/positions';
import { getPlanet, type ClassicalPlanet, type Planet } from '../jyotish/zodiac';
import { getLocalJulianDay } from '../panchang/solar-day';
import { WEEKDAY_LORDS } from './weekday-lord';

/** An upper bound on each planet's stay in one sign. */
const MAX_STAY_DAYS: Record<ClassicalPlanet, number> = {
  sun: 33,
  moon: 3,
  mars: 250,
  mercury: 80,
  jupiter: 410,
  venus: 140,
  saturn: 1100,
};

const EFFECT_POINTS: Record<GocharEffect, number> = {
  favourable: 2,
  obstructed: 1,
  unfavourable: 0,
};
/** The Moon is the only planet that distinguishes one day from the next. */
const MOON_WEIGHT = 3;
const MIN_STRONG_POINTS = 9;
const MIN_STEADY_POINTS = 5;

/** The sky at local noon, shared by all twelve signs. */
export interface DayTransits {
  date: string;
  positions: { body: Planet; signIndex: number }[];
  signExits: { planet: ClassicalPlanet; instant: Date }[];
}

export interface RashifalTransit extends Gochar {
  planet: ClassicalPlanet;
  /** The instant at which the planet leaves its sign. */
  end: Date;
}

export interface Rashifal {
  date: string;
  signIndex: number;
  verdict: 'strong' | 'steady' | 'gentle';
  moon: RashifalTransit;
  /** The other six planets in weekday order, starting from the day's lord. */
  areas: RashifalTransit[];
}

export function computeDayTransits(date: string, tzName: string): DayTransits {
  const noon = getLocalJulianDay(date, '12:00', tzName);
  return {
    date,
    positions: computePlanetPositions(fromJulianDay(noon)),
    signExits: WEEKDAY_LORDS.map((planet) => {
      const ingresses = findSignIngresses(planet, noon, noon + MAX_STAY_DAYS[planet]);
      return { planet, instant: fromJulianDay(getItem(ingresses, 0).julianDayUt) };
    }),
  };
}

function judgeDay(transits: readonly RashifalTransit[]): Rashifal['verdict'] {
  const points = transits.reduce(
    (sum, { planet, effect }) =>
      sum + EFFECT_POINTS[effect] * (planet === 'moon' ? MOON_WEIGHT : 1),
    0,
  );
  // A strong verdict would contradict the text of an unfavourable Moon, which follows it.
  const isMoonUnfavourable = getPlanet(transits, 'moon').effect === 'unfavourable';
  if (points >= MIN_STRONG_POINTS && !isMoonUnfavourable) return 'strong';
  return points >= MIN_STEADY_POINTS || !isMoonUnfavourable ? 'steady' : 'gentle';
}

export function computeRashifal(
  { date, positions, signExits }: DayTransits,
  signIndex: number,
): Rashifal {
  const gochars = computeGochar(positions, signIndex);
  const transits = signExits.map(({ planet, instant }) => ({
    ...getPlanet(gochars, planet),
    planet,
    end: instant,
  }));
  const weekdayIndex = getWeekdayIndex(date);
  return {
    date,
    signIndex,
    verdict: judgeDay(transits),
    moon: getPlanet(transits, 'moon'),
    areas: [...transits.slice(weekdayIndex), ...transits.slice(0, weekdayIndex)].filter(
      ({ planet }) => planet !== 'moon',
    ),
  };
}
