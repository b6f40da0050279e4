/** Rising and setting of the upper limb, at sea level, with standard refraction. */
import { EclipticGeoMoon, KM_PER_AU } from 'astronomy-engine';

import { subtractAngles, toDegrees, toRadians } from './angles';
import { getEarthOrientation, SIDEREAL_DEGREES_PER_DAY } from './earth-orientation';
import { getSiderealLongitude, getSiderealMotion } from './ephemeris';
import type { Coordinates } from './houses';
import { J2000_JULIAN_DAY } from './julian-day';
import { findRoot } from './root-finding';

/** At 1013.25 hPa and 15 °C. */
const HORIZON_REFRACTION_DEGREES = 33.6 / 60;
const SUN_MEAN_SEMIDIAMETER_DEGREES = 959.63 / 3600;
const SUN_PARALLAX_DEGREES = 8.79 / 3600;
const SUN_MEAN_DAILY_SPEED = 0.9856;
const EARTH_RADIUS_KM = 6378.14;
const MOON_RADIUS_KM = 1737.4;
const MOONRISE_STEPS_PER_DAY = 24;

/** Julian days UT. `sunrise` and `sunset` are null when the Sun does not cross the horizon. */
export interface SunEvents {
  sunrise: number | null;
  solarNoon: number;
  sunset: number | null;
  isSunUpAtNoon: boolean;
}

/** Converts ecliptic positions to the local sky, within about a day of `epochJulianDay`. */
function createLocalSky(epochJulianDay: number, coordinates: Coordinates) {
  const { obliquity, siderealTime, ayanamsa } = getEarthOrientation(epochJulianDay);
  const sinObliquity = Math.sin(toRadians(obliquity));
  const cosObliquity = Math.cos(toRadians(obliquity));
  const sinLatitude = Math.sin(toRadians(coordinates.latitude));
  const cosLatitude = Math.cos(toRadians(coordinates.latitude));
  const epochSiderealTime = siderealTime + coordinates.longitude;

  return {
    /** Returns the hour angle in degrees, at the epoch, of a point on the ecliptic. */
    getHourAngle(siderealLongitude: number): number {
      const longitude = toRadians(siderealLongitude + ayanamsa);
      const rightAscension = Math.atan2(Math.sin(longitude) * cosObliquity, Math.cos(longitude));
      return subtractAngles(epochSiderealTime, toDegrees(rightAscension));
    },

    /** Returns the sine of the geocentric altitude. `eclipticLatitude` is in degrees. */
    getSinAltitude(
      julianDayUt: number,
      siderealLongitude: number,
      eclipticLatitude: number,
    ): number {
      const longitude = toRadians(siderealLongitude + ayanamsa);
      const latitude = toRadians(eclipticLatitude);
      const localSiderealTime = toRadians(
        epochSiderealTime + (julianDayUt - epochJulianDay) * SIDEREAL_DEGREES_PER_DAY,
      );
      const x = Math.cos(latitude) * Math.cos(longitude);
      const eclipticY = Math.cos(latitude) * Math.sin(longitude);
      const eclipticZ = Math.sin(latitude);
      const y = eclipticY * cosObliquity - eclipticZ * sinObliquity;
      const z = eclipticY * sinObliquity + eclipticZ * cosObliquity;
      return (
        sinLatitude * z +
        cosLatitude * (x * Math.cos(localSiderealTime) + y * Math.sin(localSiderealTime))
      );
    },
  };
}

/** Returns the solar noon nearest to `julianDayUt`, the sunrise before it and the sunset after. */
export function findSunEvents(julianDayUt: number, coordinates: Coordinates): SunEvents {
  const sky = createLocalSky(julianDayUt, coordinates);
  // Within a day, the Sun departs from uniform motion by about 1″.
  const { longitude, dailySpeed } = getSiderealMotion('sun', julianDayUt);
  // By Kepler's second law, the apparent size grows with the square root of the angular speed.
  const semidiameter = SUN_MEAN_SEMIDIAMETER_DEGREES * Math.sqrt(dailySpeed / SUN_MEAN_DAILY_SPEED);
  const sinHorizon = Math.sin(
    toRadians(SUN_PARALLAX_DEGREES - HORIZON_REFRACTION_DEGREES - semidiameter),
  );
  const getElevation = (time: number) =>
    sky.getSinAltitude(time, longitude + dailySpeed * (time - julianDayUt), 0) - sinHorizon;

  const solarNoon = julianDayUt - sky.getHourAngle(longitude) / 360;
  const isSunUpAtNoon = getElevation(solarNoon) > 0;
  const findCrossing = (solarMidnight: number) =>
    isSunUpAtNoon && getElevation(solarMidnight) < 0
      ? findRoot(getElevation, solarMidnight, solarNoon)
      : null;
  return {
    sunrise: findCrossing(solarNoon - 0.5),
    solarNoon,
    sunset: findCrossing(solarNoon + 0.5),
    isSunUpAtNoon,
  };
}

/** Returns the parabola through the values at -1, 0 and 1. */
function fitParabola(first: number, middle: number, last: number): (x: number) => number {
  return (x) => middle + (x * (last - first + x * (first + last - 2 * middle))) / 2;
}

/** Returns the first moonrise in a range of about a day, or null if it holds none. */
export function findMoonrise(
  startJulianDay: number,
  endJulianDay: number,
  coordinates: Coordinates,
): number | null {
  const dayCount = endJulianDay - startJulianDay;
  const middleJulianDay = startJulianDay + dayCount / 2;
  const sky = createLocalSky(middleJulianDay, coordinates);

  // The tables hold longitudes only. Latitude and distance change slowly enough to interpolate.
  const first = EclipticGeoMoon(startJulianDay - J2000_JULIAN_DAY);
  const middle = EclipticGeoMoon(middleJulianDay - J2000_JULIAN_DAY);
  const last = EclipticGeoMoon(endJulianDay - J2000_JULIAN_DAY);
  const getLatitude = fitParabola(first.lat, middle.lat, last.lat);
  const getDistanceAu = fitParabola(first.dist, middle.dist, last.dist);

  function getElevation(time: number): number {
    const x = (2 * (time - middleJulianDay)) / dayCount;
    const parallaxLessSemidiameter =
      (EARTH_RADIUS_KM - MOON_RADIUS_KM) / (getDistanceAu(x) * KM_PER_AU);
    const sinHorizon = Math.sin(parallaxLessSemidiameter - toRadians(HORIZON_REFRACTION_DEGREES));
    return (
      sky.getSinAltitude(time, getSiderealLongitude('moon', time), getLatitude(x)) - sinHorizon
    );
  }

  let time = startJulianDay;
  let wasBelowHorizon = getElevation(time) < 0;
  while (time < endJulianDay) {
    const nextTime = Math.min(time + 1 / MOONRISE_STEPS_PER_DAY, endJulianDay);
    const isBelowHorizon = getElevation(nextTime) < 0;
    if (wasBelowHorizon && !isBelowHorizon) return findRoot(getElevation, time, nextTime);
    time = nextTime;
    wasBelowHorizon = isBelowHorizon;
  }
  return null;
}
