import type { FestivalRuleName } from './festival-rules';
import { getTithiIndex, type LunarMonthName, type Paksha } from './names';

export interface TithiObservance {
  tithiIndex: number;
  rule: FestivalRuleName;
}

export interface AnnualObservance extends TithiObservance {
  /** Purnimanta: a Krishna paksha precedes the Shukla paksha of the same name. */
  month: LunarMonthName;
}

function defineMonthly(
  paksha: Paksha,
  tithiNumber: number,
  rule: FestivalRuleName,
): TithiObservance {
  return { tithiIndex: getTithiIndex(paksha, tithiNumber), rule };
}

function defineAnnual(
  month: LunarMonthName,
  paksha: Paksha,
  tithiNumber: number,
  rule: FestivalRuleName,
): AnnualObservance {
  return { month, ...defineMonthly(paksha, tithiNumber, rule) };
}

export const ANNUAL_FESTIVALS = {
  sheetalaAshtami: defineAnnual('chaitra', 'krishna', 8, 'sunrise'),
  chaitraNavratri: defineAnnual('chaitra', 'shukla', 1, 'sunrise'),
  gangaur: defineAnnual('chaitra', 'shukla', 3, 'laterSunrise'),
  ramaNavami: defineAnnual('chaitra', 'shukla', 9, 'lastMadhyahna'),
  hanumanJayanti: defineAnnual('chaitra', 'shukla', 15, 'sunrise'),
  akshayaTritiya: defineAnnual('vaishakha', 'shukla', 3, 'wholeMorning'),
  parashuramaJayanti: defineAnnual('vaishakha', 'shukla', 3, 'pradosh'),
  sitaNavami: defineAnnual('vaishakha', 'shukla', 9, 'madhyahna'),
  narasimhaJayanti: defineAnnual('vaishakha', 'shukla', 14, 'sayahna'),
  buddhaPurnima: defineAnnual('vaishakha', 'shukla', 15, 'sunrise'),
  vatSavitri: defineAnnual('jyeshtha', 'krishna', 15, 'begunByAparahna'),
  shaniJayanti: defineAnnual('jyeshtha', 'krishna', 15, 'sunrise'),
  gangaDussehra: defineAnnual('jyeshtha', 'shukla', 10, 'sunrise'),
  vatPurnima: defineAnnual('jyeshtha', 'shukla', 15, 'begunByAparahna'),
  rathYatra: defineAnnual('ashadha', 'shukla', 2, 'laterSunrise'),
  guruPurnima: defineAnnual('ashadha', 'shukla', 15, 'sunrise'),
  hariyaliTeej: defineAnnual('shravana', 'shukla', 3, 'laterSunrise'),
  nagPanchami: defineAnnual('shravana', 'shukla', 5, 'wholeMorning'),
  rakshaBandhan: defineAnnual('shravana', 'shukla', 15, 'rakshaBandhan'),
  kajariTeej: defineAnnual('bhadrapada', 'krishna', 3, 'laterSunrise'),
  krishnaJanmashtami: defineAnnual('bhadrapada', 'krishna', 8, 'janmashtami'),
  hartalikaTeej: defineAnnual('bhadrapada', 'shukla', 3, 'laterSunrise'),
  ganeshChaturthi: defineAnnual('bhadrapada', 'shukla', 4, 'madhyahna'),
  rishiPanchami: defineAnnual('bhadrapada', 'shukla', 5, 'madhyahna'),
  radhaAshtami: defineAnnual('bhadrapada', 'shukla', 8, 'sunrise'),
  anantChaturdashi: defineAnnual('bhadrapada', 'shukla', 14, 'sunrise'),
  pitruPakshaStart: defineAnnual('ashwina', 'krishna', 1, 'aparahna'),
  sarvaPitruAmavasya: defineAnnual('ashwina', 'krishna', 15, 'aparahna'),
  sharadNavratri: defineAnnual('ashwina', 'shukla', 1, 'sunrise'),
  durgaAshtami: defineAnnual('ashwina', 'shukla', 8, 'sunrise'),
  mahaNavami: defineAnnual('ashwina', 'shukla', 9, 'begunByEvening'),
  vijayadashami: defineAnnual('ashwina', 'shukla', 10, 'vijayadashami'),
  sharadPurnima: defineAnnual('ashwina', 'shukla', 15, 'nishita'),
  karwaChauth: defineAnnual('kartika', 'krishna', 4, 'moonrise'),
  ahoiAshtami: defineAnnual('kartika', 'krishna', 8, 'pradosh'),
  dhanteras: defineAnnual('kartika', 'krishna', 13, 'pradosh'),
  narakChaturdashi: defineAnnual('kartika', 'krishna', 14, 'arunodaya'),
  diwali: defineAnnual('kartika', 'krishna', 15, 'pradosh'),
  govardhanPuja: defineAnnual('kartika', 'shukla', 1, 'daytime'),
  bhaiDooj: defineAnnual('kartika', 'shukla', 2, 'aparahna'),
  chhathPuja: defineAnnual('kartika', 'shukla', 6, 'sunrise'),
  tulasiVivah: defineAnnual('kartika', 'shukla', 12, 'sunrise'),
  kartikaPurnima: defineAnnual('kartika', 'shukla', 15, 'sunrise'),
  vivahPanchami: defineAnnual('margashirsha', 'shukla', 5, 'sunrise'),
  gitaJayanti: defineAnnual('margashirsha', 'shukla', 11, 'ekadashi'),
  sakatChauth: defineAnnual('magha', 'krishna', 4, 'moonrise'),
  mauniAmavasya: defineAnnual('magha', 'krishna', 15, 'sunrise'),
  vasantPanchami: defineAnnual('magha', 'shukla', 5, 'begunByNoon'),
  rathaSaptami: defineAnnual('magha', 'shukla', 7, 'sunrise'),
  mahaShivaratri: defineAnnual('phalguna', 'krishna', 14, 'nishita'),
  holikaDahan: defineAnnual('phalguna', 'shukla', 15, 'holikaDahan'),
  holi: defineAnnual('phalguna', 'shukla', 15, 'holi'),
};

