import { normalizeDegrees } from '../astronomy/angles';
import type { PlanetPosition } from './chart-types';
import { getPlanet, type Planet } from './zodiac';

/** Jupiter, Venus, Mercury and the waxing Moon are benefic; the rest are malefic. */
export function isBenefic(planet: Planet, planets: readonly PlanetPosition[]): boolean {
  if (planet !== 'moon') return planet === 'jupiter' || planet === 'venus' || planet === 'mercury';
  return (
    normalizeDegrees(getPlanet(planets, 'moon').longitude - getPlanet(planets, 'sun').longitude) <
    180
  );
}
