import { getItem } from '../../collections';
import type { NaturalRelation } from '../dignity';
import { VARNAS, VASHYAS, YONIS, type Gana, type Vashya, type Yoni } from '../moon-attributes';
import {
  countNakshatras,
  countSigns,
  getLordRelation,
  type MoonPair,
  type MoonProfile,
} from './moon-profile';

export const KOOTAS = [
  'varna',
  'vashya',
  'tara',
  'yoni',
  'grahaMaitri',
  'gana',
  'bhakoot',
  'nadi',
] as const;
export type Koota = (typeof KOOTAS)[number];

export const MAX_TOTAL = 36;

export type KootaCancellation =
  'sameLord' | 'friendlyLords' | 'differentPada' | 'differentSign' | 'differentNakshatra';

export interface KootaScore {
  name: Koota;
  score: number;
  max: number;
  /** Why tradition sets a zero aside. It is a note and never restores the points. */
  cancellation: KootaCancellation | null;
}

const TARAS = [
  'janma',
  'sampat',
  'vipat',
  'kshema',
  'pratyari',
  'sadhaka',
  'vadha',
  'mitra',
  'atiMitra',
] as const;
export type Tara = (typeof TARAS)[number];

const UNFAVOURABLE_TARAS: readonly Tara[] = ['vipat', 'pratyari', 'vadha'];

/** Counts from either Moon to the other that form the 2/12, 5/9 and 6/8 pairs. */
const BHAKOOT_DOSHA_COUNTS = [2, 12, 5, 9, 6, 8];

// In each table the row is the groom's value and the column the bride's.

/** Columns are in the order of `VASHYAS`. */
const VASHYA_SCORES: Record<Vashya, readonly number[]> = {
  chatushpada: [2, 1, 1, 0, 1],
  manava: [1, 2, 0.5, 0, 0],
  jalachara: [1, 0.5, 2, 1, 1],
  vanachara: [0.5, 0, 1, 2, 0],
  keeta: [1, 1, 1, 0, 2],
};

/** Columns are in the order of `YONIS`. The table is AstroSage's, which is not symmetric. */
const YONI_SCORES: Record<Yoni, readonly number[]> = {
  horse: [4, 2, 3, 2, 2, 3, 3, 3, 0, 1, 3, 2, 2, 1],
  elephant: [2, 4, 3, 2, 2, 3, 3, 3, 3, 1, 3, 2, 2, 0],
  sheep: [3, 3, 4, 2, 2, 3, 3, 3, 3, 1, 3, 0, 2, 1],
  snake: [2, 2, 2, 4, 2, 1, 1, 2, 2, 2, 2, 1, 0, 2],
  dog: [2, 2, 2, 2, 4, 1, 2, 2, 2, 2, 0, 2, 2, 2],
  cat: [3, 3, 3, 1, 1, 4, 0, 3, 3, 2, 3, 2, 2, 2],
  rat: [3, 3, 3, 1, 2, 0, 4, 3, 3, 2, 2, 2, 1, 2],
  cow: [3, 3, 3, 2, 2, 3, 3, 4, 3, 1, 3, 2, 2, 1],
  buffalo: [0, 3, 3, 2, 2, 3, 3, 3, 4, 1, 3, 2, 2, 1],
  tiger: [1, 1, 1, 2, 2, 2, 2, 0, 1, 4, 1, 2, 2, 2],
  deer: [3, 3, 3, 2, 0, 3, 3, 3, 1, 1, 4, 2, 2, 1],
  monkey: [2, 2, 0, 1, 2, 2, 2, 2, 2, 2, 2, 4, 2, 2],
  mongoose: [2, 2, 2, 0, 2, 2, 1, 2, 2, 2, 2, 2, 4, 2],
  lion: [1, 0, 1, 2, 2, 2, 1, 1, 1, 1, 3, 2, 2, 4],
};

