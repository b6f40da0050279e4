import { getItem } from '../collections';

export const PLANETS = [
  'sun',
  'moon',
  'mars',
  'mercury',
  'jupiter',
  'venus',
  'saturn',
  'rahu',
  'ketu',
] as const;
export type Planet = (typeof PLANETS)[number];
export type LunarNode = 'rahu' | 'ketu';
/** The seven visible planets, which rule the signs. */
export type ClassicalPlanet = Exclude<Planet, LunarNode>;

export const SIGNS = [
  'aries',
  'taurus',
  'gemini',
  'cancer',
  'leo',
  'virgo',
  'libra',
  'scorpio',
  'sagittarius',
  'capricorn',
  'aquarius',
  'pisces',
] as const;
export type Sign = (typeof SIGNS)[number];

export const NAKSHATRAS = [
  'ashwini',
  'bharani',
  'krittika',
  'rohini',
  'mrigashira',
  'ardra',
  'punarvasu',
  'pushya',
  'ashlesha',
  'magha',
  'purvaPhalguni',
  'uttaraPhalguni',
  'hasta',
  'chitra',
  'swati',
  'vishakha',
  'anuradha',
  'jyeshtha',
  'mula',
  'purvaAshadha',
  'uttaraAshadha',
  'shravana',
  'dhanishtha',
  'shatabhisha',
  'purvaBhadrapada',
  'uttaraBhadrapada',
  'revati',
] as const;
export type Nakshatra = (typeof NAKSHATRAS)[number];

export const HOUSES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;
export type House = (typeof HOUSES)[number];

export const KENDRA_HOUSES: readonly House[] = [1, 4, 7, 10];
export const TRIKONA_HOUSES: readonly House[] = [1, 5, 9];
export const DUSTHANA_HOUSES: readonly House[] = [6, 8, 12];

const SIGN_LORDS: readonly ClassicalPlanet[] = [
  'mars',
  'venus',
  'mercury',
  'moon',
  'sun',
  'mercury',
  'venus',
  'mars',
  'jupiter',
  'saturn',
  'saturn',
  'jupiter',
];

/** `longitude` is in [0, 360); Aries is index 0. */
export function getSignIndex(longitude: number): number {
  return Math.floor(longitude / 30);
}

/** `longitude` is in [0, 360); Ashwini is index 0. */
export function getNakshatraIndex(longitude: number): number {
  return Math.floor((longitude * 27) / 360);
}

/** Returns the quarter of the nakshatra, 1 to 4. */
export function getPada(longitude: number): number {
  return (Math.floor((longitude * 108) / 360) % 4) + 1;
}

export function getSign(signIndex: number): Sign {
  return getItem(SIGNS, signIndex);
}

export function getNakshatra(nakshatraIndex: number): Nakshatra {
  return getItem(NAKSHATRAS, nakshatraIndex);
}

export function getSignLord(signIndex: number): ClassicalPlanet {
  return getItem(SIGN_LORDS, signIndex);
}

/** Returns the whole-sign house of `signIndex` when `firstSignIndex` is house 1. */
export function getHouse(signIndex: number, firstSignIndex: number): House {
  return getItem(HOUSES, (signIndex - firstSignIndex + 12) % 12);
}

/** Returns the sign index of whole-sign `house` when `firstSignIndex` is house 1. */
export function getHouseSignIndex(house: number, firstSignIndex: number): number {
  return (firstSignIndex + house - 1) % 12;
}

/** Returns the position of `planet` from a list in the order of `PLANETS`. */
export function getPlanet<Position>(planets: readonly Position[], planet: Planet): Position {
  return getItem(planets, PLANETS.indexOf(planet));
}

export function isNode(planet: Planet): planet is LunarNode {
  return planet === 'rahu' || planet === 'ketu';
}

/** Aries, Gemini and every second sign after them. */
export function isOddSign(signIndex: number): boolean {
  return signIndex % 2 === 0;
}
