import { decode } from 'jpeg-js';

export const SAMPLE_SIZE = 96;
const MIN_BRIGHTNESS = 60;
const MAX_BRIGHTNESS = 200;
const MIN_SHARPNESS = 1.6;
const COARSE_BLUR_PASS_COUNT = 4;
/** Each blur pass leaves one more border pixel invalid, and a second difference reads another. */
const BORDER_SIZE = COARSE_BLUR_PASS_COUNT + 1;

/** Luma from 0 to 255, row by row. */
export interface GrayImage {
  width: number;
  height: number;
  pixels: Float32Array;
}

export interface CaptureQuality {
  light: 'tooDark' | 'good' | 'tooBright';
  isSharp: boolean;
}

export function decodeGrayImage(jpegBytes: Uint8Array): GrayImage {
  const { width, height, data } = decode(jpegBytes, { useTArray: true, formatAsRGBA: false });
  const pixels = new Float32Array(width * height).map(
    (_, index) =>
      0.299 * (data[3 * index] ?? 0) +
      0.587 * (data[3 * index + 1] ?? 0) +
      0.114 * (data[3 * index + 2] ?? 0),
  );
  return { width, height, pixels };
}

/** Applies the kernel [1, 2, 1] / 4 to pixels that are `stride` apart. */
function blurAlong(pixels: Float32Array, stride: number): Float32Array {
  const output = new Float32Array(pixels.length);
  for (let index = stride; index < pixels.length - stride; index++) {
    const neighbourSum = (pixels[index - stride] ?? 0) + (pixels[index + stride] ?? 0);
    output[index] = (neighbourSum + 2 * (pixels[index] ?? 0)) / 4;
  }
  return output;
}

function blurImage(image: GrayImage, passCount: number): GrayImage {
  let { pixels } = image;
  for (let pass = 0; pass < passCount; pass++) {
    pixels = blurAlong(blurAlong(pixels, 1), image.width);
  }
  return { ...image, pixels };
}

function sumSquaredSecondDifferences({ width, height, pixels }: GrayImage, stride: number): number {
  let sum = 0;
  for (let row = BORDER_SIZE; row < height - BORDER_SIZE; row++) {
    const rowEnd = (row + 1) * width - BORDER_SIZE;
    for (let index = row * width + BORDER_SIZE; index < rowEnd; index++) {
      const neighbourSum = (pixels[index - stride] ?? 0) + (pixels[index + stride] ?? 0);
      sum += (neighbourSum - 2 * (pixels[index] ?? 0)) ** 2;
    }
  }
  return sum;
}

/**
 * The ratio of fine to coarse detail in the weakest of four directions, so that motion blur fails
 * too. A ratio does not depend on skin tone or exposure. Returns 0 for an image without detail.
 */
export function measureSharpness(image: GrayImage): number {
  const fineImage = blurImage(image, 1);
  const coarseImage = blurImage(fineImage, COARSE_BLUR_PASS_COUNT - 1);
  const ratios = [1, image.width - 1, image.width, image.width + 1].map((stride) => {
    const coarseEnergy = sumSquaredSecondDifferences(coarseImage, stride);
    if (coarseEnergy < 1) return 0;
    return Math.sqrt(sumSquaredSecondDifferences(fineImage, stride) / coarseEnergy);
  });
  return Math.min(...ratios);
}

function classifyLight({ pixels }: GrayImage): CaptureQuality['light'] {
  const meanBrightness = pixels.reduce((sum, value) => sum + value, 0) / pixels.length;
  if (meanBrightness < MIN_BRIGHTNESS) return 'tooDark';
  return meanBrightness > MAX_BRIGHTNESS ? 'tooBright' : 'good';
}

/** `image` is a square of `SAMPLE_SIZE` pixels that covers about 0.6 palm widths. */
export function assessCaptureQuality(image: GrayImage): CaptureQuality {
  return { light: classifyLight(image), isSharp: measureSharpness(image) >= MIN_SHARPNESS };
}

export function isCaptureAllowed(quality: CaptureQuality | null): boolean {
  return quality?.light === 'good' && quality.isSharp;
}
