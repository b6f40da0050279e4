import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { StackHeader } from '@/components/navigation/Headers';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, ErrorState, Skeleton } from '@/components/ui/States';
import { Caption } from '@/components/ui/Text';
import {
  useDeleteScanPhoto,
  useKeptPhotoSource,
  useScans,
  type ScanSummary,
} from '@/lib/api/scans';
import { useVisibleCount } from '@/lib/hooks/use-visible-count';
import { useI18n } from '@/lib/i18n/use-i18n';
import { usePendingPhotoDeletes } from '@/lib/stores/palm-photos';
import { useScanLabels } from './use-scan-labels';

function KeptPhotoRow({ scan, onDelete }: { scan: ScanSummary; onDelete: () => void }) {
  const { t } = useI18n();
  const { ownerLabel, dateLabel } = useScanLabels(scan);
  const source = useKeptPhotoSource(scan.id);
  const isPending = usePendingPhotoDeletes(({ scanIds }) => scanIds.includes(scan.id));
  return (
    <ListRow
      leading={
        <View className="h-20 w-16 items-center justify-center overflow-hidden rounded-xl bg-muted">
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
  const { data: scans, error, isFetching, refetch } = useScans();
  const deletePhoto = useDeleteScanPhoto();
  const { visibleCount, showMore } = useVisibleCount(10);
  const [confirmingScanId, setConfirmingScanId] = useState<string | null>(null);

  function closeSheet() {
    setConfirmingScanId(null);
    deletePhoto.reset();
  }

  if (!scans) {
    if (error && !isFetching) return <ErrorState error={error} onRetry={() => void refetch()} />;
    return <Skeleton heights={[100, 100]} />;
  }
  const keptScans = scans.filter(({ photoKept }) => photoKept);
  if (keptScans.length === 0) {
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
      <ListCard>
        {keptScans.slice(0, visibleCount).map((scan) => (
          <KeptPhotoRow key={scan.id} scan={scan} onDelete={() => setConfirmingScanId(scan.id)} />
        ))}
        {keptScans.length > visibleCount && (
          <Button variant="plain" label={t('common.showMore')} onPress={showMore} />
        )}
      </ListCard>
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
