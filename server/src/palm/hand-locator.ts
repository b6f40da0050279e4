import type { HandSide, PalmFailureCause } from './analysis-schemas.js';
import {
  type AffineTransform,
  computeDistance,
  getPoint,
  interpolatePoints,
  invertTransform,
  type Point,
  transformPoint,
} from './geometry.js';
import { getKnuckle, isHandOpen, isThumbOnRight, WRIST_INDEX } from './hand-anatomy.js';
import type { HandModels, LandmarkPrediction, PalmDetection, PhotoRegion } from './hand-models.js';
import type { DecodedPhoto } from './photo.js';

/** Region sizes relative to the photo. The detector misses a palm that fills its whole input. */
const DETECTION_SCALES = [1.6, 1, 2.4];
const MIN_DETECTION_SCORE = 0.5;
const MIN_PRESENCE = 0.7;
/** The wrist and the lower finger joints, from which MediaPipe derives a tracking region. */
const TRACKING_LANDMARK_INDEXES = [0, 1, 2, 3, 5, 6, 9, 10, 13, 14, 17, 18];

export interface LocatedPalm {
  hand: HandSide;
  /** In photo pixels. */
  landmarks: Point[];
}

function computeDirection(start: Point, end: Point): Point {
  const length = computeDistance(start, end);
  return [(end[0] - start[0]) / length, (end[1] - start[1]) / length];
}

function createDetectionRegion({ center, size, wrist, middleKnuckle }: PalmDetection): PhotoRegion {
  const [upX, upY] = computeDirection(wrist, middleKnuckle);
  return {
    center: [center[0] + (upX * size) / 2, center[1] + (upY * size) / 2],
    size: size * 2.6,
    upDirection: [upX, upY],
    isMirrored: false,
  };
}

/** Always shows the model the thumb on one side, so both hands get the same landmark bias. */
function createTrackingRegion(landmarks: Point[]): PhotoRegion {
  const wrist = getPoint(landmarks, WRIST_INDEX);
  const [upX, upY] = computeDirection(wrist, getKnuckle(landmarks, 'middle'));
  const toPhoto: AffineTransform = { origin: wrist, xAxis: [-upY, upX], yAxis: [-upX, -upY] };
  const toUpright = invertTransform(toPhoto);
  const points = TRACKING_LANDMARK_INDEXES.map((index) =>
    transformPoint(toUpright, getPoint(landmarks, index)),
  );
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  const [left, top] = [Math.min(...xValues), Math.min(...yValues)];
  const [width, height] = [Math.max(...xValues) - left, Math.max(...yValues) - top];
  return {
    center: transformPoint(toPhoto, [left + width / 2, top + height * 0.4]),
    size: 2 * Math.max(width, height),
    upDirection: [upX, upY],
    isMirrored: isThumbOnRight(landmarks),
  };
}

/** The mean of two passes, which moves less than either when the photo is rotated or mirrored. */
async function refineLandmarks(
  models: HandModels,
  photo: DecodedPhoto,
  coarseLandmarks: Point[],
): Promise<LandmarkPrediction> {
  const first = await models.predictLandmarks(photo, createTrackingRegion(coarseLandmarks));
  const second = await models.predictLandmarks(photo, createTrackingRegion(first.landmarks));
  return {
    landmarks: first.landmarks.map((landmark, index) =>
      interpolatePoints(landmark, getPoint(second.landmarks, index), 0.5),
    ),
    presence: Math.min(first.presence, second.presence),
    rightHandProbability: (first.rightHandProbability + second.rightHandProbability) / 2,
  };
}

async function findHand(
  models: HandModels,
  photo: DecodedPhoto,
): Promise<LandmarkPrediction | null> {
  for (const scale of DETECTION_SCALES) {
    const detection = await models.detectPalm(photo, {
      center: [photo.width / 2, photo.height / 2],
      size: scale * Math.max(photo.width, photo.height),
      upDirection: [0, -1],
      isMirrored: false,
    });
    if (detection.score < MIN_DETECTION_SCORE) continue;
    const coarse = await models.predictLandmarks(photo, createDetectionRegion(detection));
    if (coarse.presence < MIN_PRESENCE) continue;
    const refined = await refineLandmarks(models, photo, coarse.landmarks);
    if (refined.presence >= MIN_PRESENCE) return refined;
  }
  return null;
}

/** Finds an open hand that faces the camera, or returns why the photo has none. */
export async function locatePalm(
  models: HandModels,
  photo: DecodedPhoto,
): Promise<LocatedPalm | { failureCause: PalmFailureCause }> {
  const prediction = await findHand(models, photo);
  if (!prediction) return { failureCause: 'noHand' };
  const { landmarks, rightHandProbability } = prediction;
  if (!isHandOpen(landmarks)) return { failureCause: 'closedHand' };
  // A right palm has its thumb on the viewer's right; the back of a right hand has it on the left.
  const isRightHand = rightHandProbability > 0.5;
  if (isRightHand !== isThumbOnRight(landmarks)) return { failureCause: 'backOfHand' };
  return { hand: isRightHand ? 'right' : 'left', landmarks };
}
