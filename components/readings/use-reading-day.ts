import { toLocalDateTime } from '@/lib/geo/time-zone';
import { useNow } from '@/lib/hooks/use-now';
import type { SnapshotDay } from '@/lib/jyotish/snapshot-periods';
import { useHomeCity } from '@/lib/stores/home-city';

/** Today in the user's city. */
export function useReadingDay(): SnapshotDay {
  const { tzName } = useHomeCity();
  return { date: toLocalDateTime(useNow(), tzName).date, tzName };
}
