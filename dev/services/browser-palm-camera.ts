import { encodeCrop, type PalmCamera } from '@/lib/services/palm-camera';

/** A browser's camera returns a data URI in place of a native image, and its files are blobs. */
export const browserPalmCamera: PalmCamera = {
  async captureJpeg(camera, getCrop) {
    const picture = await camera.takePictureAsync();
    return encodeCrop(picture.uri, getCrop(picture), URL.revokeObjectURL);
  },
  clearCache() {},
};
