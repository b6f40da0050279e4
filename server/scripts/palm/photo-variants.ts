import sharp from 'sharp';

import type { PhotoSize } from '../../src/palm/analysis-schemas.js';
import type { Point } from '../../src/palm/geometry.js';

const ERASER_WIDTH_IN_PALM_WIDTHS = 0.05;
const MEDIAN_DOWNSCALE_FACTOR = 4;

function openPhoto(jpegBuffer: Buffer) {
  return sharp(jpegBuffer, { autoOrient: true }).jpeg({ quality: 90 });
}

/** Changes that must not alter a line's length and depth levels. */
export const PHOTO_TRANSFORMS: Record<string, (jpegBuffer: Buffer) => Promise<Buffer>> = {
  mirrored: (jpegBuffer) => openPhoto(jpegBuffer).flop().toBuffer(),
  rotated90: (jpegBuffer) => openPhoto(jpegBuffer).rotate(90).toBuffer(),
  rotated20: (jpegBuffer) => openPhoto(jpegBuffer).rotate(20, { background: '#808080' }).toBuffer(),
  dimmed: (jpegBuffer) => openPhoto(jpegBuffer).linear(0.6).toBuffer(),
};

/** Replaces a band along `points` with the median of the surrounding skin. All in photo pixels. */
export async function eraseLine(
  jpegBuffer: Buffer,
  { width, height }: PhotoSize,
  points: Point[],
  palmWidth: number,
): Promise<Buffer> {
  const bandWidth = ERASER_WIDTH_IN_PALM_WIDTHS * palmWidth;
  const reduced = await openPhoto(jpegBuffer)
    .resize(Math.round(width / MEDIAN_DOWNSCALE_FACTOR))
    .toBuffer();
  const windowSize = 2 * Math.round(bandWidth / MEDIAN_DOWNSCALE_FACTOR) + 1;
  const skin = await openPhoto(reduced).median(windowSize).toBuffer();
  const maskSvg = `<svg width="${width}" height="${height}"><polyline points="${points.join(' ')}"
    fill="none" stroke="#000" stroke-width="${bandWidth}" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  const mask = await sharp(Buffer.from(maskSvg))
    .blur(bandWidth / 8)
    .png({ compressionLevel: 1 })
    .toBuffer();
  const patch = await sharp(skin)
    .resize(width, height, { fit: 'fill' })
    .composite([{ input: mask, blend: 'dest-in' }])
    .png({ compressionLevel: 1 })
    .toBuffer();
  return openPhoto(jpegBuffer)
    .composite([{ input: patch }])
    .toBuffer();
}
