import type { AffineTransform } from './geometry.js';
import type { DecodedPhoto } from './photo.js';

// `toPhoto` maps output to photo coordinates, with pixel centres at n + 0.5. Each output pixel is
// the mean of 2 x 2 samples, since reducing the photo would otherwise alias its skin ridges.

const CHANNEL_COUNT = 3;
const GREEN_CHANNEL = 1;
const SAMPLE_WEIGHT = 1 / (4 * 255);

/** An interleaved `size` x `size` RGB image in [0, 1], black outside the photo. */
export function warpRgb(
  { pixels, width, height }: DecodedPhoto,
  toPhoto: AffineTransform,
  size: number,
): Float32Array<ArrayBuffer> {
  const [originX, originY] = toPhoto.origin;
  const [columnStepX, columnStepY] = toPhoto.xAxis;
  const [rowStepX, rowStepY] = toPhoto.yAxis;
  const output = new Float32Array(size * size * CHANNEL_COUNT);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let v = row + 0.25; v < row + 1; v += 0.5) {
        for (let u = column + 0.25; u < column + 1; u += 0.5) {
          const x = originX + u * columnStepX + v * rowStepX;
          const y = originY + u * columnStepY + v * rowStepY;
          if (!(x >= 0 && y >= 0 && x < width && y < height)) continue;
          const inputIndex = (Math.floor(y) * width + Math.floor(x)) * CHANNEL_COUNT;
          red += pixels[inputIndex] ?? 0;
          green += pixels[inputIndex + 1] ?? 0;
          blue += pixels[inputIndex + 2] ?? 0;
        }
      }
      const outputIndex = (row * size + column) * CHANNEL_COUNT;
      output[outputIndex] = red * SAMPLE_WEIGHT;
      output[outputIndex + 1] = green * SAMPLE_WEIGHT;
      output[outputIndex + 2] = blue * SAMPLE_WEIGHT;
    }
  }
  return output;
}

/** Bilinear interpolation between the pixels at integer `x` and `y`; NaN outside the photo. */
function interpolateGreen({ pixels, width, height }: DecodedPhoto, x: number, y: number): number {
  if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return NaN;
  const left = Math.floor(x);
  const top = Math.floor(y);
  const upperIndex = (top * width + left) * CHANNEL_COUNT + GREEN_CHANNEL;
  const lowerIndex = upperIndex + width * CHANNEL_COUNT;
  const upperLeft = pixels[upperIndex] ?? 0;
  const lowerLeft = pixels[lowerIndex] ?? 0;
  const upper = upperLeft + ((pixels[upperIndex + CHANNEL_COUNT] ?? 0) - upperLeft) * (x - left);
  const lower = lowerLeft + ((pixels[lowerIndex + CHANNEL_COUNT] ?? 0) - lowerLeft) * (x - left);
  return upper + (lower - upper) * (y - top);
}

/** The `size` x `size` green channel in [0, 1], NaN outside the photo. */
export function warpGreen(
  photo: DecodedPhoto,
  toPhoto: AffineTransform,
  size: number,
): Float32Array {
  const [originX, originY] = toPhoto.origin;
  const [columnStepX, columnStepY] = toPhoto.xAxis;
  const [rowStepX, rowStepY] = toPhoto.yAxis;
  const output = new Float32Array(size * size);
  for (let v = 0.25; v < size; v += 0.5) {
    for (let u = 0.25; u < size; u += 0.5) {
      const x = originX + u * columnStepX + v * rowStepX - 0.5;
      const y = originY + u * columnStepY + v * rowStepY - 0.5;
      const index = Math.floor(v) * size + Math.floor(u);
      output[index] = (output[index] ?? 0) + interpolateGreen(photo, x, y) * SAMPLE_WEIGHT;
    }
  }
  return output;
}
