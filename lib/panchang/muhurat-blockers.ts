import { getSeparation } from '../astronomy/angles';
import { getSiderealLongitude, getSiderealMotion } from '../astronomy/ephemeris';
import { getSign } from '../jyotish/zodiac';
import { getLimbIndex } from './limbs';
import type { Lunation } from './lunar-month';
import {
  getLunarMonthName,
  getPaksha,
  getTithiIndex,
  LUNAR_MONTHS,
  type LunarMonthName,
} from './names';
import type { SolarDay } from './solar-day';

const JUPITER_ASTA_DEGREES = 11;
const VENUS_ASTA_DEGREES = 6.3;
const RETROGRADE_VENUS_ASTA_DEGREES = 8;
/** A planet is also avoided just before it sets (vriddhatva) and after it rises (shishutva). */
const ASTA_MARGIN_DAYS = 3;

const GRIHA_PRAVESH_EXCLUDED_MONTHS: readonly LunarMonthName[] = [
  'chaitra',
  'ashadha',
  'shravana',
  'bhadrapada',
  'ashwina',
  'pausha',
];

/** Returns the amanta month that contains a Julian day. */
export type LunationLookup = (julianDayUt: number) => Lunation;

type BlockerTest = (day: SolarDay, getLunation: LunationLookup) => boolean;

function isAsta(planet: 'jupiter' | 'venus', julianDayUt: number): boolean {
  const { longitude, dailySpeed } = getSiderealMotion(planet, julianDayUt);
  const venusOrb = dailySpeed < 0 ? RETROGRADE_VENUS_ASTA_DEGREES : VENUS_ASTA_DEGREES;
  const orb = planet === 'jupiter' ? JUPITER_ASTA_DEGREES : venusOrb;
  return getSeparation(longitude, getSiderealLongitude('sun', julianDayUt)) < orb;
}

/** Asta is judged at sunrise. The shortest, about nine days, cannot fit between the samples. */
function overlapsAsta(planet: 'jupiter' | 'venus', day: SolarDay): boolean {
  return (
    isAsta(planet, day.start - ASTA_MARGIN_DAYS) || isAsta(planet, day.start + ASTA_MARGIN_DAYS)
  );
}

function isKharmas(julianDayUt: number): boolean {
  const sign = getSign(getLimbIndex('sunSign', julianDayUt));
  return sign === 'sagittarius' || sign === 'pisces';
}

function getEkadashiPosition(month: LunarMonthName): number {
  return LUNAR_MONTHS.indexOf(month) * 30 + getTithiIndex('shukla', 11);
}

function isChaturmas(julianDayUt: number, { index, isAdhika }: Lunation): boolean {
  // Tithis since the start of the lunar year. An adhika month precedes the month of its name.
  const position = index * 30 + (isAdhika ? 0 : getLimbIndex('tithi', julianDayUt));
  return getEkadashiPosition('ashadha') <= position && position < getEkadashiPosition('kartika');
}

function isPitruPaksha(julianDayUt: number, { index, isAdhika }: Lunation): boolean {
  return (
    !isAdhika &&
    getLunarMonthName(index) === 'bhadrapada' &&
    getPaksha(getLimbIndex('tithi', julianDayUt)) === 'krishna'
  );
}

/** Periods of a week or longer that rule out whole days. */
const BLOCKER_TESTS = {
  venusAsta: (day) => overlapsAsta('venus', day),
  jupiterAsta: (day) => overlapsAsta('jupiter', day),
  adhika: (day, getLunation) => getLunation(day.start).isAdhika || getLunation(day.end).isAdhika,
  kharmas: (day) => isKharmas(day.start) || isKharmas(day.end),
  chaturmas: (day, getLunation) =>
    isChaturmas(day.start, getLunation(day.start)) || isChaturmas(day.end, getLunation(day.end)),
  grihaPraveshMonth: (day, getLunation) =>
    GRIHA_PRAVESH_EXCLUDED_MONTHS.includes(getLunarMonthName(getLunation(day.start).index)),
  pitruPaksha: (day, getLunation) => isPitruPaksha(day.start, getLunation(day.start)),
} satisfies Record<string, BlockerTest>;

export type MuhuratBlocker = keyof typeof BLOCKER_TESTS;

export function isDayBlocked(
  blocker: MuhuratBlocker,
  day: SolarDay,
  getLunation: LunationLookup,
): boolean {
  return BLOCKER_TESTS[blocker](day, getLunation);
}
