import type { MountPlanet, PalmLineType } from './analysis-schemas.js';
import type { Distribution } from './grading.js';
import type { Finger } from './hand-anatomy.js';

// Printed by `npm run palm:calibrate`; see docs/palm-analysis.md for the photos.

export const LINE_DISTRIBUTIONS: Record<
  PalmLineType,
  Record<'length' | 'depth' | 'curvature', Distribution>
> = {
  heart: {
    length: { median: 0.73, spread: 0.1 },
    depth: { median: 1.68, spread: 0.43 },
    curvature: { median: 0.09, spread: 0.03 },
  },
  head: {
    length: { median: 0.819, spread: 0.094 },
    depth: { median: 1.48, spread: 0.45 },
    curvature: { median: 0.0865, spread: 0.029 },
  },
  life: {
    length: { median: 1.04, spread: 0.095 },
    depth: { median: 1.4, spread: 0.44 },
    curvature: { median: 0.176, spread: 0.026 },
  },
  fate: {
    length: { median: 0.515, spread: 0.18 },
    depth: { median: 1.25, spread: 0.29 },
    curvature: { median: 0.0419, spread: 0.022 },
  },
  sun: {
    length: { median: 0.29, spread: 0.047 },
    depth: { median: 1.46, spread: 0.2 },
    curvature: { median: 0.0288, spread: 0.0097 },
  },
};

export const MOUNT_AREA_DISTRIBUTIONS: Record<MountPlanet, Distribution> = {
  jupiter: { median: 0.0705, spread: 0.0088 },
  saturn: { median: 0.0458, spread: 0.0053 },
  sun: { median: 0.077, spread: 0.0068 },
  mercury: { median: 0.0558, spread: 0.0066 },
  venus: { median: 0.235, spread: 0.019 },
  mars: { median: 0.0466, spread: 0.0067 },
  moon: { median: 0.124, spread: 0.01 },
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
