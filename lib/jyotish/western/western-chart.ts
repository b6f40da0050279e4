import { getSeparation, normalizeDegrees } from '../../astronomy/angles';
import { getEarthOrientation } from '../../astronomy/earth-orientation';
import { getTropicalMotion } from '../../astronomy/ephemeris';
import {
  computePlacidusCusps,
  computeTropicalAngles,
  findHouseIndex,
  type ChartAngles,
} from '../../astronomy/houses';
import { toJulianDay } from '../../astronomy/julian-day';
import { getItem } from '../../collections';
import type { BirthChart } from '../chart-types';
import { getSignIndex, HOUSES, type House } from '../zodiac';

const WESTERN_BODIES = [
  'sun',
  'moon',
  'mercury',
  'venus',
  'mars',
  'jupiter',
  'saturn',
  'uranus',
  'neptune',
  'pluto',
] as const;
export type WesternBody = (typeof WESTERN_BODIES)[number];

export const HOUSE_SYSTEMS = ['placidus', 'wholeSign'] as const;
export type HouseSystem = (typeof HOUSE_SYSTEMS)[number];

const ASPECT_RULES = [
  { kind: 'conjunction', angle: 0, maxOrb: 8 },
  { kind: 'sextile', angle: 60, maxOrb: 5 },
  { kind: 'square', angle: 90, maxOrb: 7 },
  { kind: 'trine', angle: 120, maxOrb: 8 },
  { kind: 'opposition', angle: 180, maxOrb: 8 },
] as const;
export type AspectKind = (typeof ASPECT_RULES)[number]['kind'];

/** All longitudes are tropical. */
export interface WesternPlanet {
  body: WesternBody;
  longitude: number;
  signIndex: number;
  house: House | null;
  isRetrograde: boolean;
}

export interface WesternAspect {
  kind: AspectKind;
  first: WesternPlanet;
  second: WesternPlanet;
  /** Degrees from the exact angle. */
  orb: number;
}

export interface WesternHouses extends ChartAngles {
  /** Whole Sign where Placidus was requested but is undefined. */
  system: HouseSystem;
  cusps: number[];
}

export interface WesternChart {
  planets: WesternPlanet[];
  /** Null when the birth time is unknown. */
  houses: WesternHouses | null;
  /** The closest first. */
  aspects: WesternAspect[];
}

function computeHouses(chart: BirthChart, system: HouseSystem): WesternHouses {
  const orientation = getEarthOrientation(toJulianDay(chart.instant));
  const angles = computeTropicalAngles(orientation, chart.details);
  const placidusCusps =
    system === 'placidus' ? computePlacidusCusps(orientation, chart.details) : null;
  if (placidusCusps) return { ...angles, system: 'placidus', cusps: placidusCusps };
  const firstSignIndex = getSignIndex(angles.ascendant);
  const cusps = HOUSES.map((house) => normalizeDegrees((firstSignIndex + house - 1) * 30));
  return { ...angles, system: 'wholeSign', cusps };
}

export function findAspects(planets: WesternPlanet[]): WesternAspect[] {
  return planets
    .flatMap((first, index) =>
      planets.slice(index + 1).flatMap((second) =>
        ASPECT_RULES.flatMap(({ kind, angle, maxOrb }) => {
          const orb = Math.abs(getSeparation(first.longitude, second.longitude) - angle);
          return orb <= maxOrb ? [{ kind, first, second, orb }] : [];
        }),
      ),
    )
    .sort((first, second) => first.orb - second.orb);
}

export function computeWesternChart(chart: BirthChart, houseSystem: HouseSystem): WesternChart {
  const julianDayUt = toJulianDay(chart.instant);
  const houses = chart.ascendant && computeHouses(chart, houseSystem);
  const planets = WESTERN_BODIES.map((body) => {
    const { longitude, dailySpeed } = getTropicalMotion(body, julianDayUt);
    return {
      body,
      longitude,
      signIndex: getSignIndex(longitude),
      house: houses && getItem(HOUSES, findHouseIndex(longitude, houses.cusps)),
      isRetrograde: dailySpeed < 0,
    };
  });
  // The Moon moves about 13° in a day, more than any orb, so its aspects need the birth time.
  const aspectingPlanets = houses ? planets : planets.filter(({ body }) => body !== 'moon');
  return { planets, houses, aspects: findAspects(aspectingPlanets) };
}
