import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, IconTile, type IconName } from '@/components/ui/Icon';
import { ErrorBanner } from '@/components/ui/States';
import { Caption, Heading, Text } from '@/components/ui/Text';
import type { SubmissionStep } from '@/lib/api/scan-submission';
import type { ScanFailureCause } from '@/lib/api/scans';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useTheme } from '@/lib/theme/theme';
import { CaptureFrame } from './CaptureFrame';

const FAILURE_ICONS: Record<ScanFailureCause, IconName> = {
  noHand: 'scan-outline',
  backOfHand: 'sync-outline',
  closedHand: 'hand-left-outline',
  tooFewLines: 'sunny-outline',
  photoInvalid: 'image-outline',
  interrupted: 'pause-outline',
};

function StepRow({ label, status }: { label: string; status: 'waiting' | 'running' | 'done' }) {
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-6 w-6 items-center justify-center">
        {status === 'running' && <ActivityIndicator aria-hidden color={colors.primary} />}
        {status === 'done' && <Icon name="checkmark-circle" size={24} color="success" />}
        {status === 'waiting' && <Icon name="ellipse-outline" size={24} color="mutedForeground" />}
      </View>
      <Text color={status === 'waiting' ? 'mutedForeground' : 'foreground'} className="flex-1">
        {label}
      </Text>
    </View>
  );
}

function ProgressCard({ step }: { step: SubmissionStep }) {
  const { t } = useI18n();
  const isUploading = step === 'uploading';
  return (
    <Card aria-live="polite" className="gap-3">
      <Heading>{t('palm.progress.title')}</Heading>
      <StepRow label={t('palm.progress.uploading')} status={isUploading ? 'running' : 'done'} />
      <StepRow
        label={t(step === 'queued' ? 'palm.progress.queued' : 'palm.progress.analyzing')}
        status={isUploading ? 'waiting' : 'running'}
      />
    </Card>
  );
}

function FailureCard({ cause }: { cause: ScanFailureCause }) {
  const { t } = useI18n();
  return (
    <Card role="alert">
      <View className="flex-row items-center gap-3">
        <IconTile name={FAILURE_ICONS[cause]} color="accent" />
        <Heading className="flex-1">{t(`palm.failure.${cause}.title`)}</Heading>
      </View>
      <Text>{t(`palm.failure.${cause}.message`)}</Text>
      <Caption>{t('palm.failure.notCounted')}</Caption>
    </Card>
  );
}

interface SubmissionStatusProps {
  photoUri: string;
  step: SubmissionStep;
  /** Set when the photo cannot be read; only another photo helps. */
  failureCause?: ScanFailureCause | null;
  /** Set when the request failed; the same photo can be sent again. */
  error: unknown;
  onRetry: () => void;
  onRetake: () => void;
}

/** The photo as it was taken, with the progress of its scan or the reason that it stopped. */
export function SubmissionStatus({
  photoUri,
  step,
  failureCause,
  error,
  onRetry,
  onRetake,
}: SubmissionStatusProps) {
  const { t } = useI18n();
  const hasStopped = Boolean(failureCause ?? error);
  const footer = hasStopped && (
    <>
      {!failureCause && <Button label={t('common.retry')} onPress={onRetry} />}
      <Button
        variant={failureCause ? 'primary' : 'secondary'}
        icon="camera-outline"
        label={t('palm.failure.retake')}
        onPress={onRetake}
      />
    </>
  );
  return (
    <CaptureFrame footer={footer}>
      <View aria-hidden className="min-h-44 flex-1 overflow-hidden rounded-card bg-muted">
        <Image source={{ uri: photoUri }} cachePolicy="none" style={StyleSheet.absoluteFill} />
      </View>
      {!hasStopped && <ProgressCard step={step} />}
      {failureCause ? <FailureCard cause={failureCause} /> : <ErrorBanner error={error} />}
    </CaptureFrame>
  );
}
