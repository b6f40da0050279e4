import { FRAME_SIZE } from './palm-frame.js';
import { computeQuantile } from './statistics.js';

export const ORIENTATION_COUNT = 16;
export const FRAME_PIXEL_COUNT = FRAME_SIZE * FRAME_SIZE;

const CREASE_SIGMAS = [1.5, 2.5];
const SMOOTHING_SIGMA = 5;
const EDGE_PENALTY = 0.6;
const BLACK_LEVEL = 0.03;
/** The part of the frame that shows skin on any palm. */
const TEXTURE_BOUNDS = { left: 120, right: 290, top: 110, bottom: 320 };

/**
 * How much each frame pixel looks like a crease running in each orientation, in multiples of the
 * palm's own texture. The index is `orientation * FRAME_PIXEL_COUNT + y * FRAME_SIZE + x`.
 */
export type CreaseMap = Float32Array;

interface Derivatives {
  x: Float32Array;
  y: Float32Array;
  xx: Float32Array;
  xy: Float32Array;
  yy: Float32Array;
}

export function getOrientationIndex(dx: number, dy: number): number {
  const index = Math.round((Math.atan2(dy, dx) / Math.PI) * ORIENTATION_COUNT);
  return (index + ORIENTATION_COUNT) % ORIENTATION_COUNT;
}

function convolveImage(image: Float32Array, kernel: Float32Array, stride: number): Float32Array {
  const margin = ((kernel.length - 1) / 2) * stride;
  const output = new Float32Array(image.length).fill(NaN);
  for (let index = margin; index < image.length - margin; index++) {
    let sum = 0;
    for (let tap = 0; tap < kernel.length; tap++) {
      sum += (kernel[tap] ?? 0) * (image[index - margin + tap * stride] ?? 0);
    }
    output[index] = sum;
  }
  return output;
}

function blurImage(image: Float32Array, sigma: number): Float32Array {
  const radius = Math.ceil(2.5 * sigma);
  const weights = Float32Array.from({ length: 2 * radius + 1 }, (_, tap) =>
    Math.exp(-((tap - radius) ** 2) / (2 * sigma * sigma)),
  );
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  const kernel = weights.map((weight) => weight / totalWeight);
  return convolveImage(convolveImage(image, kernel, 1), kernel, FRAME_SIZE);
}

/** Scale-normalised Gaussian derivatives; 0 wherever the kernel reaches outside the photo. */
function computeDerivatives(image: Float32Array, sigma: number): Derivatives {
  const blurred = blurImage(image, sigma);
  const createChannel = () => new Float32Array(FRAME_PIXEL_COUNT);
  const [x, y, xx, xy, yy] = [
    createChannel(),
    createChannel(),
    createChannel(),
    createChannel(),
    createChannel(),
  ];
  const firstScale = sigma / 2;
  const secondScale = sigma * sigma;
  for (let index = FRAME_SIZE + 1; index < FRAME_PIXEL_COUNT - FRAME_SIZE - 1; index++) {
    const center = blurred[index] ?? 0;
    const left = blurred[index - 1] ?? 0;
    const right = blurred[index + 1] ?? 0;
    const above = blurred[index - FRAME_SIZE] ?? 0;
    const below = blurred[index + FRAME_SIZE] ?? 0;
    const diagonalDifference =
      (blurred[index + FRAME_SIZE + 1] ?? 0) +
      (blurred[index - FRAME_SIZE - 1] ?? 0) -
      (blurred[index + FRAME_SIZE - 1] ?? 0) -
      (blurred[index - FRAME_SIZE + 1] ?? 0);
    if (Number.isNaN(diagonalDifference)) continue;
    x[index] = firstScale * (right - left);
    y[index] = firstScale * (below - above);
    xx[index] = secondScale * (left + right - 2 * center);
    yy[index] = secondScale * (above + below - 2 * center);
    xy[index] = (secondScale * diagonalDifference) / 4;
  }
  return { x, y, xx, xy, yy };
}

