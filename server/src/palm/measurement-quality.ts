import type { PhotoSize } from './analysis-schemas.js';
import type { Point } from './geometry.js';
import { computePalmWidth } from './hand-anatomy.js';
import type { TracedLines } from './line-tracer.js';
import { clampValue, computeMean, roundValue } from './statistics.js';

/** At or above these values, more pixels or more contrast no longer help the tracer. */
const SUFFICIENT_PALM_WIDTH_PIXELS = 350;
const SUFFICIENT_CONTRAST = 6;

/** The product of resolution, framing and the contrast of the three major lines, in [0, 1]. */
export function computeMeasurementQuality(
  { width, height }: PhotoSize,
  landmarks: readonly Point[],
  { heart, head, life }: TracedLines,
): number {
  const computeSufficiency = (ratio: number) => Math.sqrt(clampValue(ratio, 0, 1));
  const resolution = computeSufficiency(computePalmWidth(landmarks) / SUFFICIENT_PALM_WIDTH_PIXELS);
  const framing =
    landmarks.filter(([x, y]) => x >= 0 && y >= 0 && x <= width && y <= height).length /
    landmarks.length;
  const contrast = computeMean(
    [heart, head, life].map((line) =>
      computeSufficiency((line?.contrast ?? 0) / SUFFICIENT_CONTRAST),
    ),
  );
  return roundValue(resolution * framing * contrast, 2);
}
