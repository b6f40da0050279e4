import { usePeople } from '@/lib/api/people';
import type { Scan } from '@/lib/api/scans';
import { useNow } from '@/lib/hooks/use-now';
import { describePalmOwner, describeScanDate } from '@/lib/i18n/descriptions/palm';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useHomeCity } from '@/lib/stores/home-city';

/** Whose palm a scan shows, and when it was taken in the user's city. */
export function useScanLabels(scan: Pick<Scan, 'personId' | 'hand' | 'createdAt'>) {
  const formatter = useI18n();
  const person = usePeople().data?.find(({ id }) => id === scan.personId);
  const now = useNow();
  const { tzName } = useHomeCity();
  return {
    ownerLabel: describePalmOwner(formatter, scan.hand, person),
    dateLabel: describeScanDate(formatter, scan, { now, tzName }),
  };
}
