import fc from 'fast-check';

import { getSeparation, normalizeDegrees } from '../../astronomy/angles';
import { spreadGlyphAngles } from './glyph-layout';

it('leaves distant glyphs at their longitudes', () => {
  expect(spreadGlyphAngles([200, 10, 100], 12)).toEqual([200, 10, 100]);
});

it('spreads a pair evenly across 0°', () => {
  expect(spreadGlyphAngles([1, 359], 12)).toEqual([6, 354]);
});

it('keeps any ten glyphs apart, however tightly they are grouped', () => {
  const longitudeLists = fc
    .tuple(fc.nat(359), fc.nat(360), fc.array(fc.nat(1000), { minLength: 10, maxLength: 10 }))
    .map(([start, width, offsets]) =>
      offsets.map((offset) => normalizeDegrees(start + (width * offset) / 1000)),
    );
  fc.assert(
    fc.property(longitudeLists, (longitudes) => {
      const angles = spreadGlyphAngles(longitudes, 15);
      const separations = angles.flatMap((angle, index) =>
        angles.slice(index + 1).map((other) => getSeparation(angle, other)),
      );
      expect(Math.min(...separations)).toBeGreaterThan(15 - 1e-9);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
