import { router } from 'expo-router';
import { Banner } from '@/components/ui/Banner';
import { ErrorBanner } from '@/components/ui/States';
import type { Person } from '@/lib/api/people';
import { useCurrentReadings, useSaveReading, type Reading } from '@/lib/api/readings';
import { useScanPages } from '@/lib/api/scans';
import { useI18n } from '@/lib/i18n/use-i18n';
import { buildReadingInput } from '@/lib/readings/reading-input';
import { findCurrentReading } from '@/lib/readings/reading-status';
import { useReadingDay } from './use-reading-day';

/** Offers the free rewrite of a current natal reading that predates the person's latest scan. */
export function PalmUpdateBanner({ reading, person }: { reading: Reading; person: Person }) {
  const { t } = useI18n();
  const day = useReadingDay();
  const request = { kind: 'natal', person } as const;
  const { data: readings = [] } = useCurrentReadings(person.id, day.date);
  const latestScan = useScanPages({ personId: person.id }).data?.[0];
  const save = useSaveReading(() => buildReadingInput(request, day));

  const isCurrent = findCurrentReading(readings, request, day.date)?.id === reading.id;
  if (!isCurrent || !latestScan || latestScan.createdAt <= reading.createdAt) return null;
  if (save.isPending) {
    return <Banner icon="hand-left-outline" message={t('readings.palmUpdate.writing')} />;
  }

  function rewriteReading() {
    save.mutate(undefined, { onSuccess: ({ id }) => router.replace(`/readings/${id}`) });
  }

  if (save.error) return <ErrorBanner error={save.error} onRetry={rewriteReading} />;
  return (
    <Banner
      icon="hand-left-outline"
      message={t('readings.palmUpdate.message')}
      action={{ label: t('readings.palmUpdate.action'), onPress: rewriteReading }}
    />
  );
}
