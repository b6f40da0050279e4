/** The filters work on single-channel square images of this size. */
export const MAP_SIZE = 240;
export const MAP_PIXEL_COUNT = MAP_SIZE * MAP_SIZE;

/** In map pixels: the scale across a crease, and the smoothing along it. */
const CREASE_SIGMA = 1.3;
const SMOOTHING_SIGMA = 4.5;
const EDGE_PENALTY = 0.4;

interface Derivatives {
  x: Float32Array;
  y: Float32Array;
  xx: Float32Array;
  xy: Float32Array;
  yy: Float32Array;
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
  return convolveImage(convolveImage(image, kernel, 1), kernel, MAP_SIZE);
}

/** Scale-normalised Gaussian derivatives; 0 wherever the kernel reaches outside the photo. */
export function computeDerivatives(image: Float32Array): Derivatives {
  const blurred = blurImage(image, CREASE_SIGMA);
  const x = new Float32Array(MAP_PIXEL_COUNT);
  const y = x.slice();
  const xx = x.slice();
  const xy = x.slice();
  const yy = x.slice();
  const firstScale = CREASE_SIGMA / 2;
  const secondScale = CREASE_SIGMA * CREASE_SIGMA;
  for (let index = MAP_SIZE + 1; index < MAP_PIXEL_COUNT - MAP_SIZE - 1; index++) {
    const center = blurred[index] ?? 0;
    const left = blurred[index - 1] ?? 0;
    const right = blurred[index + 1] ?? 0;
    const above = blurred[index - MAP_SIZE] ?? 0;
    const below = blurred[index + MAP_SIZE] ?? 0;
    const diagonalDifference =
      (blurred[index + MAP_SIZE + 1] ?? 0) +
      (blurred[index - MAP_SIZE - 1] ?? 0) -
      (blurred[index + MAP_SIZE - 1] ?? 0) -
      (blurred[index - MAP_SIZE + 1] ?? 0);
    if (Number.isNaN(diagonalDifference)) continue;
    x[index] = firstScale * (right - left);
    y[index] = firstScale * (below - above);
    xx[index] = secondScale * (left + right - 2 * center);
    yy[index] = secondScale * (above + below - 2 * center);
    xy[index] = (secondScale * diagonalDifference) / 4;
  }
  return { x, y, xx, xy, yy };
}

/**
 * Fills `response` with the strength of a dark valley that runs along `angle`: the second
 * derivative across it, less a penalty on the first, which is large at a shadow's edge.
 */
export function writeValleyResponse(
  response: Float32Array,
  derivatives: Derivatives,
  angle: number,
): void {
  const { x, y, xx, xy, yy } = derivatives;
  const normalX = -Math.sin(angle);
  const normalY = Math.cos(angle);
  const xxWeight = normalX * normalX;
  const xyWeight = 2 * normalX * normalY;
  const yyWeight = normalY * normalY;
  for (let index = 0; index < response.length; index++) {
    const curvature =
      xxWeight * (xx[index] ?? 0) + xyWeight * (xy[index] ?? 0) + yyWeight * (yy[index] ?? 0);
    const gradient = normalX * (x[index] ?? 0) + normalY * (y[index] ?? 0);
    const strength = curvature - EDGE_PENALTY * Math.abs(gradient);
    // Equals Math.max(0, strength) without a branch, which noise would make unpredictable.
    response[index] = (strength + Math.abs(strength)) / 2;
  }
}

/** One pass of an exponential filter that steps `majorStride` and drifts `shear` of `minorStride`. */
function smoothInDirection(
  response: Float32Array,
  majorStride: number,
  minorStride: number,
  shear: number,
): void {
  const decay = Math.exp((-Math.SQRT2 * Math.hypot(1, shear)) / SMOOTHING_SIGMA);
  const diagonalWeight = decay * shear;
  const straightWeight = decay - diagonalWeight;
  const ownWeight = 1 - decay;
  const corner =
    (majorStride < 0 ? -majorStride * (MAP_SIZE - 1) : 0) +
    (minorStride < 0 ? -minorStride * (MAP_SIZE - 1) : 0);
  for (let step = 1; step < MAP_SIZE; step++) {
    let index = corner + step * majorStride;
    let diagonal = response[index - majorStride] ?? 0;
    for (let position = 1; position < MAP_SIZE; position++) {
      index += minorStride;
      const straight = response[index - majorStride] ?? 0;
      response[index] =
        ownWeight * (response[index] ?? 0) + straightWeight * straight + diagonalWeight * diagonal;
      diagonal = straight;
    }
  }
}

/** Smooths forwards and backwards along `angle`, in place. `angle` is in [0, π). */
export function smoothAlongAngle(response: Float32Array, angle: number): void {
  const slope = Math.abs(Math.tan(angle));
  const xStride = angle < Math.PI / 2 ? 1 : -1;
  const majorStride = slope < 1 ? xStride : MAP_SIZE;
  const minorStride = slope < 1 ? MAP_SIZE : xStride;
  const shear = Math.min(slope, 1 / slope);
  smoothInDirection(response, majorStride, minorStride, shear);
  smoothInDirection(response, -majorStride, -minorStride, shear);
}
