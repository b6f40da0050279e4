import type { MountPlanet, PalmLineType } from './analysis-schemas.js';
import type { Distribution } from './grading.js';
import type { Finger } from './hand-anatomy.js';

// Printed by `npm run calibrate:palm`; see docs/palm-analysis.md for the photos.

export const LINE_DISTRIBUTIONS: Record<
  PalmLineType,
  Record<'length' | 'depth' | 'curvature', Distribution>
> = {
  heart: {
    length: { median: 0.811, spread: 0.081 },
    depth: { median: 0.0766, spread: 0.17 },
    curvature: { median: 0.0988, spread: 0.031 },
  },
  head: {
    length: { median: 0.824, spread: 0.11 },
    depth: { median: 0.00435, spread: 0.16 },
    curvature: { median: 0.078, spread: 0.026 },
  },
  life: {
    length: { median: 1, spread: 0.12 },
    depth: { median: -0.0795, spread: 0.19 },
    curvature: { median: 0.168, spread: 0.024 },
  },
  fate: {
    length: { median: 0.675, spread: 0.19 },
    depth: { median: -0.544, spread: 0.38 },
    curvature: { median: 0.028, spread: 0.02 },
  },
  sun: {
    length: { median: 0.294, spread: 0.06 },
    depth: { median: 0.0577, spread: 0.64 },
    curvature: { median: 0.00772, spread: 0.0029 },
  },
};

export const MOUNT_AREA_DISTRIBUTIONS: Record<MountPlanet, Distribution> = {
  jupiter: { median: 0.0719, spread: 0.0078 },
  saturn: { median: 0.0452, spread: 0.0054 },
  sun: { median: 0.0767, spread: 0.0053 },
  mercury: { median: 0.0574, spread: 0.0058 },
  venus: { median: 0.228, spread: 0.016 },
  mars: { median: 0.0496, spread: 0.0086 },
  moon: { median: 0.119, spread: 0.012 },
};

export const FINGER_LENGTH_DISTRIBUTIONS: Record<Finger, Distribution> = {
  thumb: { median: 1.23, spread: 0.068 },
  index: { median: 1.03, spread: 0.026 },
  middle: { median: 1.13, spread: 0.019 },
  ring: { median: 1.04, spread: 0.016 },
  little: { median: 0.815, spread: 0.032 },
};

export const HAND_SHAPE_DISTRIBUTIONS: Record<
  'palmLengthRatio' | 'fingerLengthRatio',
  Distribution
> = {
  palmLengthRatio: { median: 1.16, spread: 0.069 },
  fingerLengthRatio: { median: 0.771, spread: 0.038 },
};
