import { useMemo } from 'react';
import type { Person } from '@/lib/api/people';
import { computeBirthChart } from '@/lib/jyotish/birth-chart';
import type { BirthChart } from '@/lib/jyotish/chart-types';
import { toBirthDetails } from '@/lib/people/person';

export function useBirthChart(person: Person): BirthChart {
  return useMemo(() => computeBirthChart(toBirthDetails(person)), [person]);
}
