import { toRadians } from '@/lib/astronomy/angles';

/** Returns the lit share of the disc, 0 to 1. `phaseAngle` is 0° at new Moon and 180° at full. */
export function getLitFraction(phaseAngle: number): number {
  return (1 - Math.cos(toRadians(phaseAngle))) / 2;
}

/**
 * Returns the SVG path of the lit part of a disc centred on the origin: half of the limb, then the
 * terminator. A waxing Moon is lit on the right in the north and on the left in the south.
 */
export function getLitPath(phaseAngle: number, radius: number, latitude: number): string {
  const isLitOnRight = phaseAngle < 180 === latitude >= 0;
  const isGibbous = getLitFraction(phaseAngle) > 0.5;
  const terminatorRadius = (radius * Math.abs(Math.cos(toRadians(phaseAngle)))).toFixed(2);
  const limbSweep = Number(isLitOnRight);
  const terminatorSweep = Number(isLitOnRight === isGibbous);
  return [
    `M0 ${-radius}`,
    `A${radius} ${radius} 0 0 ${limbSweep} 0 ${radius}`,
    `A${terminatorRadius} ${radius} 0 0 ${terminatorSweep} 0 ${-radius}Z`,
  ].join('');
}
