import { getItem } from '../collections';
import { getWeekdayIndex } from '../geo/civil-date';
import { isNode, PLANETS, type ClassicalPlanet } from '../jyotish/zodiac';

/** From Sunday to Saturday. */
export const WEEKDAY_LORDS = PLANETS.filter((planet): planet is ClassicalPlanet => !isNode(planet));

export function getWeekdayLord(date: string): ClassicalPlanet {
  return getItem(WEEKDAY_LORDS, getWeekdayIndex(date));
}
