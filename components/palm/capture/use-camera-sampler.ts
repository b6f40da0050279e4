import type { CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { decodeBase64 } from '@/lib/palm/base64';
import { getPhotoCrop, getSampleCrop, type CameraLayout } from '@/lib/palm/camera-crops';
import {
  assessCaptureQuality,
  decodeGrayImage,
  type CaptureQuality,
} from '@/lib/palm/capture-gate';
import { useServices } from '@/lib/services/services';

const SAMPLE_PAUSE_MS = 600;

/**
 * Measures light and focus while `camera` and `layout` are set. expo-camera exposes no preview
 * frames, so each sample is a silent picture, and every capture waits for the previous one.
 */
export function useCameraSampler(camera: CameraView | null, layout: CameraLayout | null) {
  const { palmCamera } = useServices();
  const [quality, setQuality] = useState<CaptureQuality | null>(null);
  const [isTakingPhoto, setIsTakingPhoto] = useState(false);
  const latestCaptureRef = useRef<Promise<unknown>>(Promise.resolve());

  useEffect(() => {
    if (!camera || !layout || isTakingPhoto) return;
    let isActive = true;
    let timer: ReturnType<typeof setTimeout>;

    const takeSample = async () => {
      const sample = latestCaptureRef.current
        .then(() => palmCamera.captureJpeg(camera, (picture) => getSampleCrop(picture, layout)))
        .then((base64) => assessCaptureQuality(decodeGrayImage(decodeBase64(base64))))
        // A capture fails while the camera warms up or the app is in the background.
        .catch(() => null);
      latestCaptureRef.current = sample;
      const sampleQuality = await sample;
      if (!isActive) return;
      setQuality(sampleQuality);
      timer = setTimeout(takeSample, SAMPLE_PAUSE_MS);
    };

    timer = setTimeout(takeSample);
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [camera, layout, isTakingPhoto, palmCamera]);

  /** Resolves with a base64 JPEG, or with null when the camera fails. */
  async function takePhoto(): Promise<string | null> {
    if (!camera || !layout) return null;
    setIsTakingPhoto(true);
    const photo = latestCaptureRef.current
      .then(() => palmCamera.captureJpeg(camera, (picture) => getPhotoCrop(picture, layout)))
      .catch(() => null);
    latestCaptureRef.current = photo;
    const photoBase64 = await photo;
    setIsTakingPhoto(false);
    return photoBase64;
  }

  return { quality, isTakingPhoto, takePhoto };
}
