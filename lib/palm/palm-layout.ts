export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** `[x, y]` as fractions of the photo's width and height. */
export type PhotoPoint = readonly number[];

/** Indexes into MediaPipe's 21 hand landmarks. */
export const WRIST_INDEX = 0;
export const INDEX_KNUCKLE_INDEX = 5;
export const MIDDLE_KNUCKLE_INDEX = 9;
export const LITTLE_KNUCKLE_INDEX = 17;

/** The share of the frame that the landmarks span; the rest leaves room for the hand's edge. */
const HAND_FRAME_SHARE = 0.86;

export interface PalmLayout {
  /** The photo's box in the frame before `rotationDegrees` turns it clockwise about its centre. */
  photoBox: Size & { left: number; top: number };
  rotationDegrees: number;
  /** Returns the position in the frame at which `point` of the photo is shown. */
  projectPoint: (point: PhotoPoint) => Point;
}

export function getLandmark<Item>(landmarks: readonly Item[], index: number): Item {
  const landmark = landmarks[index];
  if (!landmark) throw new RangeError(`index ${index} is outside [0, ${landmarks.length})`);
  return landmark;
}

function rotatePoint({ x, y }: Point, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  const [cosine, sine] = [Math.cos(radians), Math.sin(radians)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** The multiple of 90° that brings the fingers nearest to pointing up. */
function findUprightRotation(landmarks: readonly Point[]): number {
  const wrist = getLandmark(landmarks, WRIST_INDEX);
  const knuckle = getLandmark(landmarks, MIDDLE_KNUCKLE_INDEX);
  const quarterTurns = Math.atan2(wrist.x - knuckle.x, wrist.y - knuckle.y) / (Math.PI / 2);
  return 90 * ((Math.round(quarterTurns) + 4) % 4);
}

function measureRange(values: readonly number[]) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { max, center: (min + max) / 2, length: max - min };
}

/** Moves the photo's `center` on one axis just enough to leave no gap at the frame's edges. */
function closeGap(center: number, photoLength: number, frameLength: number): number {
  return Math.min(photoLength / 2, Math.max(frameLength - photoLength / 2, center));
}

/**
 * Turns, scales and moves a photo so that its hand stands upright and fits `frame`. A photo that
 * is shown also covers the frame, which may crop the fingers but not the palm.
 */
export function computePalmLayout(
  { photoSize, landmarks }: { photoSize: Size; landmarks: readonly PhotoPoint[] },
  frame: Size,
  { isPhotoShown = false } = {},
): PalmLayout {
  const toPixelsFromCenter = ([x = 0, y = 0]: PhotoPoint) => ({
    x: (x - 0.5) * photoSize.width,
    y: (y - 0.5) * photoSize.height,
  });
  const rotationDegrees = findUprightRotation(landmarks.map(toPixelsFromCenter));
  const toUpright = (point: PhotoPoint) => rotatePoint(toPixelsFromCenter(point), rotationDegrees);

  const uprightLandmarks = landmarks.map(toUpright);
  const xRange = measureRange(uprightLandmarks.map(({ x }) => x));
  const yRange = measureRange(uprightLandmarks.map(({ y }) => y));
  const isSideways = rotationDegrees % 180 !== 0;
  const uprightWidth = isSideways ? photoSize.height : photoSize.width;
  const uprightHeight = isSideways ? photoSize.width : photoSize.height;
  const fitScale =
    HAND_FRAME_SHARE * Math.min(frame.width / xRange.length, frame.height / yRange.length);
  const coverScale = Math.max(frame.width / uprightWidth, frame.height / uprightHeight);
  const scale = isPhotoShown ? Math.max(fitScale, coverScale) : fitScale;

  const lowestWristY = (frame.height * (1 + HAND_FRAME_SHARE)) / 2;
  let centerX = frame.width / 2 - xRange.center * scale;
  let centerY = Math.min(
    frame.height / 2 - yRange.center * scale,
    lowestWristY - yRange.max * scale,
  );
  if (isPhotoShown) {
    centerX = closeGap(centerX, uprightWidth * scale, frame.width);
    centerY = closeGap(centerY, uprightHeight * scale, frame.height);
  }
  const [width, height] = [photoSize.width * scale, photoSize.height * scale];

  return {
    photoBox: { left: centerX - width / 2, top: centerY - height / 2, width, height },
    rotationDegrees,
    projectPoint(point) {
      const { x, y } = toUpright(point);
      return { x: centerX + x * scale, y: centerY + y * scale };
    },
  };
}

export function formatSvgPoints(points: readonly Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}
