import sharp from 'sharp';

import type { PhotoSize } from './analysis-schemas.js';
import { InvalidPhotoError } from './errors.js';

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
    .resize(MAX_DECODED_SIDE, MAX_DECODED_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
      kernel: 'linear',
    })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwCorruptPhotoError);
  return { pixels: data, width: info.width, height: info.height, originalSize };
}
