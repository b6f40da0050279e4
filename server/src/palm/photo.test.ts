import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { decodePhoto } from './photo.js';

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: '#d9a27c' } });
}

/** Rewrites the size in the baseline frame header, which is much quicker than encoding it. */
function declareSize(jpeg, width, height) {
  const patched = Buffer.from(jpeg);
  const frameHeaderOffset = patched.indexOf(Buffer.from([0xff, 0xc0]));
  patched.writeUInt16BE(height, frameHeaderOffset + 5);
  patched.writeUInt16BE(width, frameHeaderOffset + 7);
  return patched;
}

const jpeg = await createImage(800, 600).jpeg().toBuffer();

describe('decodePhoto', () => {
  it.each([
    ['an empty buffer', Buffer.alloc(0), 'notJpeg'],
    ['text', Buffer.from('not an image'), 'notJpeg'],
    ['a file truncated in its header', jpeg.subarray(0, 20), 'corrupt'],
    ['a file truncated in its pixel data', jpeg.subarray(0, jpeg.length - 500), 'corrupt'],
    ['more than 12 MB', Buffer.concat([jpeg, Buffer.alloc(12 * 1024 * 1024)]), 'tooManyBytes'],
    ['more than 50 megapixels', declareSize(jpeg, 10_000, 5001), 'tooManyPixels'],
  ])('rejects %s', async (_description, buffer, reason) => {
    await expect(decodePhoto(buffer)).rejects.toMatchObject({ name: 'InvalidPhotoError', reason });
  });

  it('reduces a large photo and keeps its original size', async () => {
    const photo = await decodePhoto(await createImage(2560, 1920).jpeg().toBuffer());
    expect(photo).toMatchObject({ width: 1280, originalSize: { width: 2560, height: 1920 } });
  });

  it.each(['b-w', 'cmyk'])('converts the %s colour space to RGB', async (colorspace) => {
    const photo = await decodePhoto(
      await createImage(8, 6).toColorspace(colorspace).jpeg().toBuffer(),
    );
    expect(photo.pixels).toHaveLength(8 * 6 * 3);
  });
});
