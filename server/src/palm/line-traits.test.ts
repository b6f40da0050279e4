import { describe, expect, it } from 'vitest';

import { resamplePolyline } from './geometry.js';
import { computeLineTraits } from './line-traits.js';

function createLine(corners, contrast = 5) {
  return { points: resamplePolyline(corners, 6), contrast };
}

// prettier-ignore
describe('computeLineTraits', () => {
  const life = createLine([[90, 130], [160, 180], [185, 330]]);

  it('grades a faint, straight stub at the low end of each trait', () => {
    const head = createLine([[90, 130], [200, 170]], 1.5);
    expect(computeLineTraits('head', { head, life })).toMatchObject({
      length: { level: 'short' },
      depth: { level: 'faint' },
      curvature: { level: 'straight' },
    });
  });

  it('grades a strong arc across the palm at the high end of each trait', () => {
    const head = createLine([[90, 130], [220, 170], [275, 290]], 20);
    expect(computeLineTraits('head', { head, life })).toMatchObject({
      length: { level: 'long' },
      depth: { level: 'deep' },
      curvature: { level: 'curved' },
      endRegion: 'moon',
    });
  });

  it('gives the same depth when every crease has a quarter of the contrast', () => {
    const head = createLine([[90, 130], [250, 200]], 8);
    const fadedLines = { head: { ...head, contrast: 2 }, life: { ...life, contrast: 1.25 } };
    expect(computeLineTraits('head', fadedLines).depth).toEqual(computeLineTraits('head', { head, life }).depth);
  });

  it.each([['joined', 130], ['apart', 115]])('is %s when the head line starts at y = %i', (expected, y) => {
    const head = createLine([[90, y], [250, 200]]);
    expect(computeLineTraits('life', { head, life }).headLifeJunction).toBe(expected);
  });

  it('reports no junction without a head line', () => {
    expect(computeLineTraits('life', { life }).headLifeJunction).toBeNull();
  });
});
