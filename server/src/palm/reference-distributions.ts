import type { MountPlanet, PalmLineType } from './analysis-schemas.js';
import type { Distribution } from './grading.js';
import type { Finger } from './hand-anatomy.js';

// Printed by `npm run calibrate:palm`; see docs/palm-analysis.md for the photos.

export const LINE_DISTRIBUTIONS: Record<
  PalmLineType,
  Record<'length' | 'depth' | 'curvature', Distribution>
> = {
  heart: {
    length: { median: 0.809, spread: 0.08 },
    depth: { median: 0.0604, spread: 0.18 },
    curvature: { median: 0.0983, spread: 0.031 },
  },
  head: {
    length: { median: 0.833, spread: 0.11 },
    depth: { median: -0.0102, spread: 0.15 },
    curvature: { median: 0.0777, spread: 0.029 },
  },
  life: {
    length: { median: 0.996, spread: 0.13 },
    depth: { median: -0.0489, spread: 0.2 },
    curvature: { median: 0.17, spread: 0.026 },
  },
  fate: {
    length: { median: 0.672, spread: 0.2 },
    depth: { median: -0.517, spread: 0.4 },
    curvature: { median: 0.0275, spread: 0.02 },
  },
  sun: {
    length: { median: 0.279, spread: 0.06 },
    depth: { median: -0.427, spread: 0.59 },
    curvature: { median: 0.00721, spread: 0.0064 },
  },
};

export const MOUNT_AREA_DISTRIBUTIONS: Record<MountPlanet, Distribution> = {
  jupiter: { median: 0.0723, spread: 0.0081 },
  saturn: { median: 0.0455, spread: 0.0055 },
  sun: { median: 0.077, spread: 0.0054 },
  mercury: { median: 0.0571, spread: 0.0059 },
  venus: { median: 0.229, spread: 0.017 },
  mars: { median: 0.0491, spread: 0.0083 },
  moon: { median: 0.12, spread: 0.011 },
};

export const FINGER_LENGTH_DISTRIBUTIONS: Record<Finger, Distribution> = {
  thumb: { median: 1.23, spread: 0.072 },
  index: { median: 1.02, spread: 0.026 },
  middle: { median: 1.12, spread: 0.019 },
  ring: { median: 1.04, spread: 0.016 },
  little: { median: 0.816, spread: 0.031 },
};

export const HAND_SHAPE_DISTRIBUTIONS: Record<
  'palmLengthRatio' | 'fingerLengthRatio',
  Distribution
> = {
  palmLengthRatio: { median: 1.17, spread: 0.078 },
  fingerLengthRatio: { median: 0.775, spread: 0.042 },
};
