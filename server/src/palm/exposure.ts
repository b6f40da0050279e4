const CHANNEL_COUNT = 3;
/** Where the palm lies in the landmark model's input, as fractions of its size. */
const PALM_BOUNDS = { left: 0.36, right: 0.64, top: 0.4, bottom: 0.76 };
const TARGET_BRIGHTNESS = 0.72;
/** Bounds the gain for a black image. */
const MIN_BRIGHTNESS = 0.01;

function measurePalmBrightness(pixels: Float32Array, size: number): number {
  let sum = 0;
  let pixelCount = 0;
  for (let y = Math.round(PALM_BOUNDS.top * size); y < PALM_BOUNDS.bottom * size; y++) {
    for (let x = Math.round(PALM_BOUNDS.left * size); x < PALM_BOUNDS.right * size; x++) {
      const index = (y * size + x) * CHANNEL_COUNT;
      sum += Math.max(pixels[index] ?? 0, pixels[index + 1] ?? 0, pixels[index + 2] ?? 0);
      pixelCount++;
    }
  }
  return sum / pixelCount;
}

/**
 * Scales a `size` x `size` RGB image in place, so that every palm is equally bright. The landmarks
 * would otherwise shift with the exposure.
 */
export function normalizeExposure(pixels: Float32Array, size: number): void {
  const gain = TARGET_BRIGHTNESS / Math.max(measurePalmBrightness(pixels, size), MIN_BRIGHTNESS);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = Math.min(1, (pixels[index] ?? 0) * gain);
  }
}
