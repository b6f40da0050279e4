import type { LineTraits, PalmLineType } from './analysis-schemas.js';
import {
  computeDistanceToPolyline,
  computeDistanceToSegment,
  computePolylineLength,
  getPoint,
} from './geometry.js';
import { gradeMeasurement } from './grading.js';
import type { TracedLine, TracedLines } from './line-tracer.js';
import { FRAME_PALM_WIDTH } from './palm-frame.js';
import { findPalmRegion } from './palm-regions.js';
import { LINE_DISTRIBUTIONS } from './reference-distributions.js';
import { computeMean } from './statistics.js';

/** In frame pixels: about the width of a crease. */
const MAX_JOINED_DISTANCE = 4;

/**
 * The log ratio of a line's contrast to that of the palm's major lines. Contrast alone mostly
 * measures pigment and the camera, so every line of a light palm would be faint.
 */
function measureDepth({ contrast }: TracedLine, { heart, head, life }: TracedLines): number {
  const logRatios = [heart, head, life].flatMap((majorLine) =>
    majorLine ? Math.log(contrast / majorLine.contrast) : [],
  );
  return logRatios.length > 0 ? computeMean(logRatios) : 0;
}

export function measureLine(line: TracedLine, lines: TracedLines) {
  const { points } = line;
  const length = computePolylineLength(points);
  const [start, end] = [getPoint(points, 0), getPoint(points, -1)];
  const sagitta = Math.max(...points.map((point) => computeDistanceToSegment(point, start, end)));
  return {
    length: length / FRAME_PALM_WIDTH,
    depth: measureDepth(line, lines),
    curvature: sagitta / length,
  };
}

function classifyHeadLifeJunction({ head, life }: TracedLines): LineTraits['headLifeJunction'] {
  if (!head || !life) return null;
  const isJoined = head.points.some(
    (point) => computeDistanceToPolyline(point, life.points) <= MAX_JOINED_DISTANCE,
  );
  return isJoined ? 'joined' : 'apart';
}

/** Returns null when `lines` has no line of this `type`. */
export function computeLineTraits(type: PalmLineType, lines: TracedLines): LineTraits | null {
  const line = lines[type];
  if (!line) return null;
  const { length, depth, curvature } = measureLine(line, lines);
  const reference = LINE_DISTRIBUTIONS[type];
  return {
    length: gradeMeasurement(length, reference.length, ['short', 'medium', 'long']),
    depth: gradeMeasurement(depth, reference.depth, ['faint', 'medium', 'deep']),
    curvature: gradeMeasurement(curvature, reference.curvature, ['straight', 'gentle', 'curved']),
    startRegion: findPalmRegion(getPoint(line.points, 0)),
    endRegion: findPalmRegion(getPoint(line.points, -1)),
    headLifeJunction: type === 'head' || type === 'life' ? classifyHeadLifeJunction(lines) : null,
  };
}
