import { getHouse, type House, type Planet } from './zodiac';

/** `obstructed`: the house is favourable, but another planet occupies its vedha house. */
export type GocharEffect = 'favourable' | 'obstructed' | 'unfavourable';

export interface Gochar {
  planet: Planet;
  signIndex: number;
  houseFromMoon: House;
  effect: GocharEffect;
  obstructingPlanets: Planet[];
}

/** Maps each favourable house from the natal Moon to its vedha house; the nodes have none. */
const VEDHA_HOUSES: Record<Planet, Partial<Record<House, House | null>>> = {
  sun: { 3: 9, 6: 12, 10: 4, 11: 5 },
  moon: { 1: 5, 3: 9, 6: 12, 7: 2, 10: 4, 11: 8 },
  mars: { 3: 12, 6: 9, 11: 5 },
  mercury: { 2: 5, 4: 3, 6: 9, 8: 1, 10: 8, 11: 12 },
  jupiter: { 2: 12, 5: 4, 7: 3, 9: 10, 11: 8 },
  venus: { 1: 8, 2: 7, 3: 1, 4: 10, 5: 9, 8: 5, 9: 11, 11: 6, 12: 3 },
  saturn: { 3: 12, 6: 9, 11: 5 },
  rahu: { 3: null, 6: null, 11: null },
  ketu: { 3: null, 6: null, 11: null },
};

/** These pairs do not obstruct each other. */
const EXEMPT_PLANETS: Partial<Record<Planet, Planet>> = {
  sun: 'saturn',
  saturn: 'sun',
  moon: 'mercury',
  mercury: 'moon',
};

export function isFavourableTransit(planet: Planet, houseFromMoon: House): boolean {
  return houseFromMoon in VEDHA_HOUSES[planet];
}

/** Judges each transiting planet from the natal Moon's sign, in the order of `positions`. */
export function computeGochar(
  positions: readonly { body: Planet; signIndex: number }[],
  moonSignIndex: number,
): Gochar[] {
  return positions.map(({ body: planet, signIndex }) => {
    const houseFromMoon = getHouse(signIndex, moonSignIndex);
    const vedhaHouse = VEDHA_HOUSES[planet][houseFromMoon];
    const obstructingPlanets = positions
      .filter((other) => getHouse(other.signIndex, moonSignIndex) === vedhaHouse)
      .map(({ body }) => body)
      .filter((body) => body !== EXEMPT_PLANETS[planet]);
    const favourableEffect = obstructingPlanets.length > 0 ? 'obstructed' : 'favourable';
    const effect = isFavourableTransit(planet, houseFromMoon) ? favourableEffect : 'unfavourable';
    return { planet, signIndex, houseFromMoon, effect, obstructingPlanets };
  });
}
