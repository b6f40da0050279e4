/** About 0.01 s. */
const TOLERANCE_DAYS = 1e-7;
export const MAX_ITERATIONS = 100;

/**
 * Returns the Julian day in [start, end] at which `getValue` is zero, by the Illinois method.
 * The values at `start` and `end` must differ in sign.
 */
export function findRoot(
  getValue: (julianDay: number) => number,
  start: number,
  end: number,
): number {
  let bound = start;
  let boundValue = getValue(start);
  let estimate = end;
  let estimateValue = getValue(end);
  for (let iteration = 0; iteration < MAX_ITERATIONS && estimateValue !== 0; iteration += 1) {
    const step = (estimateValue * (bound - estimate)) / (estimateValue - boundValue);
    if (Math.abs(step) < TOLERANCE_DAYS) return estimate + step;
    const nextValue = getValue(estimate + step);
    if (nextValue * estimateValue < 0) {
      bound = estimate;
      boundValue = estimateValue;
    } else {
      boundValue /= 2;
    }
    estimate += step;
    estimateValue = nextValue;
  }
  return estimate;
}
