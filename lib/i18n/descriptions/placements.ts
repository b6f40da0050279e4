import type { PlanetPosition } from '@/lib/jyotish/chart-types';
import type { House, Planet } from '@/lib/jyotish/zodiac';
import type { Formatter } from '../formatter';

export function formatPlanets({ t, formatList }: Formatter, planets: readonly Planet[]): string {
  return formatList(planets.map((planet) => t(`zodiac.bodies.${planet}`)));
}

function formatPlanetsInHouse(
  formatter: Formatter,
  planets: readonly Planet[],
  house: House,
): string {
  return formatter.t('kundliSections.shared.planetInHouse', {
    planet: formatPlanets(formatter, planets),
    house: formatter.formatHouse(house),
  });
}

/** Names the planets of each house together; without a birth time, those of each sign. */
export function formatPlacements(
  formatter: Formatter,
  positions: readonly PlanetPosition[],
): string {
  const groups = positions.map(({ signIndex, house }) => {
    const planets = positions
      .filter((other) => other.signIndex === signIndex)
      .map(({ body }) => body);
    if (house) return formatPlanetsInHouse(formatter, planets, house);
    return formatter.t('kundliSections.shared.planetInSign', {
      planet: formatPlanets(formatter, planets),
      sign: formatter.formatSign(signIndex),
    });
  });
  return [...new Set(groups)].join(', ');
}

/** Joins the distinct values with "or". */
export function formatAlternatives({ t }: Formatter, values: readonly string[]): string {
  return [...new Set(values)].reduce((first, second) =>
    t('kundliSections.shared.alternatives', { first, second }),
  );
}
