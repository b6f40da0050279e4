import { getItem } from '../collections';
import type { PlanetPosition } from './chart-types';
import { getNakshatraLord } from './kp';
import { getGana, getNadi, getNameSyllable, getVarna, getVashya, getYoni } from './moon-attributes';
import { getSignLord, type House } from './zodiac';

const TATVAS = ['fire', 'earth', 'air', 'water'] as const;
export type Tatva = (typeof TATVAS)[number];
export type Yunja = 'purva' | 'madhya' | 'antya';
export type Paya = 'gold' | 'silver' | 'copper' | 'iron';

/** By the Moon's house, from house 1. */
const RASHI_PAYAS: readonly Paya[] = [
  'gold',
  'silver',
  'copper',
  'iron',
  'silver',
  'gold',
  'copper',
  'iron',
  'silver',
  'copper',
  'gold',
  'iron',
];

/** Yunja and paya divide the nakshatras into runs that start at Revati. */
const NAKSHATRA_RUNS: readonly { count: number; yunja: Yunja; paya: Paya }[] = [
  { count: 3, yunja: 'purva', paya: 'gold' },
  { count: 3, yunja: 'purva', paya: 'iron' },
  { count: 12, yunja: 'madhya', paya: 'silver' },
  { count: 9, yunja: 'antya', paya: 'copper' },
];
const RUNS_FROM_REVATI = NAKSHATRA_RUNS.flatMap((run) =>
  Array.from({ length: run.count }, () => run),
);

function getTatva(signIndex: number): Tatva {
  return getItem(TATVAS, signIndex % TATVAS.length);
}

function getRashiPaya(moonHouse: House | null): Paya | null {
  return moonHouse && getItem(RASHI_PAYAS, moonHouse - 1);
}

/** Returns the Avakhada chakra. `rashiPaya` is null when the birth time is unknown. */
export function computeAvakhada(
  moon: Pick<PlanetPosition, 'longitude' | 'signIndex' | 'nakshatraIndex' | 'pada' | 'house'>,
) {
  const { longitude, signIndex, nakshatraIndex, pada } = moon;
  const { yunja, paya } = getItem(RUNS_FROM_REVATI, (nakshatraIndex + 1) % 27);
  return {
    signIndex,
    signLord: getSignLord(signIndex),
    nakshatraIndex,
    nakshatraLord: getNakshatraLord(nakshatraIndex),
    pada,
    nameSyllable: getNameSyllable(nakshatraIndex, pada),
    varna: getVarna(signIndex),
    vashya: getVashya(longitude),
    yoni: getYoni(nakshatraIndex),
    gana: getGana(nakshatraIndex),
    nadi: getNadi(nakshatraIndex),
    tatva: getTatva(signIndex),
    yunja,
    nakshatraPaya: paya,
    rashiPaya: getRashiPaya(moon.house),
  };
}

export type Avakhada = ReturnType<typeof computeAvakhada>;
