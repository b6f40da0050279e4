import { getItem } from '../../collections';
import type { Yoni } from '../moon-attributes';
import { getNakshatra, getSign, type Nakshatra, type Sign } from '../zodiac';
import {
  countNakshatras,
  countSigns,
  getLordRelation,
  type MoonPair,
  type MoonProfile,
} from './moon-profile';

export const PORUTHAMS = [
  'dina',
  'gana',
  'mahendra',
  'streeDeergha',
  'yoni',
  'rasi',
  'rasyadhipati',
  'vasya',
  'rajju',
  'vedha',
] as const;
export type Porutham = (typeof PORUTHAMS)[number];

/** From Ashwini the groups run from foot to head and back, every nine nakshatras. */
const RAJJU_CYCLE = [
  'foot',
  'waist',
  'navel',
  'neck',
  'head',
  'neck',
  'navel',
  'waist',
  'foot',
] as const;
export type Rajju = (typeof RAJJU_CYCLE)[number];

const DINA_REMAINDERS = [0, 2, 4, 6, 8];
const MAHENDRA_COUNTS = [4, 7, 10, 13, 16, 19, 22, 25];
const STREE_DEERGHA_MIN_COUNT = 14;
const UNFAVOURABLE_SIGN_COUNTS = [2, 6, 8, 12];

/** Each pair is listed once and applies both ways. */
const ENEMY_YONIS: Partial<Record<Yoni, Yoni>> = {
  horse: 'buffalo',
  elephant: 'lion',
  sheep: 'monkey',
  snake: 'mongoose',
  dog: 'deer',
  cat: 'rat',
  cow: 'tiger',
};

const VASYA_SIGNS: Record<Sign, readonly Sign[]> = {
  aries: ['leo', 'scorpio'],
  taurus: ['cancer', 'libra'],
  gemini: ['virgo'],
  cancer: ['scorpio', 'sagittarius'],
  leo: ['libra'],
  virgo: ['gemini', 'pisces'],
  libra: ['virgo', 'capricorn'],
  scorpio: ['cancer'],
  sagittarius: ['pisces'],
  capricorn: ['aries', 'aquarius'],
  aquarius: ['aries'],
  pisces: ['capricorn'],
};

/** Any two different members of one group obstruct each other. */
const VEDHA_GROUPS: readonly (readonly Nakshatra[])[] = [
  ['ashwini', 'jyeshtha'],
  ['bharani', 'anuradha'],
  ['krittika', 'vishakha'],
  ['rohini', 'swati'],
  ['ardra', 'shravana'],
  ['punarvasu', 'uttaraAshadha'],
  ['pushya', 'purvaAshadha'],
  ['ashlesha', 'mula'],
  ['magha', 'revati'],
  ['purvaPhalguni', 'uttaraBhadrapada'],
  ['uttaraPhalguni', 'purvaBhadrapada'],
  ['hasta', 'shatabhisha'],
  ['mrigashira', 'chitra', 'dhanishtha'],
];

export function getRajju({ nakshatraIndex }: MoonProfile): Rajju {
  return getItem(RAJJU_CYCLE, nakshatraIndex % RAJJU_CYCLE.length);
}

function listsVasyaSign(owner: MoonProfile, other: MoonProfile): boolean {
  return VASYA_SIGNS[getSign(owner.signIndex)].includes(getSign(other.signIndex));
}

function hasVedha({ bride, groom }: MoonPair): boolean {
  const brideNakshatra = getNakshatra(bride.nakshatraIndex);
  const groomNakshatra = getNakshatra(groom.nakshatraIndex);
  return (
    brideNakshatra !== groomNakshatra &&
    VEDHA_GROUPS.some((group) => group.includes(brideNakshatra) && group.includes(groomNakshatra))
  );
}

const PORUTHAM_RULES: Record<Porutham, (pair: MoonPair) => boolean> = {
  dina: ({ bride, groom }) => DINA_REMAINDERS.includes(countNakshatras(bride, groom) % 9),
  gana: ({ bride, groom }) => (bride.gana === 'rakshasa') === (groom.gana === 'rakshasa'),
  mahendra: ({ bride, groom }) => MAHENDRA_COUNTS.includes(countNakshatras(bride, groom)),
  streeDeergha: ({ bride, groom }) => countNakshatras(bride, groom) >= STREE_DEERGHA_MIN_COUNT,
  yoni: ({ bride, groom }) =>
    ENEMY_YONIS[bride.yoni] !== groom.yoni && ENEMY_YONIS[groom.yoni] !== bride.yoni,
  rasi: ({ bride, groom }) => !UNFAVOURABLE_SIGN_COUNTS.includes(countSigns(bride, groom)),
  rasyadhipati: ({ bride, groom }) =>
    getLordRelation(bride, groom) !== 'enemy' && getLordRelation(groom, bride) !== 'enemy',
  vasya: ({ bride, groom }) => listsVasyaSign(bride, groom) || listsVasyaSign(groom, bride),
  rajju: ({ bride, groom }) => getRajju(bride) !== getRajju(groom),
  vedha: (pair) => !hasVedha(pair),
};

export function passesPorutham(name: Porutham, pair: MoonPair): boolean {
  return PORUTHAM_RULES[name](pair);
}
