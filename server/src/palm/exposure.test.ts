import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { normalizeExposure } from './exposure.js';

const SIZE = 8;
const LENGTH = SIZE * SIZE * 3;

function normalizeCopy(values) {
  const pixels = Float32Array.from(values);
  normalizeExposure(pixels, SIZE);
  return [...pixels];
}

describe('normalizeExposure', () => {
  it('gives the same image at any exposure', () => {
    const fraction = fc.double({ min: 0.2, max: 1, noNaN: true });
    const image = fc.array(fraction, { minLength: LENGTH, maxLength: LENGTH });
    fc.assert(
      fc.property(image, fraction, (values, exposure) => {
        const expected = normalizeCopy(values).map((value) => expect.closeTo(value, 4));
        expect(normalizeCopy(values.map((value) => value * exposure))).toEqual(expected);
      }),
      { seed: 7, numRuns: 20 },
    );
  });

  it('leaves a black image black', () => {
    const black = Array(LENGTH).fill(0);
    expect(normalizeCopy(black)).toEqual(black);
  });
});
