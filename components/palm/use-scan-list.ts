import type { ScanFilter } from '@/lib/api/scan-query-keys';
import { useScanPages } from '@/lib/api/scans';
import { useVisibleCount } from '@/lib/hooks/use-visible-count';

/** Shows `stepSize` more scans at a time, and fetches the next page when the loaded ones run out. */
export function useScanList(filter: ScanFilter, stepSize: number) {
  const pages = useScanPages(filter);
  const { visibleCount, showMore } = useVisibleCount(stepSize);
  const loadedCount = pages.data?.length ?? 0;

  return {
    pages,
    scans: pages.data?.slice(0, visibleCount),
    hasMore: loadedCount > visibleCount || pages.hasNextPage,
    showMore() {
      if (pages.hasNextPage && loadedCount < visibleCount + stepSize) void pages.fetchNextPage();
      showMore();
    },
  };
}
