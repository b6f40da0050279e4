import { getItem } from '../collections';
import { aspectsSign } from './aspects';
import type { BirthChart } from './chart-types';
import { getHouse, getPlanet, getSign, type House, type Sign } from './zodiac';

/** `low`: Mars is in a Manglik house from one of the ascendant and the Moon. `high`: from both. */
export type ManglikStatus = 'none' | 'low' | 'high';

export interface MarsPlacement {
  reference: 'ascendant' | 'moon' | 'venus';
  /** Mars's whole-sign house, counted from `reference`. */
  house: House;
}

export type ManglikCancellation =
  | { kind: 'ownSign' | 'exalted' | 'leoOrAquarius' | 'withJupiter' | 'jupiterAspect' }
  | { kind: 'houseAndSign'; house: House };

export interface ManglikCheck {
  status: ManglikStatus;
  marsSignIndex: number;
  moonSignIndex: number;
  /** Null when the birth time is unknown; `status` then rests on the Moon alone. */
  houseFromAscendant: House | null;
  houseFromMoon: House;
  /** Placements that only other traditions count: house 2, and houses counted from Venus. */
  notes: MarsPlacement[];
  /** Traditional cancellations of the status or of a note. They never change `status`. */
  cancellations: ManglikCancellation[];
}

const MANGLIK_HOUSES: readonly House[] = [1, 4, 7, 8, 12];
const DISPUTED_HOUSE = 2;
const STATUS_BY_REFERENCE_COUNT: readonly ManglikStatus[] = ['none', 'low', 'high'];

const CANCELLATIONS_BY_SIGN: Partial<Record<Sign, ManglikCancellation>> = {
  aries: { kind: 'ownSign' },
  scorpio: { kind: 'ownSign' },
  capricorn: { kind: 'exalted' },
  leo: { kind: 'leoOrAquarius' },
  aquarius: { kind: 'leoOrAquarius' },
};

const CANCELLING_SIGNS_BY_HOUSE: Partial<Record<House, readonly Sign[]>> = {
  2: ['gemini', 'virgo'],
  7: ['cancer', 'capricorn'],
  8: ['sagittarius', 'pisces'],
  12: ['taurus', 'libra'],
};

export function isManglikHouse(house: House): boolean {
  return MANGLIK_HOUSES.includes(house);
}

function isDisputedPlacement({ reference, house }: MarsPlacement): boolean {
  return house === DISPUTED_HOUSE || (reference === 'venus' && isManglikHouse(house));
}

function listCancellations(chart: BirthChart, placements: MarsPlacement[]): ManglikCancellation[] {
  if (placements.length === 0) return [];
  const marsSignIndex = getPlanet(chart.planets, 'mars').signIndex;
  const marsSign = getSign(marsSignIndex);
  const cancellations: ManglikCancellation[] = [];

  const signCancellation = CANCELLATIONS_BY_SIGN[marsSign];
  if (signCancellation) cancellations.push(signCancellation);

  const cancelledPlacement = placements.find(({ house }) =>
    CANCELLING_SIGNS_BY_HOUSE[house]?.includes(marsSign),
  );
  if (cancelledPlacement) {
    cancellations.push({ kind: 'houseAndSign', house: cancelledPlacement.house });
  }

  const jupiter = getPlanet(chart.planets, 'jupiter');
  if (jupiter.signIndex === marsSignIndex) cancellations.push({ kind: 'withJupiter' });
  if (aspectsSign(jupiter, marsSignIndex)) cancellations.push({ kind: 'jupiterAspect' });
  return cancellations;
}

export function checkManglik(chart: BirthChart): ManglikCheck {
  const marsSignIndex = getPlanet(chart.planets, 'mars').signIndex;
  const houseFromAscendant = chart.ascendant && getHouse(marsSignIndex, chart.ascendant.signIndex);
  const moonSignIndex = getPlanet(chart.planets, 'moon').signIndex;
  const houseFromMoon = getHouse(marsSignIndex, moonSignIndex);
  const houseFromVenus = getHouse(marsSignIndex, getPlanet(chart.planets, 'venus').signIndex);

  const placements: MarsPlacement[] = [
    { reference: 'moon', house: houseFromMoon },
    { reference: 'venus', house: houseFromVenus },
  ];
  if (houseFromAscendant) placements.unshift({ reference: 'ascendant', house: houseFromAscendant });

  const countedPlacements = placements.filter(
    ({ reference, house }) => reference !== 'venus' && isManglikHouse(house),
  );
  const notes = placements.filter(isDisputedPlacement);
  return {
    status: getItem(STATUS_BY_REFERENCE_COUNT, countedPlacements.length),
    marsSignIndex,
    moonSignIndex,
    houseFromAscendant,
    houseFromMoon,
    notes,
    // A cancellation must name a placement that the status rests on, when there is one.
    cancellations: listCancellations(
      chart,
      countedPlacements.length > 0 ? countedPlacements : notes,
    ),
  };
}
