import type { MountPlanet, PalmLineType } from './analysis-schemas.js';
import type { Distribution } from './grading.js';
import type { Finger } from './hand-anatomy.js';

// Printed by `npm run calibrate:palm`; see docs/palm-analysis.md for the photos.

export const LINE_DISTRIBUTIONS: Record<
  PalmLineType,
  Record<'length' | 'depth' | 'curvature', Distribution>
> = {
  heart: {
    length: { median: 0.829, spread: 0.081 },
    depth: { median: 0.0779, spread: 0.18 },
    curvature: { median: 0.0988, spread: 0.029 },
  },
  head: {
    length: { median: 0.847, spread: 0.099 },
    depth: { median: -0.0104, spread: 0.15 },
    curvature: { median: 0.0788, spread: 0.026 },
  },
  life: {
    length: { median: 1, spread: 0.13 },
    depth: { median: -0.0668, spread: 0.19 },
    curvature: { median: 0.165, spread: 0.026 },
  },
  fate: {
    length: { median: 0.685, spread: 0.2 },
    depth: { median: -0.5, spread: 0.39 },
    curvature: { median: 0.0262, spread: 0.022 },
  },
  sun: {
    length: { median: 0.224, spread: 0.06 },
    depth: { median: -0.995, spread: 0.65 },
    curvature: { median: 0.00618, spread: 0.0028 },
  },
};

export const MOUNT_AREA_DISTRIBUTIONS: Record<MountPlanet, Distribution> = {
  jupiter: { median: 0.0717, spread: 0.0071 },
  saturn: { median: 0.0453, spread: 0.0054 },
  sun: { median: 0.0767, spread: 0.0051 },
  mercury: { median: 0.0576, spread: 0.0056 },
  venus: { median: 0.227, spread: 0.016 },
  mars: { median: 0.0495, spread: 0.0093 },
  moon: { median: 0.118, spread: 0.013 },
};

export const FINGER_LENGTH_DISTRIBUTIONS: Record<Finger, Distribution> = {
  thumb: { median: 1.23, spread: 0.062 },
  index: { median: 1.02, spread: 0.028 },
  middle: { median: 1.13, spread: 0.017 },
  ring: { median: 1.04, spread: 0.016 },
  little: { median: 0.813, spread: 0.034 },
};

export const HAND_SHAPE_DISTRIBUTIONS: Record<
  'palmLengthRatio' | 'fingerLengthRatio',
  Distribution
> = {
  palmLengthRatio: { median: 1.16, spread: 0.077 },
  fingerLengthRatio: { median: 0.781, spread: 0.04 },
};
