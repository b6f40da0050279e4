import {
  computeDistanceToPolyline,
  type Point,
  resamplePolyline,
} from '../../src/palm/geometry.js';

export const MIN_CORRECT_F1 = 0.7;
const TOLERANCE_IN_PALM_WIDTHS = 0.025;

function computeCoveredFraction(polyline: Point[], other: Point[], tolerance: number): number {
  const samples = resamplePolyline(polyline, tolerance / 4);
  const covered = samples.filter((point) => computeDistanceToPolyline(point, other) <= tolerance);
  return covered.length / samples.length;
}

/** The harmonic mean of the fractions of each polyline that lie near the other. In pixels. */
export function computeLineF1(detected: Point[], expected: Point[], palmWidth: number): number {
  if (detected.length === 0) return 0;
  const tolerance = TOLERANCE_IN_PALM_WIDTHS * palmWidth;
  const precision = computeCoveredFraction(detected, expected, tolerance);
  const recall = computeCoveredFraction(expected, detected, tolerance);
  return precision + recall === 0 ? 0 : (2 * precision * recall) / (precision + recall);
}

export function scalePoints(points: Point[], size: { width: number; height: number }): Point[] {
  return points.map(([x, y]) => [x * size.width, y * size.height]);
}
