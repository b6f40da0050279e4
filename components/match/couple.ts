import { router } from 'expo-router';
import type { Person } from '@/lib/api/people';
import { computeBirthChart } from '@/lib/jyotish/birth-chart';
import type { BirthChart } from '@/lib/jyotish/chart-types';
import { mapCouple, type Couple } from '@/lib/jyotish/match/moon-profile';
import { getFirstName, toBirthDetails } from '@/lib/people/person';

/** Returns null unless `ids` name two different members of `adults`. */
export function findCouple(
  adults: readonly Person[],
  ids: Couple<string | undefined>,
): Couple<Person> | null {
  const { bride, groom } = mapCouple(ids, (id) => adults.find((person) => person.id === id));
  return bride && groom && bride !== groom ? { bride, groom } : null;
}

/** Returns first names, or full names when the first names are the same. */
export function getCoupleNames(couple: Couple<Person>): Couple<string> {
  const firstNames = mapCouple(couple, getFirstName);
  return firstNames.bride === firstNames.groom ? mapCouple(couple, ({ name }) => name) : firstNames;
}

export function computeCoupleCharts(couple: Couple<Person>): Couple<BirthChart> {
  return mapCouple(couple, (person) => computeBirthChart(toBirthDetails(person)));
}

export function openMatchResult(couple: Couple<Person>) {
  router.navigate({ pathname: '/match/result', params: mapCouple(couple, ({ id }) => id) });
}
