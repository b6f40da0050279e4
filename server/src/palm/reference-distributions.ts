import type { MountPlanet, PalmLineType } from './analysis-schemas.js';
import type { Distribution } from './grading.js';
import type { Finger } from './hand-anatomy.js';

// Printed by `npm run calibrate:palm`; see docs/palm-analysis.md for the photos.

export const LINE_DISTRIBUTIONS: Record<
  PalmLineType,
  Record<'length' | 'depth' | 'curvature', Distribution>
> = {
  heart: {
    length: { median: 0.762, spread: 0.064 },
    depth: { median: 1.62, spread: 0.51 },
    curvature: { median: 0.0848, spread: 0.029 },
  },
  head: {
    length: { median: 0.812, spread: 0.1 },
    depth: { median: 1.65, spread: 0.52 },
    curvature: { median: 0.0743, spread: 0.026 },
  },
  life: {
    length: { median: 0.96, spread: 0.11 },
    depth: { median: 1.54, spread: 0.54 },
    curvature: { median: 0.161, spread: 0.026 },
  },
  fate: {
    length: { median: 0.664, spread: 0.14 },
    depth: { median: 1.33, spread: 0.32 },
    curvature: { median: 0.0347, spread: 0.017 },
  },
  sun: {
    length: { median: 0.218, spread: 0.038 },
    depth: { median: 1.46, spread: 0.22 },
    curvature: { median: 0.0172, spread: 0.0067 },
  },
};

export const MOUNT_AREA_DISTRIBUTIONS: Record<MountPlanet, Distribution> = {
  jupiter: { median: 0.0704, spread: 0.0083 },
  saturn: { median: 0.0453, spread: 0.0052 },
  sun: { median: 0.0768, spread: 0.0067 },
  mercury: { median: 0.0562, spread: 0.0067 },
  venus: { median: 0.232, spread: 0.021 },
  mars: { median: 0.0469, spread: 0.0064 },
  moon: { median: 0.124, spread: 0.011 },
};

export const FINGER_LENGTH_DISTRIBUTIONS: Record<Finger, Distribution> = {
  thumb: { median: 1.25, spread: 0.1 },
  index: { median: 1.03, spread: 0.027 },
  middle: { median: 1.13, spread: 0.018 },
  ring: { median: 1.03, spread: 0.016 },
  little: { median: 0.816, spread: 0.034 },
};

export const HAND_SHAPE_DISTRIBUTIONS: Record<
  'palmLengthRatio' | 'fingerLengthRatio',
  Distribution
> = {
  palmLengthRatio: { median: 1.17, spread: 0.072 },
  fingerLengthRatio: { median: 0.77, spread: 0.046 },
};
