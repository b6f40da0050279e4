export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The nearest-rank quantile; 0 when `values` is empty. */
export function computeQuantile(values: ArrayLike<number>, fraction: number): number {
  return Float64Array.from(values).sort()[Math.round(fraction * (values.length - 1))] ?? 0;
}

export function computeSigmoid(value: number): number {
  return 1 / (1 + Math.exp(-value));
}

export function roundValue(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
