import { getNakshatra, type Nakshatra } from '../jyotish/zodiac';
import { listLimbSpans, type Limb } from './limbs';
import type { MuhuratBlocker } from './muhurat-blockers';
import {
  getKarana,
  getNityaYoga,
  getPaksha,
  getTithi,
  getWeekday,
  type Karana,
  type NityaYoga,
  type Paksha,
  type Tithi,
  type Weekday,
} from './names';
import type { SolarDay } from './solar-day';
import { getDuration, intersectSpans, mergeSpans, type Span } from './span';

export const MUHURAT_EVENT_TYPES = ['wedding', 'grihaPravesh', 'vehicle', 'newStart'] as const;
export type MuhuratEventType = (typeof MUHURAT_EVENT_TYPES)[number];

const MIN_WINDOW_DAYS = 5 / (24 * 60);
/** As in Drik Panchang, a day's third tithi, nakshatra or yoga neither opens nor cuts a window. */
const JUDGED_PART_COUNT = 2;

interface MuhuratRule {
  blockers: readonly MuhuratBlocker[];
  excludedWeekdays: readonly Weekday[];
  nakshatras: readonly Nakshatra[];
  /** Padas count from 1. */
  excludedPadas?: Partial<Record<Nakshatra, number>>;
  /** Every tithi is allowed when this is absent. */
  tithis?: Record<Paksha, readonly Tithi[]>;
  excludedYogas?: readonly NityaYoga[];
  excludedKaranas?: readonly Karana[];
  isDaytimeOnly?: boolean;
  latestStartHoursAfterSunrise?: number;
}

const GRIHA_PRAVESH_TITHIS = [
  'dwitiya',
  'tritiya',
  'panchami',
  'saptami',
  'dashami',
  'ekadashi',
] as const;
const VEHICLE_TITHIS = [
  'tritiya',
  'panchami',
  'shashthi',
  'ashtami',
  'dashami',
  'ekadashi',
  'trayodashi',
] as const;
const NEW_START_TITHIS = [
  'pratipada',
  'dwitiya',
  'tritiya',
  'panchami',
  'shashthi',
  'saptami',
  'ashtami',
  'dashami',
  'ekadashi',
  'dwadashi',
  'trayodashi',
  'purnima',
] as const;

export const MUHURAT_RULES: Record<MuhuratEventType, MuhuratRule> = {
  wedding: {
    blockers: ['chaturmas', 'kharmas', 'adhika', 'venusAsta', 'jupiterAsta'],
    excludedWeekdays: [],
    nakshatras: [
      'rohini',
      'mrigashira',
      'magha',
      'uttaraPhalguni',
      'hasta',
      'swati',
      'anuradha',
      'mula',
      'uttaraAshadha',
      'uttaraBhadrapada',
      'revati',
    ],
    excludedPadas: { magha: 1, mula: 1, revati: 4 },
    excludedYogas: [
      'vishkambha',
      'atiganda',
      'shula',
      'ganda',
      'vyaghata',
      'vajra',
      'vyatipata',
      'parigha',
      'vaidhriti',
    ],
    excludedKaranas: ['vishti', 'shakuni', 'chatushpada', 'naga', 'kimstughna'],
  },
  grihaPravesh: {
    blockers: ['grihaPraveshMonth', 'adhika', 'venusAsta', 'jupiterAsta'],
    excludedWeekdays: ['sunday', 'tuesday'],
    nakshatras: [
      'rohini',
      'mrigashira',
      'uttaraPhalguni',
      'chitra',
      'anuradha',
      'uttaraAshadha',
      'uttaraBhadrapada',
      'revati',
    ],
    tithis: {
      shukla: [...GRIHA_PRAVESH_TITHIS, 'trayodashi'],
      krishna: [...GRIHA_PRAVESH_TITHIS, 'pratipada'],
    },
  },
  vehicle: {
    blockers: ['adhika', 'pitruPaksha'],
    excludedWeekdays: ['tuesday', 'saturday'],
    nakshatras: [
      'rohini',
      'mrigashira',
      'punarvasu',
      'pushya',
      'hasta',
      'chitra',
      'swati',
      'anuradha',
      'shravana',
      'dhanishtha',
      'shatabhisha',
      'revati',
    ],
    tithis: { shukla: [...VEHICLE_TITHIS, 'purnima'], krishna: [...VEHICLE_TITHIS, 'pratipada'] },
    latestStartHoursAfterSunrise: 15,
  },
  newStart: {
    blockers: ['adhika'],
    excludedWeekdays: ['tuesday'],
    nakshatras: [
      'rohini',
      'punarvasu',
      'pushya',
      'uttaraPhalguni',
      'hasta',
      'chitra',
      'anuradha',
      'uttaraAshadha',
      'shravana',
      'uttaraBhadrapada',
      'revati',
    ],
    tithis: { shukla: NEW_START_TITHIS, krishna: NEW_START_TITHIS },
    excludedYogas: ['vyatipata', 'vaidhriti'],
    excludedKaranas: ['vishti'],
    isDaytimeOnly: true,
  },
};

interface LimbFilter {
  limb: Limb;
  /** `order` is the position of the part among those of the day, from 0. */
  isAllowed: (index: number, order: number) => boolean;
}

function listLimbFilters(rule: MuhuratRule): LimbFilter[] {
  const { nakshatras, tithis, excludedYogas, excludedKaranas, excludedPadas } = rule;
  const filters: (LimbFilter | undefined)[] = [
    {
      limb: 'nakshatra',
      isAllowed: (index, order) =>
        order < JUDGED_PART_COUNT && nakshatras.includes(getNakshatra(index)),
    },
    tithis && {
      limb: 'tithi',
      isAllowed: (index, order) =>
        order < JUDGED_PART_COUNT && tithis[getPaksha(index)].includes(getTithi(index)),
    },
    excludedYogas && {
      limb: 'yoga',
      isAllowed: (index, order) =>
        order >= JUDGED_PART_COUNT || !excludedYogas.includes(getNityaYoga(index)),
    },
    excludedKaranas && {
      limb: 'karana',
      isAllowed: (index) => !excludedKaranas.includes(getKarana(index)),
    },
    excludedPadas && {
      limb: 'pada',
      isAllowed: (index) => excludedPadas[getNakshatra(Math.floor(index / 4))] !== (index % 4) + 1,
    },
  ];
  return filters.filter((filter) => filter !== undefined);
}

/** Returns the spans of `day` that pass `rule`. The caller tests `rule.blockers`. */
export function listAllowedSpans(rule: MuhuratRule, day: SolarDay): Span[] {
  if (rule.excludedWeekdays.includes(getWeekday(day.weekdayIndex))) return [];

  let spans: Span[] = [rule.isDaytimeOnly ? day.daytime : day];
  for (const { limb, isAllowed } of listLimbFilters(rule)) {
    const allowedParts = listLimbSpans(limb, day).filter(({ index }, order) =>
      isAllowed(index, order),
    );
    spans = intersectSpans(spans, mergeSpans(allowedParts));
    if (spans.length === 0) return [];
  }
  const latestStart = day.start + (rule.latestStartHoursAfterSunrise ?? Infinity) / 24;
  return spans.filter((span) => span.start <= latestStart && getDuration(span) >= MIN_WINDOW_DAYS);
}
