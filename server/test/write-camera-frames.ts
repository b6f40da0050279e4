/** Writes the frames that the end-to-end flows feed to Chromium's fake camera into argv[2]. */
import path from 'node:path';

import sharp from 'sharp';

import { DRAWN_PHOTO_SIZE, renderHandJpeg } from './drawn-hand.js';

/** Margins that make a 1080 x 1920 frame with the palm where the capture screen's guide has it. */
const SCALE = 0.88;
const MARGINS = { left: 125, right: 110, top: 240, bottom: 553 };

async function createFrame(handJpeg: Buffer): Promise<Buffer> {
  return sharp(handJpeg)
    .resize(Math.round(DRAWN_PHOTO_SIZE.width * SCALE))
    .extend({ ...MARGINS, extendWith: 'copy' })
    .jpeg({ quality: 95 })
    .toBuffer();
}

const [palm, threeLines, twoLines] = await Promise.all([
  renderHandJpeg().then(createFrame),
  renderHandJpeg({ lineTypes: ['heart', 'head', 'life'] }).then(createFrame),
  renderHandJpeg({ lineTypes: ['head', 'life'] }).then(createFrame),
]);
const frames = {
  palm: sharp(palm),
  threeLines: sharp(threeLines),
  twoLines: sharp(twoLines),
  dark: sharp(palm).linear(0.2, 0),
  blurred: sharp(palm).blur(8),
};
for (const [name, frame] of Object.entries(frames)) {
  await frame.jpeg({ quality: 95 }).toFile(path.join(process.argv[2] ?? '.', `${name}.jpg`));
}
