import { MAP_PIXEL_COUNT } from '../src/palm/crease-filters.js';
import {
  type CreaseMap,
  getCreaseMapIndex,
  ORIENTATION_COUNT,
  RESPONSE_UNIT,
} from '../src/palm/crease-map.js';
import { listSegments, type Point, resamplePolyline } from '../src/palm/geometry.js';

/** A crease map that is 0 except along each crease, whose `points` are in the palm frame. */
export function createCreaseMap(creases: { points: Point[]; response: number }[]): CreaseMap {
  const creaseMap = new Uint8ClampedArray(ORIENTATION_COUNT * MAP_PIXEL_COUNT);
  for (const { points, response } of creases) {
    for (const [start, end] of listSegments(resamplePolyline(points, 0.5))) {
      creaseMap[getCreaseMapIndex(start, end, 0.5)] = response / RESPONSE_UNIT;
    }
  }
  return creaseMap;
}
