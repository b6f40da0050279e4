import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StackHeader } from '@/components/navigation/Headers';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, ErrorState, Skeleton } from '@/components/ui/States';
import { hasErrorCode } from '@/lib/api/errors';
import { useScan, type FinishedScan } from '@/lib/api/scans';
import { useI18n } from '@/lib/i18n/use-i18n';

interface ScanLoaderProps {
  scanId: string;
  /** The header's title until the scan has loaded. */
  title: string;
  children: (scan: FinishedScan) => ReactNode;
}

/** Renders the loading, error and missing states of a screen about one finished scan. */
export function ScanLoader({ scanId, title, children }: ScanLoaderProps) {
  const { t } = useI18n();
  const { data: scan, error, isFetching, refetch } = useScan(scanId);
  const isDeleted = hasErrorCode(error, 'notFound', 'invalidRequest');
  if (scan?.result && !isDeleted) return children({ ...scan, result: scan.result });

  function renderState() {
    if (scan || isDeleted) {
      return (
        <EmptyState
          icon="hand-left-outline"
          title={t('palm.result.missing.title')}
          message={t('palm.result.missing.message')}
          action={{ label: t('palm.result.backToPalm'), onPress: () => router.dismissTo('/palm') }}
        />
      );
    }
    if (error && !isFetching) return <ErrorState error={error} onRetry={() => void refetch()} />;
    return <Skeleton heights={[320, 44, 200]} />;
  }
  return <Screen header={<StackHeader title={title} />}>{renderState()}</Screen>;
}
