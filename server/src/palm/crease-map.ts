import {
  computeDerivatives,
  MAP_PIXEL_COUNT,
  MAP_SIZE,
  smoothAlongAngle,
  writeValleyResponse,
} from './crease-filters.js';
import {
  type AffineTransform,
  interpolatePoints,
  listSegments,
  type Point,
  resamplePolyline,
  transformPoint,
} from './geometry.js';
import type { DecodedPhoto } from './photo.js';
import { warpGreen } from './photo-warp.js';
import { clampValue, computeQuantile } from './statistics.js';

export const ORIENTATION_COUNT = 16;
/** The palm frame's x and y at the map's top left corner. */
const MAP_ORIGIN = 48;
/** Map pixels per frame pixel. A finer map costs more time and finds no more creases. */
export const MAP_SCALE = 0.75;
/** Keeps the logarithm from amplifying sensor noise in black areas. */
const BLACK_LEVEL = 0.015;
/** The centre of the palm in map pixels, clear of the outline and the thumb's wrinkles. */
const TEXTURE_BOUNDS = { left: 69, right: 182, top: 46, bottom: 189 };
const TEXTURE_QUANTILE = 0.75;
/** Keeps the rounding noise of a featureless palm from being scaled up into creases. */
const MIN_TEXTURE = 0.001;
/** In map pixels. */
const SUPPRESSION_RADIUS = 4;
const NEIGHBOR_OFFSETS = [0, -1, 1, -MAP_SIZE, MAP_SIZE];

/**
 * How much each pixel of the palm frame looks like a crease running in each orientation, in
 * multiples of the palm's own texture. `getCreaseMapIndex` defines the layout. The tracer copies
 * the map often, so a response is stored in one byte, in units of `RESPONSE_UNIT`.
 */
export type CreaseMap = Uint8ClampedArray;
export const RESPONSE_UNIT = 1 / 10;

/** The index of the point at `fraction` of a segment of the palm frame, in its orientation. */
export function getCreaseMapIndex(start: Point, end: Point, fraction: number): number {
  const [x, y] = interpolatePoints(start, end, fraction);
  const halfTurns = Math.atan2(end[1] - start[1], end[0] - start[0]) / Math.PI;
  const orientation = Math.round((halfTurns + 1) * ORIENTATION_COUNT) % ORIENTATION_COUNT;
  const toPixel = (value: number) =>
    clampValue(Math.floor((value - MAP_ORIGIN) * MAP_SCALE), 0, MAP_SIZE - 1);
  return orientation * MAP_PIXEL_COUNT + toPixel(y) * MAP_SIZE + toPixel(x);
}

function measureTexture(responses: Float32Array): number {
  const samples: number[] = [];
  for (let y = TEXTURE_BOUNDS.top; y < TEXTURE_BOUNDS.bottom; y += 2) {
    for (let x = TEXTURE_BOUNDS.left; x < TEXTURE_BOUNDS.right; x += 2) {
      let strongest = 0;
      for (let index = y * MAP_SIZE + x; index < responses.length; index += MAP_PIXEL_COUNT) {
        strongest = Math.max(strongest, responses[index] ?? 0);
      }
      samples.push(strongest);
    }
  }
  return Math.max(computeQuantile(samples, TEXTURE_QUANTILE), MIN_TEXTURE);
}

function quantizeResponses(responses: Float32Array, texture: number): CreaseMap {
  const scale = 1 / (texture * RESPONSE_UNIT);
  const creaseMap = new Uint8ClampedArray(responses.length);
  for (let index = 0; index < responses.length; index++) {
    creaseMap[index] = (responses[index] ?? 0) * scale;
  }
  return creaseMap;
}

/** Makes a crease's contrast independent of the illumination, in place. */
function applyLogarithm(image: Float32Array): void {
  for (let index = 0; index < image.length; index++) {
    image[index] = Math.log((image[index] ?? 0) + BLACK_LEVEL);
  }
}

export function computeCreaseMap(photo: DecodedPhoto, frameToPhoto: AffineTransform): CreaseMap {
  const scaleAxis = ([x, y]: Point): Point => [x / MAP_SCALE, y / MAP_SCALE];
  const mapToPhoto = {
    origin: transformPoint(frameToPhoto, [MAP_ORIGIN, MAP_ORIGIN]),
    xAxis: scaleAxis(frameToPhoto.xAxis),
    yAxis: scaleAxis(frameToPhoto.yAxis),
  };
  const green = warpGreen(photo, mapToPhoto, MAP_SIZE);
  applyLogarithm(green);
  const derivatives = computeDerivatives(green);
  const responses = new Float32Array(ORIENTATION_COUNT * MAP_PIXEL_COUNT);
  for (let orientation = 0; orientation < ORIENTATION_COUNT; orientation++) {
    const angle = (orientation * Math.PI) / ORIENTATION_COUNT;
    const start = orientation * MAP_PIXEL_COUNT;
    const response = responses.subarray(start, start + MAP_PIXEL_COUNT);
    writeValleyResponse(response, derivatives, angle);
    smoothAlongAngle(response, angle);
  }
  return quantizeResponses(responses, measureTexture(responses));
}

/** The strongest response within one map pixel of the middle of each segment of `polyline`. */
export function sampleCreaseMap(creaseMap: CreaseMap, polyline: readonly Point[]): number[] {
  return listSegments(polyline).map(([start, end]) => {
    const index = getCreaseMapIndex(start, end, 0.5);
    return (
      RESPONSE_UNIT * Math.max(...NEIGHBOR_OFFSETS.map((offset) => creaseMap[index + offset] ?? 0))
    );
  });
}

function limitDisk(creaseMap: CreaseMap, centerIndex: number, limit: number): void {
  for (let row = -SUPPRESSION_RADIUS; row <= SUPPRESSION_RADIUS; row++) {
    const halfWidth = Math.floor(Math.sqrt(SUPPRESSION_RADIUS ** 2 - row ** 2));
    const rowCenter = centerIndex + row * MAP_SIZE;
    for (let index = rowCenter - halfWidth; index <= rowCenter + halfWidth; index++) {
      creaseMap[index] = Math.min(creaseMap[index] ?? 0, limit);
    }
  }
}

/**
 * Returns a copy of `creaseMap` whose responses along `polyline` are at most `getLimit(point)`.
 * Only the nearest three orientations change, so another line can still cross this one.
 */
export function suppressCrease(
  creaseMap: CreaseMap,
  polyline: readonly Point[],
  getLimit: (point: Point) => number,
): CreaseMap {
  const suppressed = creaseMap.slice();
  for (const [start, end] of listSegments(resamplePolyline(polyline, 3))) {
    const index = getCreaseMapIndex(start, end, 0.5);
    const limit = Math.round(getLimit(start) / RESPONSE_UNIT);
    for (const turn of [ORIENTATION_COUNT - 1, 0, 1]) {
      limitDisk(suppressed, (index + turn * MAP_PIXEL_COUNT) % suppressed.length, limit);
    }
  }
  return suppressed;
}
