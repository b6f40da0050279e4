import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/List';
import { ErrorBanner } from '@/components/ui/States';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { useScanList } from './use-scan-list';

interface ScanListCardProps {
  list: ReturnType<typeof useScanList>;
  children: ReactNode;
}

/** The rows of `list`, the button that shows more of them, and the error of a failed page. */
export function ScanListCard({ list: { pages, hasMore, showMore }, children }: ScanListCardProps) {
  const { t } = useI18n();
  return (
    <>
      <ListCard>
        {children}
        {hasMore && (
          <Button
            variant="plain"
            label={t('common.showMore')}
            isBusy={pages.isFetchingNextPage}
            onPress={showMore}
          />
        )}
      </ListCard>
      {pages.isFetchNextPageError && <ErrorBanner error={pages.error} />}
    </>
  );
}
