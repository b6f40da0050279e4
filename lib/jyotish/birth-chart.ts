import { getEarthOrientation } from '../astronomy/earth-orientation';
import { computeSiderealAngles } from '../astronomy/houses';
import { toJulianDay } from '../astronomy/julian-day';
import type { GeoLocation } from '../geo/location';
import {
  getUtcOffsetMinutes,
  toInstant,
  toLocalDateTime,
  type OffsetInstant,
} from '../geo/time-zone';
import type { BirthChart, BirthDetails } from './chart-types';
import { computePlanetPositions, createZodiacPosition } from './positions';

const UNKNOWN_BIRTH_TIME = '12:00';

function assertCoordinates({ latitude, longitude }: GeoLocation): void {
  if (!(Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180)) {
    throw new RangeError('latitude must be in [-90, 90] and longitude in [-180, 180]');
  }
}

function createChart(
  details: BirthDetails,
  { instant, utcOffsetMinutes }: OffsetInstant,
): BirthChart {
  assertCoordinates(details);
  const orientation = getEarthOrientation(toJulianDay(instant));
  const angles = details.birthTime === null ? null : computeSiderealAngles(orientation, details);
  const ascendant = angles && createZodiacPosition(angles.ascendant);
  return {
    details,
    instant,
    utcOffsetMinutes,
    ayanamsa: orientation.ayanamsa,
    ascendant,
    midheavenLongitude: angles && angles.midheaven,
    planets: computePlanetPositions(instant, ascendant && ascendant.signIndex),
  };
}

export function computeBirthChart(details: BirthDetails): BirthChart {
  const { birthDate, birthTime, tzName, utcOffsetMinutes } = details;
  const time = birthTime ?? UNKNOWN_BIRTH_TIME;
  return createChart(details, toInstant({ date: birthDate, time, tzName, utcOffsetMinutes }));
}

/** Returns the chart of an exact instant, such as the moment of a Prashna question. */
export function computeChartAtInstant(instant: Date, location: GeoLocation): BirthChart {
  const { tzName, latitude, longitude } = location;
  const { date, time } = toLocalDateTime(instant, tzName);
  const utcOffsetMinutes = getUtcOffsetMinutes(instant, tzName);
  return createChart(
    { birthDate: date, birthTime: time, tzName, latitude, longitude },
    { instant, utcOffsetMinutes },
  );
}
