import { createRange, getItem } from '../collections';
import { normalizeDegrees, subtractAngles, toDegrees, toRadians } from './angles';
import type { EarthOrientation } from './earth-orientation';

/** North and east are positive, in degrees. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** Ecliptic longitudes in [0, 360). */
export interface ChartAngles {
  ascendant: number;
  midheaven: number;
}

const PLACIDUS_TOLERANCE_RADIANS = 1e-10;
const PLACIDUS_MAX_ITERATIONS = 200;

/** Returns the longitude of the ecliptic point at `rightAscension`; both inputs are radians. */
function getEclipticLongitude(rightAscension: number, obliquity: number): number {
  const y = Math.sin(rightAscension);
  const x = Math.cos(rightAscension) * Math.cos(obliquity);
  return normalizeDegrees(toDegrees(Math.atan2(y, x)));
}

export function computeTropicalAngles(
  orientation: EarthOrientation,
  coordinates: Coordinates,
): ChartAngles {
  const localSiderealTime = toRadians(orientation.siderealTime + coordinates.longitude);
  const obliquity = toRadians(orientation.obliquity);
  const midheaven = getEclipticLongitude(localSiderealTime, obliquity);
  const horizonLongitude = toDegrees(
    Math.atan2(
      Math.cos(localSiderealTime),
      -Math.sin(localSiderealTime) * Math.cos(obliquity) -
        Math.tan(toRadians(coordinates.latitude)) * Math.sin(obliquity),
    ),
  );
  // Inside the polar circles the formula can give the setting point, west of the meridian.
  const isSettingPoint = subtractAngles(horizonLongitude, midheaven) < 0;
  return { ascendant: normalizeDegrees(horizonLongitude + (isSettingPoint ? 180 : 0)), midheaven };
}

export function computeSiderealAngles(
  orientation: EarthOrientation,
  coordinates: Coordinates,
): ChartAngles {
  const { ascendant, midheaven } = computeTropicalAngles(orientation, coordinates);
  return {
    ascendant: normalizeDegrees(ascendant - orientation.ayanamsa),
    midheaven: normalizeDegrees(midheaven - orientation.ayanamsa),
  };
}

/** Expands the longitudes of houses 10 to 3, the eastern half, to those of houses 1 to 12. */
function completeHouses(easternLongitudes: number[]): number[] {
  const longitudes = [
    ...easternLongitudes,
    ...easternLongitudes.map((longitude) => longitude + 180),
  ];
  return createRange(12).map((index) => normalizeDegrees(getItem(longitudes, (index + 3) % 12)));
}

/** Returns the middle and the starting boundary of each Sripati house, from house 1. */
export function computeSripatiHouses({ ascendant, midheaven }: ChartAngles): {
  midpoints: number[];
  boundaries: number[];
} {
  const upperSpan = normalizeDegrees(ascendant - midheaven) / 3;
  const lowerSpan = 60 - upperSpan;
  const midpoints = completeHouses([
    ...createRange(3).map((step) => midheaven + step * upperSpan),
    ...createRange(3).map((step) => ascendant + step * lowerSpan),
  ]);
  const boundaries = midpoints.map((midpoint, index) => {
    const previousMidpoint = getItem(midpoints, (index + 11) % 12);
    return normalizeDegrees(midpoint - normalizeDegrees(midpoint - previousMidpoint) / 2);
  });
  return { midpoints, boundaries };
}

/**
 * Returns the tropical Placidus cusps from house 1, or null inside the polar circles, where part
 * of the ecliptic never rises and the system is undefined.
 */
export function computePlacidusCusps(
  orientation: EarthOrientation,
  coordinates: Coordinates,
): number[] | null {
  if (Math.abs(coordinates.latitude) >= 90 - orientation.obliquity) return null;

  const localSiderealTime = toRadians(orientation.siderealTime + coordinates.longitude);
  const obliquity = toRadians(orientation.obliquity);
  const tangentProduct = Math.tan(toRadians(coordinates.latitude)) * Math.tan(obliquity);

  /** A cusp lies `offsetDegrees` east of the meridian, plus a share of its ascensional difference. */
  function findCusp(offsetDegrees: number, share: number): number {
    const equatorialCusp = localSiderealTime + toRadians(offsetDegrees);
    let rightAscension = equatorialCusp;
    for (let iteration = 0; iteration < PLACIDUS_MAX_ITERATIONS; iteration += 1) {
      const previous = rightAscension;
      rightAscension = equatorialCusp + share * Math.asin(Math.sin(previous) * tangentProduct);
      if (Math.abs(rightAscension - previous) < PLACIDUS_TOLERANCE_RADIANS) break;
    }
    return getEclipticLongitude(rightAscension, obliquity);
  }

  const { ascendant, midheaven } = computeTropicalAngles(orientation, coordinates);
  return completeHouses([
    midheaven,
    findCusp(30, 1 / 3),
    findCusp(60, 2 / 3),
    ascendant,
    findCusp(120, 2 / 3),
    findCusp(150, 1 / 3),
  ]);
}

/** Returns the index of the house that holds `longitude`; `cusps` are the houses' starts. */
export function findHouseIndex(longitude: number, cusps: readonly number[]): number {
  const distances = cusps.map((cusp) => normalizeDegrees(longitude - cusp));
  return distances.indexOf(Math.min(...distances));
}
