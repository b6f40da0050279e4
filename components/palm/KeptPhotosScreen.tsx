import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { StackHeader } from '@/components/navigation/Headers';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, ErrorState, Skeleton } from '@/components/ui/States';
import { Caption } from '@/components/ui/Text';
import { KEPT_PHOTOS_FILTER } from '@/lib/api/scan-query-keys';
import { useDeleteScanPhoto, useKeptPhotoSource, type ScanSummary } from '@/lib/api/scans';
import { useIsTextCramped } from '@/lib/hooks/use-scaled-width';
import { useI18n } from '@/lib/i18n/use-i18n';
import { usePendingPhotoDeletes } from '@/lib/stores/palm-photos';
import { mergeClasses } from '@/lib/theme/class-names';
import { ScanListCard } from './ScanListCard';
import { useScanLabels } from './use-scan-labels';
import { useScanList } from './use-scan-list';

function KeptPhotoRow({ scan, onDelete }: { scan: ScanSummary; onDelete: () => void }) {
  const { t } = useI18n();
  const { ownerLabel, dateLabel } = useScanLabels(scan);
  const source = useKeptPhotoSource(scan.id);
  const isCramped = useIsTextCramped();
  const isPending = usePendingPhotoDeletes(({ scanIds }) => scanIds.includes(scan.id));
  return (
    <ListRow
      leading={
        <View
          className={mergeClasses(
            'items-center justify-center overflow-hidden rounded-xl bg-muted',
            isCramped ? 'h-12 w-9' : 'h-20 w-16',
          )}
        >
          <Icon name="image-outline" color="mutedForeground" />
          <Image
            source={source}
            accessibilityLabel={ownerLabel}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        </View>
      }
      title={ownerLabel}
      subtitle={isPending ? t('palm.keptPhotos.deletePending') : dateLabel}
      trailing={
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('palm.keptPhotos.delete', { scan: `${ownerLabel}, ${dateLabel}` })}
          onPress={onDelete}
        />
      }
    />
  );
}

function KeptPhotoList() {
  const { t } = useI18n();
  const list = useScanList(KEPT_PHOTOS_FILTER, 10);
  const { scans, pages, hasMore } = list;
  const { error, isFetching, refetch } = pages;
  const deletePhoto = useDeleteScanPhoto();
  const [confirmingScanId, setConfirmingScanId] = useState<string | null>(null);

  function closeSheet() {
    setConfirmingScanId(null);
    deletePhoto.reset();
  }

  if (!scans) {
    if (error && !isFetching) return <ErrorState error={error} onRetry={() => void refetch()} />;
    return <Skeleton heights={[100, 100]} />;
  }
  if (scans.length === 0 && !hasMore) {
    return (
      <EmptyState
        icon="images-outline"
        title={t('palm.keptPhotos.empty.title')}
        message={t('palm.keptPhotos.empty.message')}
        action={{ label: t('palm.result.backToPalm'), onPress: () => router.dismissTo('/palm') }}
      />
    );
  }
  return (
    <>
      <ScanListCard list={list}>
        {scans.map((scan) => (
          <KeptPhotoRow key={scan.id} scan={scan} onDelete={() => setConfirmingScanId(scan.id)} />
        ))}
      </ScanListCard>
      <Caption>{t('palm.keptPhotos.note')}</Caption>
      {confirmingScanId !== null && (
        <ConfirmSheet
          title={t('palm.keptPhotos.deleteTitle')}
          message={t('palm.keptPhotos.deleteMessage')}
          confirmLabel={t('common.delete')}
          cancelLabel={deletePhoto.isError ? t('common.close') : undefined}
          isBusy={deletePhoto.isPending}
          error={deletePhoto.error}
          onConfirm={() => deletePhoto.mutate(confirmingScanId, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function KeptPhotosScreen() {
  const { t } = useI18n();
  return (
    <Screen header={<StackHeader title={t('palm.keptPhotos.title')} />}>
      <KeptPhotoList />
    </Screen>
  );
}
