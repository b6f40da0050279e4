import type { MountPlanet, PalmLineType } from './analysis-schemas.js';
import type { Distribution } from './grading.js';
import type { Finger } from './hand-anatomy.js';

// Printed by `npm run calibrate:palm`; see docs/palm-analysis.md for the photos.

export const LINE_DISTRIBUTIONS: Record<
  PalmLineType,
  Record<'length' | 'depth' | 'curvature', Distribution>
> = {
  heart: {
    length: { median: 0.7, spread: 0.088 },
    depth: { median: 1.63, spread: 0.5 },
    curvature: { median: 0.079, spread: 0.026 },
  },
  head: {
    length: { median: 0.777, spread: 0.09 },
    depth: { median: 1.66, spread: 0.55 },
    curvature: { median: 0.0732, spread: 0.03 },
  },
  life: {
    length: { median: 0.951, spread: 0.14 },
    depth: { median: 1.56, spread: 0.56 },
    curvature: { median: 0.154, spread: 0.032 },
  },
  fate: {
    length: { median: 0.516, spread: 0.19 },
    depth: { median: 1.31, spread: 0.33 },
    curvature: { median: 0.0308, spread: 0.024 },
  },
  sun: {
    length: { median: 0.252, spread: 0.045 },
    depth: { median: 1.47, spread: 0.14 },
    curvature: { median: 0.0289, spread: 0.023 },
  },
};

export const MOUNT_AREA_DISTRIBUTIONS: Record<MountPlanet, Distribution> = {
  jupiter: { median: 0.0701, spread: 0.0092 },
  saturn: { median: 0.0469, spread: 0.0054 },
  sun: { median: 0.0766, spread: 0.0065 },
  mercury: { median: 0.0557, spread: 0.0067 },
  venus: { median: 0.231, spread: 0.022 },
  mars: { median: 0.0468, spread: 0.0058 },
  moon: { median: 0.124, spread: 0.0091 },
};

export const FINGER_LENGTH_DISTRIBUTIONS: Record<Finger, Distribution> = {
  thumb: { median: 1.25, spread: 0.1 },
  index: { median: 1.03, spread: 0.029 },
  middle: { median: 1.13, spread: 0.02 },
  ring: { median: 1.03, spread: 0.016 },
  little: { median: 0.811, spread: 0.035 },
};

export const HAND_SHAPE_DISTRIBUTIONS: Record<
  'palmLengthRatio' | 'fingerLengthRatio',
  Distribution
> = {
  palmLengthRatio: { median: 1.17, spread: 0.076 },
  fingerLengthRatio: { median: 0.772, spread: 0.049 },
};
