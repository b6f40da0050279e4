import { getItem } from '../collections';

const TITHIS = [
  'pratipada',
  'dwitiya',
  'tritiya',
  'chaturthi',
  'panchami',
  'shashthi',
  'saptami',
  'ashtami',
  'navami',
  'dashami',
  'ekadashi',
  'dwadashi',
  'trayodashi',
  'chaturdashi',
  'purnima',
  'amavasya',
] as const;
export type Tithi = (typeof TITHIS)[number];

export type Paksha = 'shukla' | 'krishna';

const NITYA_YOGAS = [
  'vishkambha',
  'priti',
  'ayushman',
  'saubhagya',
  'shobhana',
  'atiganda',
  'sukarma',
  'dhriti',
  'shula',
  'ganda',
  'vriddhi',
  'dhruva',
  'vyaghata',
  'harshana',
  'vajra',
  'siddhi',
  'vyatipata',
  'variyan',
  'parigha',
  'shiva',
  'siddha',
  'sadhya',
  'shubha',
  'shukla',
  'brahma',
  'indra',
  'vaidhriti',
] as const;
export type NityaYoga = (typeof NITYA_YOGAS)[number];

const MOVABLE_KARANAS = [
  'bava',
  'balava',
  'kaulava',
  'taitila',
  'gara',
  'vanija',
  'vishti',
] as const;
const CLOSING_KARANAS = ['shakuni', 'chatushpada', 'naga'] as const;
const FIRST_CLOSING_KARANA_INDEX = 57;
export type Karana =
  'kimstughna' | (typeof MOVABLE_KARANAS)[number] | (typeof CLOSING_KARANAS)[number];

export const LUNAR_MONTHS = [
  'chaitra',
  'vaishakha',
  'jyeshtha',
  'ashadha',
  'shravana',
  'bhadrapada',
  'ashwina',
  'kartika',
  'margashirsha',
  'pausha',
  'magha',
  'phalguna',
] as const;
export type LunarMonthName = (typeof LUNAR_MONTHS)[number];

const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;
export type Weekday = (typeof WEEKDAYS)[number];

const PURNIMA_INDEX = 14;
const AMAVASYA_INDEX = 29;

/** `tithiIndex` is 0 (Shukla Pratipada) to 29 (Amavasya). */
export function getTithi(tithiIndex: number): Tithi {
  return tithiIndex === AMAVASYA_INDEX ? 'amavasya' : getItem(TITHIS, tithiIndex % 15);
}

export function getPaksha(tithiIndex: number): Paksha {
  return tithiIndex <= PURNIMA_INDEX ? 'shukla' : 'krishna';
}

/** `tithiNumber` counts from 1 to 15 within `paksha`; Krishna 15 is Amavasya. */
export function getTithiIndex(paksha: Paksha, tithiNumber: number): number {
  return (paksha === 'shukla' ? 0 : 15) + tithiNumber - 1;
}

/** `yogaIndex` is 0 (Vishkambha) to 26. */
export function getNityaYoga(yogaIndex: number): NityaYoga {
  return getItem(NITYA_YOGAS, yogaIndex);
}

/** `karanaIndex` is the half-tithi, 0 to 59. */
export function getKarana(karanaIndex: number): Karana {
  if (karanaIndex === 0) return 'kimstughna';
  if (karanaIndex >= FIRST_CLOSING_KARANA_INDEX) {
    return getItem(CLOSING_KARANAS, karanaIndex - FIRST_CLOSING_KARANA_INDEX);
  }
  return getItem(MOVABLE_KARANAS, (karanaIndex - 1) % MOVABLE_KARANAS.length);
}

/** `monthIndex` is 0 (Chaitra) to 11. */
export function getLunarMonthName(monthIndex: number): LunarMonthName {
  return getItem(LUNAR_MONTHS, monthIndex);
}

/** `weekdayIndex` is 0 (Sunday) to 6. */
export function getWeekday(weekdayIndex: number): Weekday {
  return getItem(WEEKDAYS, weekdayIndex);
}
