import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { openPlansIfBlocked } from '@/components/billing/open-plans';
import { navigateBack } from '@/components/navigation/Headers';
import { MissingPersonState } from '@/components/people/MissingPersonState';
import { useSelectedPerson } from '@/components/people/use-selected-person';
import { EmptyState } from '@/components/ui/States';
import { hasErrorCode } from '@/lib/api/errors';
import { useScanSubmission, type ScanSubmission } from '@/lib/api/scan-submission';
import type { ScanInput } from '@/lib/api/scans';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import { useI18n } from '@/lib/i18n/use-i18n';
import { toJpegDataUri } from '@/lib/palm/base64';
import { useFreshPalmPhoto } from '@/lib/stores/palm-photos';
import { CameraAccess } from './CameraAccess';
import { CaptureFrame } from './CaptureFrame';
import { SubmissionStatus } from './SubmissionStatus';
import { Viewfinder } from './Viewfinder';

function PersonCapture({ personId }: { personId: string }) {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const [input, setInput] = useState<ScanInput>({ personId, hand: 'left', photoKept: false });
  const [hasCameraError, setHasCameraError] = useState(false);
  const { mutation, step } = useScanSubmission();

  function submitScan(submission: ScanSubmission) {
    // These callbacks do not run once the user has left the screen.
    mutation.mutate(submission, {
      onSuccess: ({ id, status }) => {
        if (status !== 'done') return;
        const uri = toJpegDataUri(submission.photoBase64);
        useFreshPalmPhoto.setState({ photo: { scanId: id, uri } });
        router.replace(`/palm/${id}`);
      },
      onError: (error) => openPlansIfBlocked(error, [personId]),
    });
  }

  const submission = mutation.variables;
  if (submission) {
    const isPhotoInvalid = hasErrorCode(mutation.error, 'photoInvalid', 'payloadTooLarge');
    return (
      <SubmissionStatus
        photoUri={toJpegDataUri(submission.photoBase64)}
        step={step}
        failureCause={isPhotoInvalid ? 'photoInvalid' : mutation.data?.failureCause}
        error={mutation.error}
        onRetry={() => submitScan(submission)}
        onRetake={mutation.reset}
      />
    );
  }

  if (!isOnline) {
    return (
      <CaptureFrame>
        <EmptyState
          icon="cloud-offline-outline"
          title={t('errors.offlineTitle')}
          message={t('palm.capture.offline')}
          action={{ label: t('palm.result.backToPalm'), onPress: navigateBack }}
        />
      </CaptureFrame>
    );
  }

  if (hasCameraError) {
    return (
      <CaptureFrame>
        <EmptyState
          icon="camera-outline"
          title={t('palm.capture.unavailable.title')}
          message={t('palm.capture.unavailable.message')}
          action={{ label: t('common.retry'), onPress: () => setHasCameraError(false) }}
        />
      </CaptureFrame>
    );
  }

  return (
    <CameraAccess>
      <Viewfinder
        input={input}
        onInputChange={setInput}
        onPhoto={(photoBase64) => submitScan({ scanId: randomUUID(), input, photoBase64 })}
        onCameraError={() => setHasCameraError(true)}
      />
    </CameraAccess>
  );
}

/** Scans the palm of the selected person. */
export function CaptureScreen() {
  const person = useSelectedPerson();
  if (person) return <PersonCapture key={person.id} personId={person.id} />;
  return (
    <CaptureFrame>
      <MissingPersonState />
    </CaptureFrame>
  );
}