const GANA_SCORES: Record<Gana, Record<Gana, number>> = {
  deva: { deva: 6, manushya: 6, rakshasa: 0 },
  manushya: { deva: 5, manushya: 6, rakshasa: 0 },
  rakshasa: { deva: 1, manushya: 0, rakshasa: 6 },
};

const GRAHA_MAITRI_SCORES: Record<NaturalRelation, Record<NaturalRelation, number>> = {
  friend: { friend: 5, neutral: 4, enemy: 1 },
  neutral: { friend: 4, neutral: 3, enemy: 0.5 },
  enemy: { friend: 1, neutral: 0.5, enemy: 0 },
};

export function getTara(from: MoonProfile, to: MoonProfile): Tara {
  return getItem(TARAS, (countNakshatras(from, to) - 1) % TARAS.length);
}

export function scoreTara(tara: Tara): number {
  return UNFAVOURABLE_TARAS.includes(tara) ? 0 : 1.5;
}

function scoreYoni({ bride, groom }: MoonPair): number {
  return getItem(YONI_SCORES[groom.yoni], YONIS.indexOf(bride.yoni));
}

function scoreGrahaMaitri({ bride, groom }: MoonPair): number {
  return GRAHA_MAITRI_SCORES[getLordRelation(groom, bride)][getLordRelation(bride, groom)];
}

function findBhakootCancellation({ bride, groom }: MoonPair): KootaCancellation | null {
  if (bride.signLord === groom.signLord) return 'sameLord';
  const areMutualFriends =
    getLordRelation(bride, groom) === 'friend' && getLordRelation(groom, bride) === 'friend';
  return areMutualFriends ? 'friendlyLords' : null;
}

function findNadiCancellation({ bride, groom }: MoonPair): KootaCancellation | null {
  const hasSameSign = bride.signIndex === groom.signIndex;
  if (bride.nakshatraIndex !== groom.nakshatraIndex) {
    return hasSameSign ? 'differentNakshatra' : null;
  }
  if (!hasSameSign) return 'differentSign';
  return bride.pada === groom.pada ? null : 'differentPada';
}

interface KootaRule {
  max: number;
  getScore: (pair: MoonPair) => number;
  findCancellation?: (pair: MoonPair) => KootaCancellation | null;
}

const KOOTA_RULES: Record<Koota, KootaRule> = {
  varna: {
    max: 1,
    getScore: ({ bride, groom }) =>
      VARNAS.indexOf(groom.varna) <= VARNAS.indexOf(bride.varna) ? 1 : 0,
  },
  vashya: {
    max: 2,
    getScore: ({ bride, groom }) =>
      getItem(VASHYA_SCORES[groom.vashya], VASHYAS.indexOf(bride.vashya)),
  },
  tara: {
    max: 3,
    getScore: ({ bride, groom }) =>
      scoreTara(getTara(bride, groom)) + scoreTara(getTara(groom, bride)),
  },
  yoni: { max: 4, getScore: scoreYoni },
  grahaMaitri: { max: 5, getScore: scoreGrahaMaitri },
  gana: { max: 6, getScore: ({ bride, groom }) => GANA_SCORES[groom.gana][bride.gana] },
  bhakoot: {
    max: 7,
    getScore: ({ bride, groom }) =>
      BHAKOOT_DOSHA_COUNTS.includes(countSigns(bride, groom)) ? 0 : 7,
    findCancellation: findBhakootCancellation,
  },
  nadi: {
    max: 8,
    getScore: ({ bride, groom }) => (bride.nadi === groom.nadi ? 0 : 8),
    findCancellation: findNadiCancellation,
  },
};

export function scoreKoota(name: Koota, pair: MoonPair): KootaScore {
  const { max, getScore, findCancellation } = KOOTA_RULES[name];
  const score = getScore(pair);
  const cancellation = score === 0 && findCancellation ? findCancellation(pair) : null;
  return { name, score, max, cancellation };
}

export function computeTotal(pair: MoonPair): number {
  return KOOTAS.reduce((total, name) => total + KOOTA_RULES[name].getScore(pair), 0);
}
