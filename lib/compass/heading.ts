import { normalizeDegrees, subtractAngles, toDegrees, toRadians } from '../astronomy/angles';

/** In the phone's axes on both platforms: x to the right, y to the top edge, z out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface SensorSample {
  /** In g. Face up and at rest, Android reports z = +1 and iOS reports z = −1. */
  acceleration: Vector;
  /** In microtesla. iOS reports a zero vector until its magnetometer is calibrated. */
  magneticField: Vector;
}

export interface HeadingReading {
  /** Degrees clockwise from magnetic north, in [0, 360); null when the sample gives no direction. */
  heading: number | null;
  /** The field is not the Earth's alone: metal is near, or the sensor is uncalibrated. */
  needsCalibration: boolean;
}

/** The Earth's field is 22 to 67 µT everywhere on its surface. */
const EARTH_FIELD_RANGE = { min: 20, max: 70 };
/** Below this horizontal field strength, in µT, the direction is noise. */
const MIN_HORIZONTAL_FIELD = 1;
/** Above this pitch the top edge points at the ceiling, so the back camera gives the heading. */
const UPRIGHT_PITCH_DEGREES = 70;
const SMOOTHING_FACTOR = 0.5;

function getCrossProduct(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

function getMagnitude({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}

function scaleVector({ x, y, z }: Vector, factor: number): Vector {
  return { x: x * factor, y: y * factor, z: z * factor };
}

/** Returns the tilt-compensated direction in which the phone points. */
export function computeHeading(
  { acceleration, magneticField }: SensorSample,
  platform: 'ios' | 'android',
): HeadingReading {
  const up = scaleVector(acceleration, (platform === 'ios' ? -1 : 1) / getMagnitude(acceleration));
  const east = getCrossProduct(magneticField, up);
  // The negated comparison also rejects the NaN that a zero acceleration produces.
  if (!(getMagnitude(east) >= MIN_HORIZONTAL_FIELD))
    return { heading: null, needsCalibration: true };

  const north = getCrossProduct(up, east);
  const isUpright = up.y > Math.sin(toRadians(UPRIGHT_PITCH_DEGREES));
  const radians = isUpright ? Math.atan2(-east.z, -north.z) : Math.atan2(east.y, north.y);
  const fieldStrength = getMagnitude(magneticField);
  return {
    heading: normalizeDegrees(toDegrees(radians)),
    needsCalibration:
      fieldStrength < EARTH_FIELD_RANGE.min || fieldStrength > EARTH_FIELD_RANGE.max,
  };
}

/**
 * Moves `previousAngle` part of the short way to `heading`. The result is not wrapped to
 * [0, 360), so a dial animated to it turns 1° from 359° to 360°, not 359° back to 0°.
 */
export function smoothHeading(previousAngle: number, heading: number): number {
  return previousAngle + SMOOTHING_FACTOR * subtractAngles(heading, previousAngle);
}
