import { expect, it } from 'vitest';

import { buildLandmarks } from '../../test/hand-landmarks.js';
import { classifyHandShape } from './hand-shape.js';

it.each([
  ['earth', 200, 130],
  ['air', 200, 190],
  ['fire', 280, 180],
  ['water', 280, 260],
])(
  'classifies as %s a palm of length %i with fingers of length %i',
  (element, palmLength, length) => {
    const landmarks = buildLandmarks({ palmLength, fingerLengths: Array(4).fill(length) });
    expect(classifyHandShape(landmarks).element).toBe(element);
  },
);
