import { type AffineTransform, fitTransform, getPoint, type Point } from './geometry.js';

/**
 * Lines are traced and measured in the palm frame: pixel coordinates in which the fingers point up,
 * the thumb is on the left and the palm has this width, whichever hand the photo shows.
 */
export const FRAME_PALM_WIDTH = 250;

const FRAME_LANDMARKS: { index: number; position: Point }[] = [
  { index: 0, position: [190, 375] },
  { index: 1, position: [96, 321] },
  { index: 5, position: [125, 90] },
  { index: 9, position: [190, 85] },
  { index: 13, position: [248, 105] },
  { index: 17, position: [304, 144] },
];

/** The transform from the palm frame to the coordinates of `landmarks`. */
export function fitPalmFrame(landmarks: readonly Point[]): AffineTransform {
  return fitTransform(
    FRAME_LANDMARKS.map(({ position }) => position),
    FRAME_LANDMARKS.map(({ index }) => getPoint(landmarks, index)),
  );
}
