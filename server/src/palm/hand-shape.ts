import type { HandShape } from './analysis-schemas.js';
import { computeDistance, getPoint, type Point } from './geometry.js';
import {
  computeMeanFingerLength,
  computePalmWidth,
  getKnuckle,
  WRIST_INDEX,
} from './hand-anatomy.js';
import { HAND_SHAPE_DISTRIBUTIONS } from './reference-distributions.js';
import { roundValue } from './statistics.js';

const ELEMENTS = {
  square: { short: 'earth', long: 'air' },
  long: { short: 'fire', long: 'water' },
} as const;

/** `landmarks` are in photo pixels. Long means longer than the median reference hand. */
export function classifyHandShape(landmarks: readonly Point[]): HandShape {
  const wrist = getPoint(landmarks, WRIST_INDEX);
  const palmLength = computeDistance(wrist, getKnuckle(landmarks, 'middle'));
  const palmLengthRatio = roundValue(palmLength / computePalmWidth(landmarks), 3);
  const fingerLengthRatio = roundValue(computeMeanFingerLength(landmarks) / palmLength, 3);
  const reference = HAND_SHAPE_DISTRIBUTIONS;
  const palm = palmLengthRatio > reference.palmLengthRatio.median ? 'long' : 'square';
  const fingers = fingerLengthRatio > reference.fingerLengthRatio.median ? 'long' : 'short';
  return { element: ELEMENTS[palm][fingers], palm, fingers, palmLengthRatio, fingerLengthRatio };
}
