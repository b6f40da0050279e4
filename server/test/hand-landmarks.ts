import type { Point } from '../src/palm/geometry.js';

const KNUCKLE_X_VALUES = [0, 50, 100, 150];

/** A schematic hand, fingers up and thumb on the left, whose knuckles span 150 pixels. */
export function buildLandmarks({ palmLength = 240, fingerLengths = [180, 200, 180, 140] } = {}) {
  const listJoints = ([x, y]: Point, length: number) =>
    [0, 1, 2, 3].map((jointIndex): Point => [x, y - (length * jointIndex) / 3]);
  const wrist: Point = [50, palmLength];
  return [
    wrist,
    ...listJoints([-40, palmLength - 40], 210),
    ...KNUCKLE_X_VALUES.flatMap((x, index) => listJoints([x, 0], fingerLengths[index] ?? 0)),
  ];
}
