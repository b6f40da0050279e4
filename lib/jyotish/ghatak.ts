import type { Karana, LunarMonthName, NityaYoga, Weekday } from '../panchang/names';
import { getSign, type Nakshatra, type Sign } from './zodiac';

/** The times that tradition avoids for a new undertaking, for one Moon sign. */
export interface Ghatak {
  month: LunarMonthName;
  /** 1 to 15, in both pakshas. */
  tithiNumbers: readonly number[];
  weekday: Weekday;
  nakshatra: Nakshatra;
  yoga: NityaYoga;
  karana: Karana;
  /** The quarter of the daytime, 1 to 4. */
  prahar: number;
  moonSigns: { male: Sign; female: Sign };
  ascendant: Sign;
}

const GHATAKS: Record<Sign, Ghatak> = {
  aries: {
    month: 'kartika',
    tithiNumbers: [1, 6, 11],
    weekday: 'sunday',
    nakshatra: 'magha',
    yoga: 'vishkambha',
    karana: 'bava',
    prahar: 1,
    moonSigns: { male: 'aries', female: 'aries' },
    ascendant: 'aries',
  },
  taurus: {
    month: 'margashirsha',
    tithiNumbers: [5, 10, 15],
    weekday: 'saturday',
    nakshatra: 'hasta',
    yoga: 'shukla',
    karana: 'shakuni',
    prahar: 4,
    moonSigns: { male: 'virgo', female: 'sagittarius' },
    ascendant: 'taurus',
  },
  gemini: {
    month: 'ashadha',
    tithiNumbers: [2, 7, 12],
    weekday: 'monday',
    nakshatra: 'swati',
    yoga: 'parigha',
    karana: 'kaulava',
    prahar: 3,
    moonSigns: { male: 'aquarius', female: 'sagittarius' },
    ascendant: 'cancer',
  },
  cancer: {
    month: 'pausha',
    tithiNumbers: [2, 7, 12],
    weekday: 'wednesday',
    nakshatra: 'anuradha',
    yoga: 'vyaghata',
    karana: 'naga',
    prahar: 1,
    moonSigns: { male: 'leo', female: 'pisces' },
    ascendant: 'libra',
  },
  leo: {
    month: 'jyeshtha',
    tithiNumbers: [3, 8, 13],
    weekday: 'saturday',
    nakshatra: 'mula',
    yoga: 'dhriti',
    karana: 'bava',
    prahar: 1,
    moonSigns: { male: 'capricorn', female: 'scorpio' },
    ascendant: 'capricorn',
  },
  virgo: {
    month: 'bhadrapada',
    tithiNumbers: [5, 10, 15],
    weekday: 'saturday',
    nakshatra: 'shravana',
    yoga: 'shukla',
    karana: 'kaulava',
    prahar: 1,
    moonSigns: { male: 'gemini', female: 'scorpio' },
    ascendant: 'pisces',
  },
  libra: {
    month: 'magha',
    tithiNumbers: [4, 9, 14],
    weekday: 'thursday',
    nakshatra: 'shatabhisha',
    yoga: 'shukla',
    karana: 'taitila',
    prahar: 4,
    moonSigns: { male: 'sagittarius', female: 'pisces' },
    ascendant: 'virgo',
  },
  scorpio: {
    month: 'ashwina',
    tithiNumbers: [1, 6, 11],
    weekday: 'friday',
    nakshatra: 'revati',
    yoga: 'vyatipata',
    karana: 'gara',
    prahar: 1,
    moonSigns: { male: 'taurus', female: 'sagittarius' },
    ascendant: 'scorpio',
  },
  sagittarius: {
    month: 'shravana',
    tithiNumbers: [3, 8, 13],
    weekday: 'friday',
    nakshatra: 'bharani',
    yoga: 'vajra',
    karana: 'taitila',
    prahar: 1,
    moonSigns: { male: 'pisces', female: 'virgo' },
    ascendant: 'sagittarius',
  },
  capricorn: {
    month: 'vaishakha',
    tithiNumbers: [4, 9, 14],
    weekday: 'tuesday',
    nakshatra: 'rohini',
    yoga: 'vaidhriti',
    karana: 'shakuni',
    prahar: 4,
    moonSigns: { male: 'leo', female: 'scorpio' },
    ascendant: 'aquarius',
  },
  aquarius: {
    month: 'chaitra',
    tithiNumbers: [3, 8, 13],
    weekday: 'thursday',
    nakshatra: 'ardra',
    yoga: 'ganda',
    karana: 'kimstughna',
    prahar: 3,
    moonSigns: { male: 'sagittarius', female: 'gemini' },
    ascendant: 'gemini',
  },
  pisces: {
    month: 'phalguna',
    tithiNumbers: [5, 10, 15],
    weekday: 'friday',
    nakshatra: 'ashlesha',
    yoga: 'vajra',
    karana: 'chatushpada',
    prahar: 4,
    moonSigns: { male: 'aquarius', female: 'aquarius' },
    ascendant: 'leo',
  },
};

export function getGhatak(moonSignIndex: number): Ghatak {
  return GHATAKS[getSign(moonSignIndex)];
}
