import { getItem } from '../collections';
import type { Dignity, PlanetPosition } from './chart-types';
import { getCompoundRelation, type CompoundRelation } from './dignity';
import { isBenefic } from './planet-nature';
import { getPlanet, getSignLord, isNode, isOddSign } from './zodiac';

const BALADI_STATES = ['bala', 'kumara', 'yuva', 'vriddha', 'mrita'] as const;
export type BaladiAvastha = (typeof BALADI_STATES)[number];
export type JagradadiAvastha = 'jagrat' | 'swapna' | 'sushupti';
export type DeeptadiAvastha =
  'deepta' | 'swastha' | 'pramudita' | 'shanta' | 'dina' | 'dukhita' | 'khala';

/** `jagradadi` and `deeptadi` rest on dignity, so they are null where a node has none. */
export interface Avasthas {
  baladi: BaladiAvastha;
  jagradadi: JagradadiAvastha | null;
  deeptadi: DeeptadiAvastha | null;
  /** Deeptadi's extra states: `vikala` in one sign with a malefic, `kopa` when combust. */
  flags: ('vikala' | 'kopa')[];
}

const JAGRADADI_BY_DIGNITY: Record<Dignity, JagradadiAvastha> = {
  exalted: 'jagrat',
  moolatrikona: 'jagrat',
  own: 'jagrat',
  friend: 'swapna',
  neutral: 'swapna',
  enemy: 'sushupti',
  debilitated: 'sushupti',
};

const DEEPTADI_BY_DIGNITY: Partial<Record<Dignity, DeeptadiAvastha>> = {
  exalted: 'deepta',
  moolatrikona: 'deepta',
  own: 'swastha',
  debilitated: 'khala',
};

const DEEPTADI_BY_RELATION: Record<CompoundRelation, DeeptadiAvastha> = {
  greatFriend: 'pramudita',
  friend: 'shanta',
  neutral: 'dina',
  enemy: 'dukhita',
  greatEnemy: 'khala',
};

function getBaladiAvastha({ longitude, signIndex }: PlanetPosition): BaladiAvastha {
  const stepIndex = Math.floor((longitude % 30) / 6);
  return getItem(BALADI_STATES, isOddSign(signIndex) ? stepIndex : 4 - stepIndex);
}

function getDeeptadiAvastha(
  { body, signIndex, dignity }: PlanetPosition,
  planets: readonly PlanetPosition[],
): DeeptadiAvastha | null {
  const avastha = dignity && DEEPTADI_BY_DIGNITY[dignity];
  if (avastha) return avastha;
  if (isNode(body)) return null;
  const signLord = getPlanet(planets, getSignLord(signIndex));
  return DEEPTADI_BY_RELATION[getCompoundRelation({ body, signIndex }, signLord)];
}

/** `planets` is the whole chart's list, which `planet` belongs to. */
export function computeAvasthas(
  planet: PlanetPosition,
  planets: readonly PlanetPosition[],
): Avasthas {
  const isWithMalefic = planets.some(
    ({ body, signIndex }) =>
      body !== planet.body && signIndex === planet.signIndex && !isBenefic(body, planets),
  );
  const flags: Avasthas['flags'] = [];
  if (isWithMalefic) flags.push('vikala');
  if (planet.isCombust) flags.push('kopa');
  return {
    baladi: getBaladiAvastha(planet),
    jagradadi: planet.dignity && JAGRADADI_BY_DIGNITY[planet.dignity],
    deeptadi: getDeeptadiAvastha(planet, planets),
    flags,
  };
}
