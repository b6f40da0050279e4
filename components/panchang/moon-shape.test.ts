import { getLitFraction, getLitPath } from './moon-shape';

it.each([
  [0, 0],
  [90, 0.5],
  [180, 1],
  [300, 0.25],
])('lights the disc at %i° by %f', (phaseAngle, expectedFraction) => {
  expect(getLitFraction(phaseAngle)).toBeCloseTo(expectedFraction);
});

it('draws a northern waxing crescent with both arcs on the right', () => {
  expect(getLitPath(60, 10, 28)).toBe('M0 -10A10 10 0 0 1 0 10A5.00 10 0 0 0 0 -10Z');
});

it('draws a southern waxing Moon like a northern waning one', () => {
  expect(getLitPath(120, 10, -33)).toBe(getLitPath(240, 10, 28));
});
