import {
  computeDeterminant,
  computeDistance,
  computePolylineLength,
  getPoint,
  type Point,
} from './geometry.js';
import { computeMean } from './statistics.js';

/** Indexes into MediaPipe's 21 landmarks. A finger's four landmarks follow its knuckle index. */
export const WRIST_INDEX = 0;
export const KNUCKLE_INDEXES = { thumb: 1, index: 5, middle: 9, ring: 13, little: 17 } as const;
export const LONG_FINGERS = ['index', 'middle', 'ring', 'little'] as const;

export type Finger = keyof typeof KNUCKLE_INDEXES;

const MIN_OPEN_FINGER_RATIO = 1.35;
const PALM_WIDTH_PER_KNUCKLE_SPAN = 1.34;

export function getKnuckle(landmarks: readonly Point[], finger: Finger): Point {
  return getPoint(landmarks, KNUCKLE_INDEXES[finger]);
}

function getFingerJoints(landmarks: readonly Point[], finger: Finger): Point[] {
  return landmarks.slice(KNUCKLE_INDEXES[finger], KNUCKLE_INDEXES[finger] + 4);
}

export function computeFingerLength(landmarks: readonly Point[], finger: Finger): number {
  return computePolylineLength(getFingerJoints(landmarks, finger));
}

/** Whether the thumb is on the viewer's right when the fingers point up. */
export function isThumbOnRight(landmarks: readonly Point[]): boolean {
  const [wristX, wristY] = getPoint(landmarks, WRIST_INDEX);
  const getOffset = (finger: Finger): Point => {
    const [x, y] = getKnuckle(landmarks, finger);
    return [x - wristX, y - wristY];
  };
  return (
    computeDeterminant({ origin: [0, 0], xAxis: getOffset('little'), yAxis: getOffset('index') }) >
    0
  );
}

export function isHandOpen(landmarks: readonly Point[]): boolean {
  const wrist = getPoint(landmarks, WRIST_INDEX);
  return LONG_FINGERS.every((finger) => {
    const fingertip = getPoint(getFingerJoints(landmarks, finger), -1);
    const knuckleDistance = computeDistance(wrist, getKnuckle(landmarks, finger));
    return computeDistance(wrist, fingertip) >= MIN_OPEN_FINGER_RATIO * knuckleDistance;
  });
}

export function computeMeanFingerLength(landmarks: readonly Point[]): number {
  return computeMean(LONG_FINGERS.map((finger) => computeFingerLength(landmarks, finger)));
}

/** The knuckle landmarks are joint centres, so the palm is wider than their span. */
export function computePalmWidth(landmarks: readonly Point[]): number {
  const knuckles = [getKnuckle(landmarks, 'index'), getKnuckle(landmarks, 'little')];
  return computePolylineLength(knuckles) * PALM_WIDTH_PER_KNUCKLE_SPAN;
}
