import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { navigateBack, StackHeader } from '@/components/navigation/Headers';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Caption } from '@/components/ui/Text';
import { useDeleteScan, useKeptPhotoSource, type FinishedScan } from '@/lib/api/scans';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useFreshPalmPhoto } from '@/lib/stores/palm-photos';
import { ScanLoader } from '../ScanLoader';
import { useScanLabels } from '../use-scan-labels';
import { HandShapeSection, MountsSection } from './HandFeatures';
import { LineCard, LineTabs } from './LineCard';
import { PalmPicture } from './PalmPicture';

/** The photo that was just taken, which then lives only as long as the screen, or the kept one. */
function useScanPhoto({ id, photoKept }: FinishedScan) {
  const [freshPhoto] = useState(useFreshPalmPhoto.getState().photo);
  useEffect(() => useFreshPalmPhoto.setState({ photo: null }), []);
  const keptPhotoSource = useKeptPhotoSource(id);

  if (freshPhoto?.scanId === id) return { uri: freshPhoto.uri };
  return photoKept ? keptPhotoSource : null;
}

function DeleteScanButton({ scanId }: { scanId: string }) {
  const { t } = useI18n();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteScan = useDeleteScan();
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('palm.result.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('palm.result.delete')}
          message={t('palm.result.deleteMessage')}
          confirmLabel={t('common.delete')}
          isBusy={deleteScan.isPending}
          error={deleteScan.error}
          onConfirm={() => deleteScan.mutate(scanId, { onSuccess: navigateBack })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function ScanResult({ scan, initialLine }: { scan: FinishedScan; initialLine?: string }) {
  const { t, language } = useI18n();
  const { ownerLabel, dateLabel } = useScanLabels(scan);
  const photo = useScanPhoto(scan);
  const { analysis, reading } = scan.result;
  const [chosenType, setChosenType] = useState(initialLine);
  const line =
    analysis.lines.find(({ type }) => type === chosenType) ??
    analysis.lines.find(({ found }) => found);
  const photoLabel = t(scan.photoKept ? 'palm.result.photoKept' : 'palm.result.photoDeleted');

  return (
    <Screen
      header={
        <StackHeader
          title={ownerLabel}
          subtitle={`${dateLabel} · ${photoLabel}`}
          actions={<DeleteScanButton scanId={scan.id} />}
        />
      }
      footer={
        <Button
          icon="git-compare-outline"
          label={t('palm.result.compare')}
          onPress={() => router.navigate(`/palm/${scan.id}/hand-and-stars`)}
        />
      }
    >
      {line && (
        <>
          <PalmPicture analysis={analysis} photo={photo} selectedType={line.type} />
          <LineTabs lines={analysis.lines} selectedType={line.type} onSelect={setChosenType} />
          <LineCard line={line} readings={reading.lines} />
        </>
      )}
      <HandShapeSection shape={analysis.handShape} text={reading.handShape[language]} />
      <MountsSection mounts={reading.mounts} />
      <Caption>{t('common.disclaimer')}</Caption>
    </Screen>
  );
}

export function ResultScreen({ scanId, initialLine }: { scanId: string; initialLine?: string }) {
  const { t } = useI18n();
  return (
    <ScanLoader scanId={scanId} title={t('palm.result.title')}>
      {(scan) => <ScanResult scan={scan} initialLine={initialLine} />}
    </ScanLoader>
  );
}
