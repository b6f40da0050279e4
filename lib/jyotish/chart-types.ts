import type { GeoLocation } from '../geo/location';
import type { House, Planet } from './zodiac';

export interface BirthDetails extends GeoLocation {
  /** Local civil date, `YYYY-MM-DD`. */
  birthDate: string;
  /** Local clock time, `HH:mm`; null when unknown, which is calculated as 12:00. */
  birthTime: string | null;
  /** Selects one reading of a skipped or repeated time, or overrides the zone's offset. */
  utcOffsetMinutes?: number;
}

export type Dignity =
  'exalted' | 'debilitated' | 'moolatrikona' | 'own' | 'friend' | 'neutral' | 'enemy';

/** A sidereal (Lahiri) longitude in [0, 360) with the divisions that contain it. */
export interface ZodiacPosition {
  longitude: number;
  signIndex: number;
  nakshatraIndex: number;
  pada: number;
}

export interface PlanetPosition extends ZodiacPosition {
  body: Planet;
  /** Whole-sign house from the ascendant; null when the birth time is unknown. */
  house: House | null;
  /** Degrees per day; negative when retrograde. */
  dailySpeed: number;
  isRetrograde: boolean;
  isCombust: boolean;
  /** The planet has the same sign in D1 and D9. */
  isVargottama: boolean;
  /** Null for Rahu and Ketu outside their signs of exaltation and debilitation. */
  dignity: Dignity | null;
}

export interface BirthChart {
  details: BirthDetails;
  instant: Date;
  /** The offset that was applied; fractional for some zones before 1972. */
  utcOffsetMinutes: number;
  /** Lahiri ayanamsa in degrees, including nutation. */
  ayanamsa: number;
  /** Null when the birth time is unknown, as is `midheavenLongitude`. */
  ascendant: ZodiacPosition | null;
  midheavenLongitude: number | null;
  /** In the order of `PLANETS`. */
  planets: PlanetPosition[];
}

export type ChartKind = 'd1' | 'd9' | 'd10' | 'chalit' | 'moon';

export interface DiagramPlacement {
  body: Planet | 'ascendant';
  house: House;
  /** Degrees in [0, 30): within the divisional sign for D9 and D10, else within the D1 sign. */
  degreeInSign: number;
  isRetrograde: boolean;
  isCombust: boolean;
  isExalted: boolean;
  isDebilitated: boolean;
  isVargottama: boolean;
  /** True for a transiting planet that is drawn over the birth chart. */
  isTransit: boolean;
}

/** What one square chart shows, in either style. */
export interface ChartDiagram {
  /** The sign in house 1; the following houses take the following signs. */
  firstSignIndex: number;
  /** What defines house 1. */
  reference: 'ascendant' | 'moon';
  placements: DiagramPlacement[];
}

export type { Interval } from '../panchang/span';

export type Gender = 'male' | 'female' | 'other';
