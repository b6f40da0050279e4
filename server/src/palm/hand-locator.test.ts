import { describe, expect, it } from 'vitest';

import { buildLandmarks } from '../../test/hand-landmarks.js';
import { locatePalm } from './hand-locator.js';

const PHOTO = { width: 960, height: 1280 };
const DETECTION = { score: 0.9, center: [0, 0], size: 200, wrist: [0, 90], middleKnuckle: [0, 0] };
const thumbOnLeft = buildLandmarks();
const thumbOnRight = thumbOnLeft.map(([x, y]) => [-x, y]);

function createFakeModels(prediction) {
  return {
    detectPalm: async () => DETECTION,
    predictLandmarks: async () => ({ presence: 1, rightHandProbability: 0, ...prediction }),
  };
}

describe('locatePalm', () => {
  it.each([
    ['a left palm', thumbOnLeft, 0.05, { hand: 'left' }],
    ['a right palm', thumbOnRight, 0.95, { hand: 'right' }],
    ['the back of a left hand', thumbOnRight, 0.05, { failureCause: 'backOfHand' }],
    ['the back of a right hand', thumbOnLeft, 0.95, { failureCause: 'backOfHand' }],
  ])('recognises %s', async (_description, landmarks, rightHandProbability, expected) => {
    const models = createFakeModels({ landmarks, rightHandProbability });
    expect(await locatePalm(models, PHOTO)).toMatchObject(expected);
  });

  it('refuses a hand with a finger folded over the palm', async () => {
    const landmarks = buildLandmarks({ fingerLengths: [180, 200, -60, 140] });
    const result = await locatePalm(createFakeModels({ landmarks }), PHOTO);
    expect(result).toEqual({ failureCause: 'closedHand' });
  });

  it('refuses a detection that the landmark model does not confirm', async () => {
    const models = createFakeModels({ landmarks: thumbOnLeft, presence: 0.1 });
    expect(await locatePalm(models, PHOTO)).toEqual({ failureCause: 'noHand' });
  });
});
