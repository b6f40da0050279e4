import { subtractAngles } from '../../lib/astronomy/angles';
import { createRange } from '../../lib/collections';

/**
 * Returns the Chebyshev coefficients, degree 0 first, that interpolate an angle on [-1, 1].
 * The angle must move less than 180° between neighbouring nodes.
 */
export function fitAngle(getAngle: (x: number) => number, degree: number): number[] {
  const nodeCount = degree + 1;
  let unwrappedAngle: number | undefined;
  const samples = createRange(nodeCount).map((nodeIndex) => {
    const phase = (Math.PI * (nodeIndex + 0.5)) / nodeCount;
    const angle = getAngle(Math.cos(phase));
    unwrappedAngle ??= angle;
    unwrappedAngle += subtractAngles(angle, unwrappedAngle);
    return { phase, angle: unwrappedAngle };
  });
  return createRange(nodeCount).map((order) => {
    const sum = samples.reduce(
      (total, { phase, angle }) => total + angle * Math.cos(order * phase),
      0,
    );
    return ((order === 0 ? 1 : 2) * sum) / nodeCount;
  });
}