/** Raises `response` to the valley strength across `angle`. A step edge is not a valley. */
function accumulateValleyResponse(response: Float32Array, derivatives: Derivatives, angle: number) {
  const { x, y, xx, xy, yy } = derivatives;
  const normalX = -Math.sin(angle);
  const normalY = Math.cos(angle);
  for (let index = 0; index < FRAME_PIXEL_COUNT; index++) {
    const curvature =
      normalX * normalX * (xx[index] ?? 0) +
      2 * normalX * normalY * (xy[index] ?? 0) +
      normalY * normalY * (yy[index] ?? 0);
    const gradient = normalX * (x[index] ?? 0) + normalY * (y[index] ?? 0);
    response[index] = Math.max(response[index] ?? 0, curvature - EDGE_PENALTY * Math.abs(gradient));
  }
}

/** A forward and a backward exponential filter along `angle`, in place. */
function smoothAlongAngle(response: Float32Array, angle: number): void {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const isHorizontal = Math.abs(cosine) > Math.abs(sine);
  const majorStride = isHorizontal ? 1 : FRAME_SIZE;
  const shear = isHorizontal ? sine / cosine : cosine / sine;
  const minorStride = (isHorizontal ? FRAME_SIZE : 1) * Math.sign(shear);
  const decay = Math.exp((-Math.SQRT2 * Math.hypot(1, shear)) / SMOOTHING_SIGMA);
  const diagonalWeight = decay * Math.abs(shear);
  const straightWeight = decay - diagonalWeight;
  for (const direction of [1, -1]) {
    const straightOffset = -direction * majorStride;
    const diagonalOffset = straightOffset - direction * minorStride;
    for (let step = 1; step < FRAME_SIZE - 1; step++) {
      const lineStart = (direction > 0 ? step : FRAME_SIZE - 1 - step) * majorStride;
      for (let position = 1; position < FRAME_SIZE - 1; position++) {
        const index = lineStart + position * (isHorizontal ? FRAME_SIZE : 1);
        response[index] =
          (1 - decay) * (response[index] ?? 0) +
          straightWeight * (response[index + straightOffset] ?? 0) +
          diagonalWeight * (response[index + diagonalOffset] ?? 0);
      }
    }
  }
}

function measureTexture(responses: CreaseMap): number {
  const samples: number[] = [];
  for (let y = TEXTURE_BOUNDS.top; y < TEXTURE_BOUNDS.bottom; y += 2) {
    for (let x = TEXTURE_BOUNDS.left; x < TEXTURE_BOUNDS.right; x += 2) {
      let strongest = 0;
      for (let index = y * FRAME_SIZE + x; index < responses.length; index += FRAME_PIXEL_COUNT) {
        strongest = Math.max(strongest, responses[index] ?? 0);
      }
      samples.push(strongest);
    }
  }
  return computeQuantile(samples, 0.75);
}

/** `greenChannel` is the palm frame in [0, 1], with NaN outside the photo. */
export function computeCreaseMap(greenChannel: Float32Array): CreaseMap {
  // The logarithm makes a crease's contrast independent of the illumination.
  const logImage = greenChannel.map((value) => Math.log(value + BLACK_LEVEL));
  const scales = CREASE_SIGMAS.map((sigma) => computeDerivatives(logImage, sigma));
  const responses = new Float32Array(ORIENTATION_COUNT * FRAME_PIXEL_COUNT);
  for (let orientation = 0; orientation < ORIENTATION_COUNT; orientation++) {
    const angle = (orientation * Math.PI) / ORIENTATION_COUNT;
    const start = orientation * FRAME_PIXEL_COUNT;
    const response = responses.subarray(start, start + FRAME_PIXEL_COUNT);
    for (const derivatives of scales) accumulateValleyResponse(response, derivatives, angle);
    smoothAlongAngle(response, angle);
  }
  const scale = 1 / Math.max(measureTexture(responses), 0.001);
  for (let index = 0; index < responses.length; index++) {
    responses[index] = (responses[index] ?? 0) * scale;
  }
  return responses;
}
