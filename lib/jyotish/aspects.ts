import { getHouse, type House, type Planet } from './zodiac';

/** The houses that each planet aspects, counted from its own. The nodes cast no aspect. */
const ASPECT_DISTANCES: Record<Planet, readonly House[]> = {
  sun: [7],
  moon: [7],
  mars: [4, 7, 8],
  mercury: [7],
  jupiter: [5, 7, 9],
  venus: [7],
  saturn: [3, 7, 10],
  rahu: [],
  ketu: [],
};

export function aspectsSign(
  planet: { body: Planet; signIndex: number },
  signIndex: number,
): boolean {
  return ASPECT_DISTANCES[planet.body].includes(getHouse(signIndex, planet.signIndex));
}

/** Returns the houses that `planet` aspects from `house`, nearest first. */
export function listAspectedHouses(planet: Planet, house: House): House[] {
  return ASPECT_DISTANCES[planet].map((distance) => getHouse(house + distance - 2, 0));
}
