import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { decodeBase64 } from '@/lib/palm/base64';
import { setPhotoDeletePending } from '@/lib/stores/palm-photos';
import { readResponse, useApi, type ApiClient } from './client';
import { ApiError, hasErrorCode } from './errors';
import { getScanQueryKey } from './scan-query-keys';
import { deleteScanPhoto, toScanParams, type Scan, type ScanInput } from './scans';

const MAX_ANALYSIS_ATTEMPTS = 6;
const DEFAULT_RETRY_SECONDS = 2;

export type SubmissionStep = 'uploading' | 'queued' | 'analyzing';

export interface ScanSubmission {
  /** Stays the same on a retry, so that a scan is charged once. */
  scanId: string;
  input: ScanInput;
  photoBase64: string;
}

function waitSeconds(seconds = DEFAULT_RETRY_SECONDS): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, seconds * 1000));
}

/** Asks again while the server's queue is full, or while an earlier request is still running. */
async function requestAnalysis(
  api: ApiClient,
  scanId: string,
  onStep: (step: SubmissionStep) => void,
): Promise<Scan> {
  for (let attempt = 1; attempt <= MAX_ANALYSIS_ATTEMPTS; attempt++) {
    try {
      const scan = await readResponse(api.POST('/scans/{id}/analyze', toScanParams(scanId)));
      if (scan.status === 'done' || scan.status === 'failed') return scan;
      await waitSeconds();
    } catch (error) {
      if (!hasErrorCode(error, 'serviceUnavailable')) throw error;
      onStep('queued');
      await waitSeconds(error.details?.retryAfterSeconds);
    }
  }
  throw new ApiError('serviceUnavailable');
}

function uploadPhoto(api: ApiClient, { scanId, photoBase64 }: ScanSubmission) {
  return readResponse(
    api.PUT('/scans/{id}/photo', {
      ...toScanParams(scanId),
      headers: { 'Content-Type': 'image/jpeg' },
      body: photoBase64,
      bodySerializer: decodeBase64,
    }),
  );
}

/** Creates the scan, uploads its photo and resolves with the scan once it is done or failed. */
export function useScanSubmission() {
  const api = useApi();
  const queryClient = useQueryClient();
  const [step, setStep] = useState<SubmissionStep>('uploading');

  async function submitScan(submission: ScanSubmission): Promise<Scan> {
    const { scanId, input } = submission;
    setStep('uploading');
    const { status } = await readResponse(
      api.PUT('/scans/{id}', { ...toScanParams(scanId), body: input }),
    );
    // Recorded before the upload, so that it survives the app being killed.
    setPhotoDeletePending(scanId, !input.photoKept);
    if (status === 'capturing') await uploadPhoto(api, submission);

    setStep('analyzing');
    const scan = await requestAnalysis(api, scanId, setStep);
    setPhotoDeletePending(scanId, false);
    return scan;
  }

  const mutation = useMutation({
    mutationFn: submitScan,
    // The mutation's variables hold the photo, so they must not linger in the cache.
    gcTime: 0,
    onSuccess: (scan) => {
      if (scan.status !== 'done') return;
      // The list of scans and the plan's usage have changed.
      void queryClient.invalidateQueries();
      queryClient.setQueryData(getScanQueryKey(scan.id), scan);
    },
    onError: (_error, { scanId, input }) => {
      // A delete that fails stays pending, and the next launch repeats it.
      if (!input.photoKept) void deleteScanPhoto(api, queryClient, scanId).catch(() => undefined);
    },
  });
  return { mutation, step };
}