/** These recur in every lunar month, adhika months included. */
export const MONTHLY_VRATS = {
  ekadashi: [defineMonthly('shukla', 11, 'ekadashi'), defineMonthly('krishna', 11, 'ekadashi')],
  pradosh: [defineMonthly('shukla', 13, 'pradosh'), defineMonthly('krishna', 13, 'pradosh')],
  purnima: [defineMonthly('shukla', 15, 'sunrise')],
  sankashtiChaturthi: [defineMonthly('krishna', 4, 'moonrise')],
  masikShivaratri: [defineMonthly('krishna', 14, 'nishita')],
  amavasya: [defineMonthly('krishna', 15, 'sunrise')],
};

export type AnnualFestivalKey = keyof typeof ANNUAL_FESTIVALS;
export type MonthlyVratKey = keyof typeof MONTHLY_VRATS;

/** By purnimanta month. */
export const EKADASHI_NAMES = {
  chaitra: { krishna: 'papamochani', shukla: 'kamada' },
  vaishakha: { krishna: 'varuthini', shukla: 'mohini' },
  jyeshtha: { krishna: 'apara', shukla: 'nirjala' },
  ashadha: { krishna: 'yogini', shukla: 'devshayani' },
  shravana: { krishna: 'kamika', shukla: 'shravanaPutrada' },
  bhadrapada: { krishna: 'aja', shukla: 'parsva' },
  ashwina: { krishna: 'indira', shukla: 'papankusha' },
  kartika: { krishna: 'rama', shukla: 'devutthana' },
  margashirsha: { krishna: 'utpanna', shukla: 'mokshada' },
  pausha: { krishna: 'saphala', shukla: 'paushaPutrada' },
  magha: { krishna: 'shattila', shukla: 'jaya' },
  phalguna: { krishna: 'vijaya', shukla: 'amalaki' },
  adhika: { krishna: 'parama', shukla: 'padmini' },
} as const;

export type EkadashiName = (typeof EKADASHI_NAMES)[keyof typeof EKADASHI_NAMES][Paksha];
