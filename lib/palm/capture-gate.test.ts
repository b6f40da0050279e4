import { encode } from 'jpeg-js';
import {
  assessCaptureQuality,
  decodeGrayImage,
  isCaptureAllowed,
  measureSharpness,
  SAMPLE_SIZE,
} from './capture-gate';

function createImage(getLuma: (x: number, y: number) => number) {
  const pixels = new Float32Array(SAMPLE_SIZE ** 2).map((_, index) =>
    getLuma(index % SAMPLE_SIZE, Math.floor(index / SAMPLE_SIZE)),
  );
  return { width: SAMPLE_SIZE, height: SAMPLE_SIZE, pixels };
}

/** Skin with one horizontal and one vertical crease; blur widens a crease's Gaussian profile. */
function createSkin({ luma = 150, horizontalSigma = 0.7, verticalSigma = 0.7 } = {}) {
  const getDepth = (offset: number, sigma: number) =>
    (0.3 / sigma) * Math.exp(-(offset ** 2) / (2 * sigma ** 2));
  return createImage(
    (x, y) => luma * (1 - getDepth(x - 40, horizontalSigma) - getDepth(y - 50, verticalSigma)),
  );
}

test.each([
  [59, 'tooDark'],
  [60, 'good'],
  [200, 'good'],
  [201, 'tooBright'],
])('a mean brightness of %i is %s', (luma, expectedLight) => {
  expect(assessCaptureQuality(createImage(() => luma)).light).toBe(expectedLight);
});

test('sharp creases in good light allow the capture', () => {
  expect(isCaptureAllowed(assessCaptureQuality(createSkin()))).toBe(true);
});

test.each([
  ['defocus', createSkin({ horizontalSigma: 2.5, verticalSigma: 2.5 })],
  ['sideways motion', createSkin({ horizontalSigma: 2.5 })],
  ['a blank wall', createImage(() => 150)],
  ['darkness', createSkin({ luma: 40 })],
])('%s blocks the capture', (_cause, image) => {
  expect(isCaptureAllowed(assessCaptureQuality(image))).toBe(false);
});

test('sharpness does not depend on skin tone', () => {
  expect(measureSharpness(createSkin({ luma: 70 }))).toBeCloseTo(
    measureSharpness(createSkin({ luma: 190 })),
  );
});

test('a red JPEG decodes to the BT.601 luma of red', () => {
  const data = new Uint8Array(8 * 8 * 4).map((_, index) => (index % 4 === 0 ? 255 : 0));

  const { pixels } = decodeGrayImage(encode({ width: 8, height: 8, data }, 100).data);

  expect(pixels[0]).toBeCloseTo(76, 0);
});
