const RADIANS_PER_DEGREE = Math.PI / 180;

export const ARCSECONDS_PER_DEGREE = 3600;

/** Returns the equivalent angle in [0, 360). */
export function normalizeDegrees(degrees: number): number {
  const remainder = degrees % 360;
  // The second modulo maps a tiny negative remainder, which rounds up to 360, to 0.
  return remainder < 0 ? (remainder + 360) % 360 : remainder;
}

/** Returns `degrees - referenceDegrees` the short way round, in [-180, 180). */
export function subtractAngles(degrees: number, referenceDegrees: number): number {
  return normalizeDegrees(degrees - referenceDegrees + 180) - 180;
}

/** Returns the distance between two angles, in [0, 180]. */
export function getSeparation(firstDegrees: number, secondDegrees: number): number {
  return Math.abs(subtractAngles(firstDegrees, secondDegrees));
}

export function toRadians(degrees: number): number {
  return degrees * RADIANS_PER_DEGREE;
}

export function toDegrees(radians: number): number {
  return radians / RADIANS_PER_DEGREE;
}
