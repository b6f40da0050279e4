import { getSeparation } from '../astronomy/angles';
import { getItem } from '../collections';
import type { Dignity, PlanetPosition } from './chart-types';
import {
  getHouse,
  getSign,
  getSignIndex,
  getSignLord,
  isNode,
  SIGNS,
  type ClassicalPlanet,
  type House,
  type Planet,
  type Sign,
} from './zodiac';

export type NaturalRelation = 'friend' | 'neutral' | 'enemy';

const COMPOUND_RELATIONS = ['greatEnemy', 'enemy', 'neutral', 'friend', 'greatFriend'] as const;
export type CompoundRelation = (typeof COMPOUND_RELATIONS)[number];

const EXALTATION_SIGNS: Record<Planet, Sign> = {
  sun: 'aries',
  moon: 'taurus',
  mars: 'capricorn',
  mercury: 'virgo',
  jupiter: 'cancer',
  venus: 'pisces',
  saturn: 'libra',
  rahu: 'taurus',
  ketu: 'scorpio',
};

/** The Moon and Mercury have their moolatrikona in the sign of their exaltation, after it. */
const EXALTATION_END_DEGREES: Partial<Record<Planet, number>> = { moon: 3, mercury: 15 };

const MOOLATRIKONAS: Record<ClassicalPlanet, { sign: Sign; endDegree: number }> = {
  sun: { sign: 'leo', endDegree: 20 },
  moon: { sign: 'taurus', endDegree: 30 },
  mars: { sign: 'aries', endDegree: 12 },
  mercury: { sign: 'virgo', endDegree: 20 },
  jupiter: { sign: 'sagittarius', endDegree: 10 },
  venus: { sign: 'libra', endDegree: 15 },
  saturn: { sign: 'aquarius', endDegree: 20 },
};

const RELATIONS: Record<ClassicalPlanet, { friends: Planet[]; enemies: Planet[] }> = {
  sun: { friends: ['moon', 'mars', 'jupiter'], enemies: ['venus', 'saturn'] },
  moon: { friends: ['sun', 'mercury'], enemies: [] },
  mars: { friends: ['sun', 'moon', 'jupiter'], enemies: ['mercury'] },
  mercury: { friends: ['sun', 'venus'], enemies: ['moon'] },
  jupiter: { friends: ['sun', 'moon', 'mars'], enemies: ['mercury', 'venus'] },
  venus: { friends: ['mercury', 'saturn'], enemies: ['sun', 'moon'] },
  saturn: { friends: ['mercury', 'venus'], enemies: ['sun', 'moon', 'mars'] },
};

const RELATION_SCORES: Record<NaturalRelation, number> = { friend: 1, neutral: 0, enemy: -1 };
const TEMPORARY_FRIEND_HOUSES: readonly House[] = [2, 3, 4, 10, 11, 12];

/** Degrees of longitude from the Sun. */
const COMBUSTION_ORBS: Partial<Record<Planet, { direct: number; retrograde: number }>> = {
  moon: { direct: 12, retrograde: 12 },
  mars: { direct: 17, retrograde: 17 },
  mercury: { direct: 14, retrograde: 12 },
  jupiter: { direct: 11, retrograde: 11 },
  venus: { direct: 10, retrograde: 8 },
  saturn: { direct: 15, retrograde: 15 },
};

export function getExaltationSignIndex(planet: Planet): number {
  return SIGNS.indexOf(EXALTATION_SIGNS[planet]);
}

export function getDebilitationSignIndex(planet: Planet): number {
  return (getExaltationSignIndex(planet) + 6) % 12;
}

/** Returns how `planet` regards `other`; the relation is not symmetric. */
export function getNaturalRelation(planet: ClassicalPlanet, other: Planet): NaturalRelation {
  const { friends, enemies } = RELATIONS[planet];
  if (friends.includes(other)) return 'friend';
  return enemies.includes(other) ? 'enemy' : 'neutral';
}

/** Adds the temporary relation, which follows from the two signs, to the natural one. */
export function getCompoundRelation(
  planet: { body: ClassicalPlanet; signIndex: number },
  other: { body: Planet; signIndex: number },
): CompoundRelation {
  const naturalScore = RELATION_SCORES[getNaturalRelation(planet.body, other.body)];
  const isTemporaryFriend = TEMPORARY_FRIEND_HOUSES.includes(
    getHouse(other.signIndex, planet.signIndex),
  );
  return getItem(COMPOUND_RELATIONS, naturalScore + (isTemporaryFriend ? 1 : -1) + 2);
}

export function getDignity(planet: Planet, longitude: number): Dignity | null {
  const signIndex = getSignIndex(longitude);
  const degreeInSign = longitude % 30;
  const signsFromExaltation = Math.abs(signIndex - getExaltationSignIndex(planet));
  if (signsFromExaltation === 0 && degreeInSign < (EXALTATION_END_DEGREES[planet] ?? 30))
    return 'exalted';
  if (signsFromExaltation === 6) return 'debilitated';
  if (isNode(planet)) return null;

  const { sign, endDegree } = MOOLATRIKONAS[planet];
  if (getSign(signIndex) === sign && degreeInSign < endDegree) return 'moolatrikona';
  const signLord = getSignLord(signIndex);
  return signLord === planet ? 'own' : getNaturalRelation(planet, signLord);
}

/** Tells whether the planet is in a sign that it rules or in which it is exalted. */
export function isDignified({ dignity }: Pick<PlanetPosition, 'dignity'>): boolean {
  return dignity === 'exalted' || dignity === 'moolatrikona' || dignity === 'own';
}

export function isCombust(
  planet: Planet,
  { longitude, dailySpeed }: { longitude: number; dailySpeed: number },
  sunLongitude: number,
): boolean {
  const orbs = COMBUSTION_ORBS[planet];
  if (!orbs) return false;
  return getSeparation(longitude, sunLongitude) < (dailySpeed < 0 ? orbs.retrograde : orbs.direct);
}
