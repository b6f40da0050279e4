import { aspectsSign } from '../aspects';
import type { BirthChart, Gender, PlanetPosition } from '../chart-types';
import { isDignified } from '../dignity';
import { getHouseLord } from '../house-facts';
import { isBenefic } from '../planet-nature';
import {
  getHouse,
  getPlanet,
  getSignLord,
  isNode,
  KENDRA_HOUSES,
  TRIKONA_HOUSES,
  type House,
  type Planet,
} from '../zodiac';

/** The planets that together form a yoga once. */
export type Combination = PlanetPosition[];

interface SignHolder {
  signIndex: number;
}

export function createYogaContext(chart: BirthChart, gender: Gender) {
  return {
    chart,
    gender,
    /** The seven planets, without the nodes. */
    planets: chart.planets.filter(({ body }) => !isNode(body)),
    benefics: chart.planets.filter(({ body }) => isBenefic(body, chart.planets)),
    malefics: chart.planets.filter(({ body }) => !isBenefic(body, chart.planets)),
    sun: getPlanet(chart.planets, 'sun'),
    moon: getPlanet(chart.planets, 'moon'),
    jupiter: getPlanet(chart.planets, 'jupiter'),
    getPosition: (planet: Planet) => getPlanet(chart.planets, planet),
  };
}

export type YogaContext = ReturnType<typeof createYogaContext>;

export function addAscendant(context: YogaContext, ascendant: SignHolder) {
  return {
    ...context,
    ascendant,
    getLord: (house: House) => context.getPosition(getHouseLord(house, ascendant.signIndex)),
  };
}

export type AscendantContext = ReturnType<typeof addAscendant>;

/** A rule returns every combination that forms its yoga, and none when the yoga is absent. */
export type YogaRule<Context> = (context: Context) => Combination[];

export function combineIf(isFormed: boolean, planets: Combination): Combination[] {
  return isFormed ? [planets] : [];
}

export function isInHouses(
  planet: SignHolder,
  houses: readonly House[],
  reference: SignHolder,
): boolean {
  return houses.includes(getHouse(planet.signIndex, reference.signIndex));
}

export function filterByHouses(
  planets: PlanetPosition[],
  houses: readonly House[],
  reference: SignHolder,
): PlanetPosition[] {
  return planets.filter((planet) => isInHouses(planet, houses, reference));
}

export function listNaturalBenefics({ getPosition }: YogaContext): PlanetPosition[] {
  return [getPosition('mercury'), getPosition('jupiter'), getPosition('venus')];
}

export function isStrong(planet: PlanetPosition, ascendant: SignHolder): boolean {
  const isWellPlaced = isInHouses(planet, [...KENDRA_HOUSES, ...TRIKONA_HOUSES], ascendant);
  return (
    isDignified(planet) || (isWellPlaced && planet.dignity !== 'debilitated' && !planet.isCombust)
  );
}

export function exchangeSigns(first: PlanetPosition, second: PlanetPosition): boolean {
  return (
    getSignLord(first.signIndex) === second.body && getSignLord(second.signIndex) === first.body
  );
}

/** Two planets are linked in one sign, in mutual aspect, or in each other's signs. */
export function areLinked(first: PlanetPosition, second: PlanetPosition): boolean {
  return (
    first.signIndex === second.signIndex ||
    (aspectsSign(first, second.signIndex) && aspectsSign(second, first.signIndex)) ||
    exchangeSigns(first, second)
  );
}

/** Returns each unordered pair of different planets once, if `isPair` holds in either order. */
export function findPairs(
  planets: PlanetPosition[],
  isPair: (first: PlanetPosition, second: PlanetPosition) => boolean,
): Combination[] {
  return planets.flatMap((first, index) =>
    planets
      .slice(index + 1)
      .flatMap((second) =>
        combineIf(isPair(first, second) || isPair(second, first), [first, second]),
      ),
  );
}
