import sharp from 'sharp';

import type { PhotoSize } from './analysis-schemas.js';
import { InvalidPhotoError } from './errors.js';
import { type AffineTransform, computeDeterminant } from './geometry.js';

export const MAX_PHOTO_BYTES = 12 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;
const MAX_DECODED_SIDE = 1280;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** An upright photo as interleaved 8-bit RGB, at most `MAX_DECODED_SIDE` pixels a side. */
export interface DecodedPhoto extends PhotoSize {
  pixels: Uint8Array;
  originalSize: PhotoSize;
}

function throwCorruptPhotoError(cause: unknown): never {
  throw new InvalidPhotoError('corrupt', 'The JPEG data is truncated or corrupt', { cause });
}

/**
 * Returns the upright size from the header, without decoding pixels.
 * @throws InvalidPhotoError when the buffer is not a JPEG within the limits.
 */
export async function validatePhotoHeader(jpegBuffer: Uint8Array): Promise<PhotoSize> {
  if (jpegBuffer.length > MAX_PHOTO_BYTES) {
    const message = `The photo has ${jpegBuffer.length} bytes; the limit is ${MAX_PHOTO_BYTES}`;
    throw new InvalidPhotoError('tooManyBytes', message);
  }
  if (!JPEG_SIGNATURE.every((byte, index) => jpegBuffer[index] === byte)) {
    throw new InvalidPhotoError('notJpeg', 'The buffer does not start with the JPEG signature');
  }
  const { autoOrient } = await sharp(jpegBuffer, { limitInputPixels: false })
    .metadata()
    .catch(throwCorruptPhotoError);
  const { width, height } = autoOrient;
  if (width * height > MAX_PHOTO_PIXELS) {
    const message = `The photo has ${width} x ${height} pixels; the limit is ${MAX_PHOTO_PIXELS}`;
    throw new InvalidPhotoError('tooManyPixels', message);
  }
  return { width, height };
}

/** @throws InvalidPhotoError when the buffer is not a complete JPEG within the limits. */
export async function decodePhoto(jpegBuffer: Uint8Array): Promise<DecodedPhoto> {
  const originalSize = await validatePhotoHeader(jpegBuffer);
  const { data, info } = await sharp(jpegBuffer, { autoOrient: true })
    .resize(MAX_DECODED_SIDE, MAX_DECODED_SIDE, { fit: 'inside', withoutEnlargement: true })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwCorruptPhotoError);
  return { pixels: data, width: info.width, height: info.height, originalSize };
}

/**
 * Resamples `channels` of the photo into an interleaved `size` x `size` image in [0, 1], with NaN
 * outside the photo. `toPhoto` maps output to photo coordinates; pixel centres lie at n + 0.5.
 */
export function warpPhoto(
  photo: DecodedPhoto,
  toPhoto: AffineTransform,
  size: number,
  channels: readonly number[],
): Float32Array<ArrayBuffer> {
  const [originX, originY] = toPhoto.origin;
  const [columnStepX, columnStepY] = toPhoto.xAxis;
  const [rowStepX, rowStepY] = toPhoto.yAxis;
  // Supersampling prevents aliasing when the output is smaller than its source region.
  const factor = Math.abs(computeDeterminant(toPhoto)) > 1.5 ? 2 : 1;
  const weight = 1 / (255 * factor * factor);
  const output = new Float32Array(size * size * channels.length);
  for (let row = 0; row < size * factor; row++) {
    const v = (row + 0.5) / factor;
    for (let column = 0; column < size * factor; column++) {
      const u = (column + 0.5) / factor;
      const x = originX + u * columnStepX + v * rowStepX - 0.5;
      const y = originY + u * columnStepY + v * rowStepY - 0.5;
      let index = (Math.floor(v) * size + Math.floor(u)) * channels.length;
      for (const channel of channels) {
        output[index] = (output[index] ?? 0) + weight * sampleChannel(photo, x, y, channel);
        index++;
      }
    }
  }
  return output;
}

function sampleChannel(photo: DecodedPhoto, x: number, y: number, channel: number): number {
  const { pixels, width, height } = photo;
  if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return NaN;
  const left = Math.floor(x);
  const top = Math.floor(y);
  const upperIndex = (top * width + left) * 3 + channel;
  const lowerIndex = upperIndex + width * 3;
  const rightWeight = x - left;
  const upper =
    (pixels[upperIndex] ?? 0) * (1 - rightWeight) + (pixels[upperIndex + 3] ?? 0) * rightWeight;
  const lower =
    (pixels[lowerIndex] ?? 0) * (1 - rightWeight) + (pixels[lowerIndex + 3] ?? 0) * rightWeight;
  return upper + (lower - upper) * (y - top);
}
