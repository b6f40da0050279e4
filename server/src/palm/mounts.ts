import {
  type MountPlanet,
  PALM_LINE_TYPES,
  type PalmLineType,
  type PalmMount,
} from './analysis-schemas.js';
import { getPoint, type Point } from './geometry.js';
import { type Distribution, gradeMeasurement } from './grading.js';
import { computeFingerLength, computeMeanFingerLength, type Finger } from './hand-anatomy.js';
import type { TracedLines } from './line-tracer.js';
import { FRAME_PALM_WIDTH } from './palm-frame.js';
import { findPalmRegion } from './palm-regions.js';
import {
  FINGER_LENGTH_DISTRIBUTIONS,
  MOUNT_AREA_DISTRIBUTIONS,
} from './reference-distributions.js';
import { clampValue, computeMean, roundValue } from './statistics.js';

const REACHING_LINE_BONUS = 0.1;
const X = 0;
const Y = 1;

/** A mount's area is the strip over `range` on `axis` between two lines or frame coordinates. */
interface MountDefinition {
  axis: typeof X | typeof Y;
  range: [start: number, end: number];
  bounds: [lower: PalmLineType | number, upper: PalmLineType | number];
  finger?: Finger;
  /** The line that ends here on nearly every palm, which is therefore no sign of prominence. */
  commonLine?: PalmLineType;
}

const MOUNT_DEFINITIONS: Record<MountPlanet, MountDefinition> = {
  jupiter: { axis: X, range: [100, 158], bounds: [58, 'head'], finger: 'index' },
  saturn: { axis: X, range: [180, 220], bounds: [58, 'heart'], finger: 'middle' },
  sun: { axis: X, range: [220, 276], bounds: [76, 'heart'], finger: 'ring' },
  mercury: {
    axis: X,
    range: [276, 325],
    bounds: [112, 'heart'],
    finger: 'little',
    commonLine: 'heart',
  },
  venus: { axis: Y, range: [180, 310], bounds: [70, 'life'], finger: 'thumb' },
  mars: { axis: X, range: [200, 260], bounds: ['heart', 'head'] },
  moon: { axis: X, range: [215, 275], bounds: ['head', 340] },
};

/** The other coordinate of the point of `points` that is nearest to `position` on `axis`. */
function findCrossCoordinate(points: Point[], axis: typeof X | typeof Y, position: number): number {
  const nearest = points.reduce((best, point) =>
    Math.abs(point[axis] - position) < Math.abs(best[axis] - position) ? point : best,
  );
  return nearest[axis === X ? Y : X];
}

/** In squared palm widths; null when a bounding line was not found. */
export function measureMountArea(planet: MountPlanet, lines: TracedLines): number | null {
  const { axis, range, bounds } = MOUNT_DEFINITIONS[planet];
  const positions = Array.from({ length: range[1] - range[0] }, (_, index) => range[0] + index);
  const [lower = null, upper = null] = bounds.map((bound) => {
    if (typeof bound === 'number') return bound;
    const points = lines[bound]?.points;
    if (!points) return null;
    return computeMean(positions.map((position) => findCrossCoordinate(points, axis, position)));
  });
  if (lower === null || upper === null) return null;
  return (Math.max(0, upper - lower) * positions.length) / FRAME_PALM_WIDTH ** 2;
}

export function measureRelativeFingerLength(landmarks: readonly Point[], finger: Finger): number {
  return computeFingerLength(landmarks, finger) / computeMeanFingerLength(landmarks);
}

function gradeRatio(ratio: number, distribution: Distribution) {
  const grade = gradeMeasurement(ratio, distribution, ['low', 'average', 'high']);
  return { ...grade, ratio: roundValue(ratio, 4) };
}

function listReachingLines(planet: MountPlanet, lines: TracedLines): PalmLineType[] {
  return PALM_LINE_TYPES.filter((type) => {
    const points = lines[type]?.points;
    if (!points || type === MOUNT_DEFINITIONS[planet].commonLine) return false;
    return [0, -1].some((index) => findPalmRegion(getPoint(points, index)) === planet);
  });
}

/** A flat photo cannot show a mount's height, so prominence rests on the returned evidence. */
export function assessMount(
  planet: MountPlanet,
  landmarks: readonly Point[],
  lines: TracedLines,
): Pick<PalmMount, 'prominence' | 'evidence'> {
  const areaRatio = measureMountArea(planet, lines);
  const area = areaRatio === null ? null : gradeRatio(areaRatio, MOUNT_AREA_DISTRIBUTIONS[planet]);
  const { finger } = MOUNT_DEFINITIONS[planet];
  const fingerLength = finger
    ? {
        finger,
        ...gradeRatio(
          measureRelativeFingerLength(landmarks, finger),
          FINGER_LENGTH_DISTRIBUTIONS[finger],
        ),
      }
    : null;
  const reachingLines = listReachingLines(planet, lines);
  const values = [area, fingerLength].flatMap((grade) => (grade ? [grade.value] : []));
  const measuredValue = values.length > 0 ? computeMean(values) : 0.5;
  const prominence = clampValue(measuredValue + REACHING_LINE_BONUS * reachingLines.length, 0, 1);
  return { prominence: roundValue(prominence, 2), evidence: { area, fingerLength, reachingLines } };
}
