/** Apparent longitudes from the VSOP87, ELP/MPP02 and Meeus Pluto series of `astronomia`. */
import { createRequire } from 'node:module';

import { Moon } from 'astronomia/elp';
import { Planet } from 'astronomia/planetposition';
import { heliocentric as getPlutoPosition } from 'astronomia/pluto';
import {
  AstroTime,
  C_AUDAY,
  e_tilt,
  Ecliptic,
  RotateVector,
  Rotation_ECL_EQJ,
  Vector,
} from 'astronomy-engine';

import { ARCSECONDS_PER_DEGREE, normalizeDegrees } from '../../lib/astronomy/angles';
import { getMeanAyanamsa } from '../../lib/astronomy/ayanamsa';
import type { TabulatedBody } from '../../lib/astronomy/ephemeris';
import { J2000_JULIAN_DAY, SECONDS_PER_DAY } from '../../lib/astronomy/julian-day';

/** Rectangular coordinates in the ecliptic of J2000. */
interface Position {
  x: number;
  y: number;
  z: number;
}
type PositionFunction = (julianDayTt: number) => Position;

const MOON_LIGHT_TIME_DAYS = 1.282 / SECONDS_PER_DAY;

/** Loads by name, because the package's typings for its series and its classes disagree. */
function loadSeries<Series>(name: string): Series {
  return createRequire(__filename)(`astronomia/data/${name}`).default;
}

function toRectangular({ lon, lat, range }: { lon: number; lat: number; range: number }): Position {
  return {
    x: range * Math.cos(lat) * Math.cos(lon),
    y: range * Math.cos(lat) * Math.sin(lon),
    z: range * Math.sin(lat),
  };
}

function createHeliocentricFunction(planetName: string): PositionFunction {
  const planet = new Planet(loadSeries(`vsop87B${planetName}`));
  return (julianDayTt) => toRectangular(planet.position2000(julianDayTt));
}

const getEarthPosition = createHeliocentricFunction('earth');

/** Retards both the body and the Earth by the light time, which accounts for aberration too. */
function createApparentFunction(getHeliocentricPosition: PositionFunction): PositionFunction {
  function getGeocentricPosition(julianDayTt: number): Position {
    const body = getHeliocentricPosition(julianDayTt);
    const earth = getEarthPosition(julianDayTt);
    return { x: body.x - earth.x, y: body.y - earth.y, z: body.z - earth.z };
  }
  return (julianDayTt) => {
    const { x, y, z } = getGeocentricPosition(julianDayTt);
    return getGeocentricPosition(julianDayTt - Math.hypot(x, y, z) / C_AUDAY);
  };
}

const moon = new Moon(loadSeries('elpMppDe'));

const APPARENT_FUNCTIONS: Record<TabulatedBody, PositionFunction> = {
  sun: createApparentFunction(() => ({ x: 0, y: 0, z: 0 })),
  moon: (julianDayTt) => moon.positionXYZ(julianDayTt - MOON_LIGHT_TIME_DAYS),
  mercury: createApparentFunction(createHeliocentricFunction('mercury')),
  venus: createApparentFunction(createHeliocentricFunction('venus')),
  mars: createApparentFunction(createHeliocentricFunction('mars')),
  jupiter: createApparentFunction(createHeliocentricFunction('jupiter')),
  saturn: createApparentFunction(createHeliocentricFunction('saturn')),
  uranus: createApparentFunction(createHeliocentricFunction('uranus')),
  neptune: createApparentFunction(createHeliocentricFunction('neptune')),
  pluto: createApparentFunction((julianDayTt) => toRectangular(getPlutoPosition(julianDayTt))),
};

/** Returns the apparent geocentric Lahiri longitude of `body`, in degrees. */
export function computeSeriesLongitude(body: TabulatedBody, julianDayTt: number): number {
  const time = AstroTime.FromTerrestrialTime(julianDayTt - J2000_JULIAN_DAY);
  const { x, y, z } = APPARENT_FUNCTIONS[body](julianDayTt);
  const trueLongitude = Ecliptic(RotateVector(Rotation_ECL_EQJ(), new Vector(x, y, z, time))).elon;
  const nutation = e_tilt(time).dpsi / ARCSECONDS_PER_DEGREE;
  return normalizeDegrees(trueLongitude - nutation - getMeanAyanamsa(julianDayTt));
}
