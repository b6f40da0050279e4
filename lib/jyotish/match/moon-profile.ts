import type { ZodiacPosition } from '../chart-types';
import { getNaturalRelation, type NaturalRelation } from '../dignity';
import {
  getGana,
  getNadi,
  getVarna,
  getVashya,
  getYoni,
  type Gana,
  type Nadi,
  type Varna,
  type Vashya,
  type Yoni,
} from '../moon-attributes';
import { createZodiacPosition } from '../positions';
import { getHouse, getSignLord, type ClassicalPlanet, type House } from '../zodiac';

export const SIDES = ['bride', 'groom'] as const;
export type Side = (typeof SIDES)[number];
export type Couple<Value> = Record<Side, Value>;

/** Everything about one birth Moon that the kootas and poruthams compare. */
export interface MoonProfile extends ZodiacPosition {
  signLord: ClassicalPlanet;
  varna: Varna;
  vashya: Vashya;
  yoni: Yoni;
  gana: Gana;
  nadi: Nadi;
}

export type MoonPair = Couple<MoonProfile>;

/** Sidereal longitudes in [0, 360). */
export interface MoonLongitudes {
  groomMoonLongitude: number;
  brideMoonLongitude: number;
}

export function mapCouple<Value, Result>(
  couple: Couple<Value>,
  transform: (value: Value) => Result,
): Couple<Result> {
  return { bride: transform(couple.bride), groom: transform(couple.groom) };
}

export function createMoonProfile(moonLongitude: number): MoonProfile {
  if (!(moonLongitude >= 0 && moonLongitude < 360)) {
    throw new RangeError(`moonLongitude ${moonLongitude} is outside [0, 360)`);
  }
  const position = createZodiacPosition(moonLongitude);
  return {
    ...position,
    signLord: getSignLord(position.signIndex),
    varna: getVarna(position.signIndex),
    vashya: getVashya(moonLongitude),
    yoni: getYoni(position.nakshatraIndex),
    gana: getGana(position.nakshatraIndex),
    nadi: getNadi(position.nakshatraIndex),
  };
}

export function createMoonPair(longitudes: MoonLongitudes): MoonPair {
  return {
    bride: createMoonProfile(longitudes.brideMoonLongitude),
    groom: createMoonProfile(longitudes.groomMoonLongitude),
  };
}

/** The count includes both ends, so it is 1 to 27. */
export function countNakshatras(from: MoonProfile, to: MoonProfile): number {
  return ((to.nakshatraIndex - from.nakshatraIndex + 27) % 27) + 1;
}

/** The count includes both ends. */
export function countSigns(from: MoonProfile, to: MoonProfile): House {
  return getHouse(to.signIndex, from.signIndex);
}

/** Returns how the sign lord of `from` regards that of `to`. A lord is its own friend. */
export function getLordRelation(from: MoonProfile, to: MoonProfile): NaturalRelation {
  return from.signLord === to.signLord ? 'friend' : getNaturalRelation(from.signLord, to.signLord);
}
