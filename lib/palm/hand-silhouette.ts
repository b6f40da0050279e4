import {
  getLandmark,
  INDEX_KNUCKLE_INDEX,
  LITTLE_KNUCKLE_INDEX,
  WRIST_INDEX,
  type Point,
} from './palm-layout';

const THUMB_KNUCKLE_INDEX = 2;

/** Joints are landmark indexes; half widths are fractions of the span of the four knuckles. */
interface Digit {
  joints: number[];
  halfWidths: number[];
}

const THUMB: Digit = { joints: [THUMB_KNUCKLE_INDEX, 3, 4], halfWidths: [0.22, 0.17, 0.145] };
const FINGERS: (Digit & { knuckle: number })[] = [
  { knuckle: 5, joints: [6, 7, 8], halfWidths: [0.14, 0.128, 0.115] },
  { knuckle: 9, joints: [10, 11, 12], halfWidths: [0.142, 0.13, 0.118] },
  { knuckle: 13, joints: [14, 15, 16], halfWidths: [0.134, 0.122, 0.11] },
  { knuckle: 17, joints: [18, 19, 20], halfWidths: [0.12, 0.11, 0.1] },
];

/** Two fingers part this far along the way from their knuckles to their middle joints. */
const WEB_POSITION = 0.28;
const WEB_HALF_WIDTH = 0.02;

/**
 * The parts of the edge that have no landmark. Each pair weighs the vectors from the wrist to the
 * index knuckle and to the little knuckle.
 */
type Weights = readonly [index: number, little: number];
// prettier-ignore
const EDGE_WEIGHTS = {
  innerWrist: [[-0.45, -1.1], [0.1, -0.7], [0.42, -0.45]],
  thumbWeb: [[0.98, -0.36], [1.26, -0.36]],
  outerEdge: [[-0.23, 1.21], [-0.44, 1.04], [-0.46, 0.66], [-0.5, 0.38], [-0.8, 0.14], [-1.35, -0.2]],
} satisfies Record<string, Weights[]>;

function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

function movePoint({ x, y }: Point, direction: Point, distance: number): Point {
  return { x: x + direction.x * distance, y: y + direction.y * distance };
}

function getDirection(start: Point, end: Point): Point {
  const length = Math.hypot(end.x - start.x, end.y - start.y) || 1;
  return { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
}

/** A curve that starts and ends on `points` and is pulled towards the others. */
function formatSmoothPath(points: readonly Point[]): string {
  const format = ({ x, y }: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;
  const segments = points.map((point, index) => {
    if (index === 0) return `M${format(point)}`;
    return `Q${format(point)} ${format(interpolatePoints(point, points[index + 1] ?? point, 0.5))}`;
  });
  return segments.join(' ');
}

/** The SVG path of the hand that `landmarks` describe, from the thumb's side of the wrist round. */
export function buildHandSilhouette(landmarks: readonly Point[]): string {
  const getPoint = (landmarkIndex: number) => getLandmark(landmarks, landmarkIndex);
  const wrist = getPoint(WRIST_INDEX);
  const index = getPoint(INDEX_KNUCKLE_INDEX);
  const little = getPoint(LITTLE_KNUCKLE_INDEX);
  const knuckleSpan = Math.hypot(index.x - little.x, index.y - little.y);
  const toIndex = { x: index.x - wrist.x, y: index.y - wrist.y };
  const toLittle = { x: little.x - wrist.x, y: little.y - wrist.y };
  // 1 for a left palm and -1 for a right one.
  const handedness = Math.sign(toIndex.x * toLittle.y - toIndex.y * toLittle.x);

  function locateEdge(weights: readonly Weights[]): Point[] {
    return weights.map(([indexWeight, littleWeight]) =>
      movePoint(movePoint(wrist, toIndex, indexWeight), toLittle, littleWeight),
    );
  }

  /** Up the thumb's side of a digit, round its tip and down the other side. */
  function traceDigit({ joints, halfWidths }: Digit): Point[] {
    const sections = joints.map((joint, position) => {
      const halfWidth = (halfWidths[position] ?? 0) * knuckleSpan;
      const isTip = position === joints.length - 1;
      const along = getDirection(getPoint(joint - 1), getPoint(isTip ? joint : joint + 1));
      const center = isTip ? movePoint(getPoint(joint), along, halfWidth) : getPoint(joint);
      const across = { x: along.y * handedness, y: -along.x * handedness };
      const createSection = (point: Point) => ({
        near: movePoint(point, across, halfWidth),
        far: movePoint(point, across, -halfWidth),
      });
      // A second section just below the tip keeps it round, not pointed.
      if (!isTip) return [createSection(center)];
      return [movePoint(center, along, -2.2 * halfWidth), center].map(createSection);
    });
    const nearSide = sections.flat().map(({ near }) => near);
    const farSide = sections.flat().map(({ far }) => far);
    return [...nearSide, ...farSide.reverse()];
  }

  function traceWeb(firstKnuckle: number, secondKnuckle: number): Point[] {
    const getBase = (knuckle: number) =>
      interpolatePoints(getPoint(knuckle), getPoint(knuckle + 1), WEB_POSITION);
    const [first, second] = [getBase(firstKnuckle), getBase(secondKnuckle)];
    const center = interpolatePoints(first, second, 0.5);
    return [-1, 1].map((side) =>
      movePoint(center, getDirection(first, second), side * WEB_HALF_WIDTH * knuckleSpan),
    );
  }

  return formatSmoothPath([
    ...locateEdge(EDGE_WEIGHTS.innerWrist),
    ...traceDigit(THUMB),
    ...locateEdge(EDGE_WEIGHTS.thumbWeb),
    ...FINGERS.flatMap((finger, position) => {
      const nextFinger = FINGERS[position + 1];
      const web = nextFinger ? traceWeb(finger.knuckle, nextFinger.knuckle) : [];
      return [...traceDigit(finger), ...web];
    }),
    ...locateEdge(EDGE_WEIGHTS.outerEdge),
  ]);
}
