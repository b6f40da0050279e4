import type { CameraView, PictureRef } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PictureCrop } from '@/lib/palm/camera-crops';
import type { Size } from '@/lib/palm/palm-layout';

/** Palm pictures exist only in memory: no file outlives the call that wrote it. */
export interface PalmCamera {
  /** Returns a base64 JPEG. Calls must not overlap, because iOS rejects a second capture. */
  captureJpeg(camera: CameraView, getCrop: (picture: Size) => PictureCrop): Promise<string>;
  /** Deletes the files that a killed process left behind. */
  clearCache(): void;
}

/** Where expo-camera and expo-image-manipulator write, inside the app's cache directory. */
const CACHE_DIRECTORY_NAMES = ['Camera', 'ImageManipulator'];

/** The library cannot encode without writing a file, so that file goes to `deleteFile`. */
export async function encodeCrop(
  picture: PictureRef | string,
  { region, outputWidth, jpegQuality }: PictureCrop,
  deleteFile: (uri: string) => void,
): Promise<string> {
  const context = ImageManipulator.manipulate(picture);
  const image = await context.crop(region).resize({ width: outputWidth }).renderAsync();
  const { uri, base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: jpegQuality,
    base64: true,
  });
  deleteFile(uri);
  // A sample is taken every second, so its native bitmaps cannot wait for garbage collection.
  image.release();
  context.release();
  if (!base64) throw new Error('saveAsync returned no base64 data');
  return base64;
}

export const devicePalmCamera: PalmCamera = {
  async captureJpeg(camera, getCrop) {
    const picture = await camera.takePictureAsync({ pictureRef: true, shutterSound: false });
    try {
      return await encodeCrop(picture, getCrop(picture), (uri) => new File(uri).delete());
    } finally {
      picture.release();
    }
  },

  clearCache() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
