import { e_tilt, MakeTime, SiderealTime } from 'astronomy-engine';

import { ARCSECONDS_PER_DEGREE } from './angles';
import { getMeanAyanamsa } from './ayanamsa';
import { toTerrestrialTime } from './delta-t';
import { J2000_JULIAN_DAY } from './julian-day';

/** The sidereal time gains this many degrees in one solar day. */
export const SIDEREAL_DEGREES_PER_DAY = 360.98564736629;

/** All values are in degrees and include nutation. */
export interface EarthOrientation {
  obliquity: number;
  /** Greenwich apparent sidereal time, in [0, 360). */
  siderealTime: number;
  /** The Lahiri ayanamsa: tropical longitude minus sidereal longitude. */
  ayanamsa: number;
}

export function getEarthOrientation(julianDayUt: number): EarthOrientation {
  const time = MakeTime(julianDayUt - J2000_JULIAN_DAY);
  const { dpsi, tobl } = e_tilt(time);
  return {
    obliquity: tobl,
    siderealTime: SiderealTime(time) * 15,
    ayanamsa: getMeanAyanamsa(toTerrestrialTime(julianDayUt)) + dpsi / ARCSECONDS_PER_DEGREE,
  };
}
