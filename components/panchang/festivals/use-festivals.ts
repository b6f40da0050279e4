import { useMemo } from 'react';
import {
  listFestivalsInRange,
  omitDuplicateObservances,
  type Festival,
} from '@/lib/panchang/festivals';
import { useHomeCity } from '@/lib/stores/home-city';
import { useMonthSystem } from '@/lib/stores/month-system';

/** Returns the home city's festivals and vrats from `startDate` through `endDate`. */
export function useFestivals(startDate: string, endDate: string): Festival[] {
  const city = useHomeCity();
  const monthSystem = useMonthSystem();
  return useMemo(
    () =>
      omitDuplicateObservances(listFestivalsInRange({ ...city, startDate, endDate, monthSystem })),
    [city, startDate, endDate, monthSystem],
  );
}
