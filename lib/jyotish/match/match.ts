import type { BirthChart } from '../chart-types';
import { checkManglik, isManglikHouse, type ManglikCheck } from '../manglik';
import { getHouse, getPlanet } from '../zodiac';
import { computeTotal, KOOTAS, scoreKoota, type KootaScore } from './kootas';
import {
  createMoonProfile,
  mapCouple,
  SIDES,
  type Couple,
  type MoonPair,
  type MoonProfile,
  type Side,
} from './moon-profile';
import { passesPorutham, PORUTHAMS, type Porutham } from './poruthams';
import { listPossibleMoons } from './possible-moons';

export type ScoreBand = 'low' | 'fair' | 'good' | 'excellent';

/** Which sides are Manglik. `both` is the traditional mutual cancellation. */
export type ManglikComparison = 'neither' | 'bride' | 'groom' | 'both';

/** What the possible birth times allow. The two ends are equal when both times are known. */
export interface ScoreRange {
  lowest: number;
  highest: number;
}

export interface KootaResult extends KootaScore {
  range: ScoreRange;
}

export interface PoruthamResult {
  name: Porutham;
  pass: boolean;
  /** False when another time on the day of birth gives the other result. */
  isCertain: boolean;
}

/** With an unknown birth time, the single values are those of 12:00. */
export interface Match {
  moons: MoonPair;
  possibleMoons: Couple<MoonProfile[]>;
  unknownTimeSides: Side[];
  total: number;
  totalRange: ScoreRange;
  /** Null when `totalRange` spans more than one band. */
  band: ScoreBand | null;
  kootas: KootaResult[];
  poruthams: PoruthamResult[];
  manglik: Couple<ManglikCheck>;
  /** Null when an unknown birth time leaves it open whether one side is Manglik. */
  manglikComparison: ManglikComparison | null;
}

export function getScoreBand(total: number): ScoreBand {
  if (total < 18) return 'low';
  if (total < 24) return 'fair';
  return total < 32 ? 'good' : 'excellent';
}

function getScoreRange(scores: number[]): ScoreRange {
  return { lowest: Math.min(...scores), highest: Math.max(...scores) };
}

/** Without an ascendant, only a Manglik house from every possible Moon settles the question. */
function isManglikSettled(check: ManglikCheck, possibleMoons: MoonProfile[]): boolean {
  return (
    check.houseFromAscendant !== null ||
    possibleMoons.every((moon) => isManglikHouse(getHouse(check.marsSignIndex, moon.signIndex)))
  );
}

function compareManglik({ bride, groom }: Couple<ManglikCheck>): ManglikComparison {
  if (bride.status === 'none') return groom.status === 'none' ? 'neither' : 'groom';
  return groom.status === 'none' ? 'bride' : 'both';
}

export function computeMatch(charts: Couple<BirthChart>): Match {
  const moons = mapCouple(charts, (chart) =>
    createMoonProfile(getPlanet(chart.planets, 'moon').longitude),
  );
  const possibleMoons = mapCouple(charts, listPossibleMoons);
  const possiblePairs = possibleMoons.bride.flatMap((bride) =>
    possibleMoons.groom.map((groom) => ({ bride, groom })),
  );
  const totalRange = getScoreRange(possiblePairs.map(computeTotal));
  const lowestBand = getScoreBand(totalRange.lowest);
  const manglik = mapCouple(charts, checkManglik);
  const canCompareManglik =
    isManglikSettled(manglik.bride, possibleMoons.bride) &&
    isManglikSettled(manglik.groom, possibleMoons.groom);

  return {
    moons,
    possibleMoons,
    unknownTimeSides: SIDES.filter((side) => charts[side].details.birthTime === null),
    total: computeTotal(moons),
    totalRange,
    band: lowestBand === getScoreBand(totalRange.highest) ? lowestBand : null,
    kootas: KOOTAS.map((name) => ({
      ...scoreKoota(name, moons),
      range: getScoreRange(possiblePairs.map((pair) => scoreKoota(name, pair).score)),
    })),
    poruthams: PORUTHAMS.map((name) => {
      const pass = passesPorutham(name, moons);
      const isCertain = possiblePairs.every((pair) => passesPorutham(name, pair) === pass);
      return { name, pass, isCertain };
    }),
    manglik,
    manglikComparison: canCompareManglik ? compareManglik(manglik) : null,
  };
}
