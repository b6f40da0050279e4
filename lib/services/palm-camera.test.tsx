import type { CameraView } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { devicePalmCamera } from './palm-camera';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const CROP = {
  region: { originX: 0, originY: 0, width: 9, height: 9 },
  outputWidth: 9,
  jpegQuality: 1,
};

function createCacheFile(directoryName: string): File {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, 'picture.jpg');
  file.write('pixels');
  return file;
}

test('a capture returns the picture and deletes the file that encoding wrote', async () => {
  const file = createCacheFile('ImageManipulator');
  const image = { saveAsync: async () => ({ uri: file.uri, base64: 'cGl4' }), release: jest.fn() };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue({
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  });
  const camera: Partial<CameraView> = {
    takePictureAsync: jest.fn().mockResolvedValue({ release: jest.fn() }),
  };

  expect(await devicePalmCamera.captureJpeg(camera as CameraView, () => CROP)).toBe('cGl4');
  expect(file.exists).toBe(false);
});

test('clearing the cache removes camera files and no others', () => {
  const files = ['Camera', 'ImageManipulator', 'Print'].map(createCacheFile);

  devicePalmCamera.clearCache();

  expect(files.map(({ exists }) => exists)).toEqual([false, false, true]);
});
