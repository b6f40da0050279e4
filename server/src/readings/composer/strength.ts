import { findHighest } from '../chart-lookup.js';
import type { ChartFacts, Placement } from '../snapshot-schemas.js';
import { PLANETS, type Dignity, type House, type Planet, type Tone } from '../vocabulary.js';

const DIGNITY_POINTS: Record<Dignity, number> = {
  exalted: 2,
  moolatrikona: 1.5,
  own: 1.5,
  friend: 0.5,
  neutral: 0,
  enemy: -0.75,
  debilitated: -2,
};

/** Kendras and trikonas support a planet, and dusthanas weaken it. */
const HOUSE_POINTS: Record<House, number> = {
  1: 0.75,
  2: 0.25,
  3: 0,
  4: 0.5,
  5: 0.5,
  6: -0.75,
  7: 0.5,
  8: -1,
  9: 0.75,
  10: 0.75,
  11: 0.5,
  12: -1,
};

/** The upachayas, in which a malefic does well. */
const GROWTH_HOUSES: readonly House[] = [3, 6, 10, 11];
const MALEFIC_GROWTH_POINTS = 0.75;
/** The nodes rule no sign, so their strength does not compare with that of the others. */
const VISIBLE_PLANETS = PLANETS.filter((planet) => planet !== 'rahu' && planet !== 'ketu');
const COMBUST_POINTS = -0.75;
const VARGOTTAMA_POINTS = 0.5;

export const STRONG_POINTS = 1;
export const WEAK_POINTS = -1;

export function isMaleficInGrowthHouse({ isBenefic, house }: Placement): boolean {
  return !isBenefic && GROWTH_HOUSES.includes(house);
}

export function isDignified({ dignity }: Placement): boolean {
  return dignity === 'exalted' || dignity === 'moolatrikona' || dignity === 'own';
}

/** Returns the strength of `planet` by sign, house, combustion and Navamsa: about -3 to 3. */
export function weighPlanet(chart: ChartFacts, planet: Planet): number {
  const placement = chart.planets[planet];
  return (
    DIGNITY_POINTS[placement.dignity ?? 'neutral'] +
    (isMaleficInGrowthHouse(placement) ? MALEFIC_GROWTH_POINTS : HOUSE_POINTS[placement.house]) +
    (placement.isCombust ? COMBUST_POINTS : 0) +
    (placement.isVargottama ? VARGOTTAMA_POINTS : 0)
  );
}

export function findStrongestPlanet(chart: ChartFacts): Planet {
  return findHighest(VISIBLE_PLANETS, (planet) => weighPlanet(chart, planet));
}

export function findWeakestPlanet(chart: ChartFacts): Planet {
  return findHighest(VISIBLE_PLANETS, (planet) => -weighPlanet(chart, planet));
}

export function getTone(
  points: number,
  supportiveFrom = STRONG_POINTS,
  demandingFrom = WEAK_POINTS,
): Tone {
  if (points >= supportiveFrom) return 'supportive';
  return points <= demandingFrom ? 'demanding' : 'mixed';
}
