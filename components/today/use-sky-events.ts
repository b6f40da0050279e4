import { useMemo } from 'react';
import { listSkyEvents, type SkyEvent } from '@/lib/alerts/sky-events';
import { useHomeCity } from '@/lib/stores/home-city';

/** Spans a lunar month, so that the next full Moon is always included. */
const LOOKAHEAD_DAYS = 31;

export function useSkyEvents(today: string): SkyEvent[] {
  const { tzName } = useHomeCity();
  return useMemo(
    () => listSkyEvents({ startDate: today, dayCount: LOOKAHEAD_DAYS, tzName }),
    [today, tzName],
  );
}
