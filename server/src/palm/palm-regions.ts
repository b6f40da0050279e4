import type { MountPlanet, PalmRegion } from './analysis-schemas.js';
import { computeDistance, type Point } from './geometry.js';

/** In the palm frame. Mars is the upper mount, on the outer edge between heart and head lines. */
export const MOUNT_CENTERS: Record<MountPlanet, Point> = {
  jupiter: [130, 88],
  saturn: [194, 88],
  sun: [248, 110],
  mercury: [300, 146],
  venus: [125, 275],
  mars: [292, 220],
  moon: [268, 280],
};

/** A point belongs to the region of the nearest seed. */
const REGION_SEEDS: [PalmRegion, Point][] = [
  ['jupiter', MOUNT_CENTERS.jupiter],
  ['jupiter', [145, 112]],
  ['betweenJupiterAndSaturn', [162, 76]],
  ['saturn', MOUNT_CENTERS.saturn],
  ['saturn', [190, 120]],
  ['sun', MOUNT_CENTERS.sun],
  ['mercury', MOUNT_CENTERS.mercury],
  ['mercury', [330, 190]],
  ['betweenThumbAndIndex', [95, 126]],
  ['betweenThumbAndIndex', [125, 145]],
  ['palmCenter', [195, 160]],
  ['palmCenter', [225, 200]],
  ['palmCenter', [195, 245]],
  ['mars', MOUNT_CENTERS.mars],
  ['venus', MOUNT_CENTERS.venus],
  ['venus', [150, 330]],
  ['moon', MOUNT_CENTERS.moon],
  ['moon', [260, 325]],
  ['wrist', [200, 335]],
];

export function findPalmRegion(framePoint: Point): PalmRegion {
  const [region] = REGION_SEEDS.reduce((nearest, seed) =>
    computeDistance(framePoint, seed[1]) < computeDistance(framePoint, nearest[1]) ? seed : nearest,
  );
  return region;
}
