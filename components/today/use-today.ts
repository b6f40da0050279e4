import { toLocalDateTime } from '@/lib/geo/time-zone';
import { useNow } from '@/lib/hooks/use-now';
import { useHomeCity } from '@/lib/stores/home-city';

/** Returns the current instant and the home city's date, which follows the city's midnight. */
export function useToday() {
  const now = useNow();
  return { now, today: toLocalDateTime(now, useHomeCity().tzName).date };
}
