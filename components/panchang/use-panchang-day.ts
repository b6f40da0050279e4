import { useMemo } from 'react';
import { computePanchangDay, type PanchangDay } from '@/lib/panchang/day';
import { useHomeCity } from '@/lib/stores/home-city';

export function usePanchangDay(date: string): PanchangDay {
  const city = useHomeCity();
  return useMemo(() => computePanchangDay({ ...city, date }), [city, date]);
}
