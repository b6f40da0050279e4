import { normalizeDegrees } from '../astronomy/angles';
import { getItem } from '../collections';
import type { BirthChart } from './chart-types';
import { getPlanet, isNode, type House, type Planet } from './zodiac';

/** In the order of Rahu's house. */
const KAAL_SARP_TYPES = [
  'anant',
  'kulik',
  'vasuki',
  'shankhpal',
  'padma',
  'mahapadma',
  'takshak',
  'karkotak',
  'shankhachood',
  'ghatak',
  'vishdhar',
  'sheshnag',
] as const;
export type KaalSarpType = (typeof KAAL_SARP_TYPES)[number];

export interface KaalSarpCheck {
  /** `partial` means exactly one planet is outside; it is a note and not the dosha. */
  status: 'none' | 'partial' | 'present';
  /** Null unless the dosha is present and the birth time is known. */
  type: KaalSarpType | null;
  rahuHouse: House | null;
  /** The planets on the less occupied side of the node axis. */
  outsidePlanets: Planet[];
}

export function checkKaalSarp(chart: BirthChart): KaalSarpCheck {
  const rahu = getPlanet(chart.planets, 'rahu');
  const planets = chart.planets.filter(({ body }) => !isNode(body));
  const ahead = planets.filter(
    ({ longitude }) => normalizeDegrees(longitude - rahu.longitude) < 180,
  );
  const behind = planets.filter((planet) => !ahead.includes(planet));
  const outsidePlanets = (ahead.length < behind.length ? ahead : behind).map(({ body }) => body);
  const status = (['present', 'partial'] as const)[outsidePlanets.length] ?? 'none';
  return {
    status,
    type: status === 'present' && rahu.house ? getItem(KAAL_SARP_TYPES, rahu.house - 1) : null,
    rahuHouse: rahu.house,
    outsidePlanets,
  };
}
