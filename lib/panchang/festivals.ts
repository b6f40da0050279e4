import { findSignIngresses } from '../astronomy/events';
import { fromJulianDay } from '../astronomy/julian-day';
import { findMoonrise } from '../astronomy/rise-set';
import type { GeoLocation } from '../geo/location';
import { getSign } from '../jyotish/zodiac';
import {
  ANNUAL_FESTIVALS,
  EKADASHI_NAMES,
  MONTHLY_VRATS,
  type AnnualFestivalKey,
  type EkadashiName,
  type MonthlyVratKey,
  type TithiObservance,
} from './festival-definitions';
import {
  FESTIVAL_RULES,
  findTithiOccurrence,
  getDayPartSpan,
  type DateReason,
  type DayPart,
} from './festival-rules';
import { toOptionalInstant } from './instant';
import {
  findLunation,
  findTithiSpan,
  getMonths,
  listLunations,
  type LunarMonth,
  type Lunation,
  type MonthSystem,
} from './lunar-month';
import { getLunarMonthName, getPaksha, LUNAR_MONTHS } from './names';
import { getParanaSpan } from './parana';
import {
  assertPanchangDate,
  createSolarCalendar,
  getCivilDate,
  type SolarCalendar,
} from './solar-day';
import { getTimeAtFraction, toInterval, type Interval, type Span } from './span';

/** No rule places a festival further than this from its tithi or sankranti. */
const SEARCH_MARGIN_DAYS = 3;
/** No part of a tithi is further than this from where uniform motion would put its middle. */
const MEAN_TITHI_ERROR_DAYS = 2;

export interface LunarFestival {
  calendar: 'lunar';
  key: AnnualFestivalKey | MonthlyVratKey;
  date: string;
  reason: DateReason;
  /** In the month system of the query. */
  month: LunarMonth;
  tithiIndex: number;
  tithi: Interval;
  /** The part of the day in which the rite is held. */
  rite: (Interval & { dayPart: DayPart }) | null;
  /** Set when Bhadra delays the rite. */
  bhadraEnd: Date | null;
  /** Set for a fast that ends at moonrise. */
  moonrise: Date | null;
  ekadashi: { name: EkadashiName; parana: Interval } | null;
}

export interface SolarFestival {
  calendar: 'solar';
  key: 'sankranti' | 'makarSankranti';
  date: string;
  reason: 'ingress' | 'ingressAfterSunset';
  signIndex: number;
  ingress: Date;
}

export type Festival = LunarFestival | SolarFestival;
export type FestivalKey = Festival['key'];

export interface DateRange {
  startDate: string;
  /** Inclusive. */
  endDate: string;
}

interface FestivalQuery extends GeoLocation, DateRange {
  /** Changes only the names of months, never a date. The default is purnimanta. */
  monthSystem?: MonthSystem;
}

const ANNUAL_KEYS = Object.keys(ANNUAL_FESTIVALS) as AnnualFestivalKey[];
const MONTHLY_KEYS = Object.keys(MONTHLY_VRATS) as MonthlyVratKey[];

/** Each key is the named yearly occurrence of the recurring observance that it maps to. */
const RECURRING_COUNTERPARTS: Partial<Record<FestivalKey, FestivalKey>> = {
  makarSankranti: 'sankranti',
  mahaShivaratri: 'masikShivaratri',
  karwaChauth: 'sankashtiChaturthi',
  sakatChauth: 'sankashtiChaturthi',
  buddhaPurnima: 'purnima',
  guruPurnima: 'purnima',
  kartikaPurnima: 'purnima',
  sharadPurnima: 'purnima',
  mauniAmavasya: 'amavasya',
  sarvaPitruAmavasya: 'amavasya',
};

/** True for a festival that comes once a year, false for a monthly vrat or sankranti. */
export function isAnnualFestival({ key }: Festival): boolean {
  return key !== 'sankranti' && !(key in MONTHLY_VRATS);
}

/** Drops each recurring observance that is listed on the same date under its yearly name. */
export function omitDuplicateObservances(festivals: Festival[]): Festival[] {
  return festivals.filter(
    ({ key, date }) =>
      !festivals.some((other) => other.date === date && RECURRING_COUNTERPARTS[other.key] === key),
  );
}

function isObservedInLunation(key: AnnualFestivalKey, lunation: Lunation): boolean {
  const { month, tithiIndex } = ANNUAL_FESTIVALS[key];
  const amantaIndex =
    (LUNAR_MONTHS.indexOf(month) + (getPaksha(tithiIndex) === 'krishna' ? 11 : 0)) % 12;
  const isInMonth =
    amantaIndex === lunation.index ||
    (lunation.isKshaya && amantaIndex === (lunation.index + 1) % 12);
  if (!isInMonth) return false;
  // Ganga Dussehra alone is kept in the adhika month when Jyeshtha occurs twice.
  if (key === 'gangaDussehra') return !findLunation(lunation.start - 1).isAdhika;
  return !lunation.isAdhika;
}

function getEkadashiName({ index, isAdhika }: LunarMonth, tithiIndex: number): EkadashiName {
  return EKADASHI_NAMES[isAdhika ? 'adhika' : getLunarMonthName(index)][getPaksha(tithiIndex)];
}

function createLunarFestival(
  key: LunarFestival['key'],
  { tithiIndex, rule }: TithiObservance,
  lunation: Lunation,
  calendar: SolarCalendar,
  monthSystem: MonthSystem,
): LunarFestival {
  const tithi = findTithiOccurrence(calendar, lunation, tithiIndex);
  const { day, reason, dayPart, bhadraEnd } = FESTIVAL_RULES[rule](tithi);
  const months = getMonths(lunation, tithiIndex);
  const riteSpan = dayPart ? getDayPartSpan(day, dayPart) : day;
  return {
    calendar: 'lunar',
    key,
    date: day.date,
    reason,
    month: months[monthSystem],
    tithiIndex,
    tithi: toInterval(tithi.span),
    rite: dayPart && dayPart !== 'daytime' ? { dayPart, ...toInterval(riteSpan) } : null,
    bhadraEnd:
      bhadraEnd !== undefined && bhadraEnd > riteSpan.start ? fromJulianDay(bhadraEnd) : null,
    moonrise:
      rule === 'moonrise'
        ? toOptionalInstant(findMoonrise(day.start, day.end, calendar.location))
        : null,
    ekadashi:
      key === 'ekadashi'
        ? {
            name: getEkadashiName(months.purnimanta, tithiIndex),
            parana: toInterval(
              getParanaSpan(calendar.getNextDay(day), findTithiSpan(lunation, tithiIndex + 1)),
            ),
          }
        : null,
  };
}

/** Tells, without finding the tithi, whether it can overlap `range`. */
function isTithiNear(lunation: Lunation, tithiIndex: number, range: Span): boolean {
  const meanTime = getTimeAtFraction(lunation, (tithiIndex + 0.5) / 30);
  return (
    range.start - MEAN_TITHI_ERROR_DAYS < meanTime && meanTime < range.end + MEAN_TITHI_ERROR_DAYS
  );
}

function listObservances(lunation: Lunation) {
  return [
    ...ANNUAL_KEYS.filter((key) => isObservedInLunation(key, lunation)).map((key) => ({
      key,
      observance: ANNUAL_FESTIVALS[key],
    })),
    ...MONTHLY_KEYS.flatMap((key) => MONTHLY_VRATS[key].map((observance) => ({ key, observance }))),
  ];
}

function listLunarFestivals(
  range: Span,
  calendar: SolarCalendar,
  monthSystem: MonthSystem,
): LunarFestival[] {
  return listLunations(range).flatMap((lunation) =>
    listObservances(lunation)
      .filter(({ observance }) => isTithiNear(lunation, observance.tithiIndex, range))
      .map(({ key, observance }) =>
        createLunarFestival(key, observance, lunation, calendar, monthSystem),
      ),
  );
}

function listSolarFestivals(range: Span, calendar: SolarCalendar): SolarFestival[] {
  return findSignIngresses('sun', range.start, range.end).flatMap(({ julianDayUt, signIndex }) => {
    const day = calendar.getDay(getCivilDate(julianDayUt, calendar.location.tzName));
    const isMakar = getSign(signIndex) === 'capricorn';
    const isDelayed = isMakar && julianDayUt >= day.night.start;
    const sankranti: SolarFestival = {
      calendar: 'solar',
      key: 'sankranti',
      date: isDelayed ? calendar.getNextDay(day).date : day.date,
      reason: isDelayed ? 'ingressAfterSunset' : 'ingress',
      signIndex,
      ingress: fromJulianDay(julianDayUt),
    };
    return isMakar ? [{ ...sankranti, key: 'makarSankranti' }, sankranti] : [sankranti];
  });
}

function compareFestivals(first: Festival, second: Festival): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return Number(isAnnualFestival(second)) - Number(isAnnualFestival(first));
}

/** Lists the festivals and vrats of a range by date, with annual festivals first on each date. */
export function listFestivalsInRange({
  startDate,
  endDate,
  monthSystem = 'purnimanta',
  ...location
}: FestivalQuery): Festival[] {
  assertPanchangDate(startDate);
  assertPanchangDate(endDate);
  const calendar = createSolarCalendar(location);
  const range = {
    start: calendar.getDay(startDate).start - SEARCH_MARGIN_DAYS,
    end: calendar.getDay(endDate).end + SEARCH_MARGIN_DAYS,
  };
  return [
    ...listLunarFestivals(range, calendar, monthSystem),
    ...listSolarFestivals(range, calendar),
  ]
    .filter(({ date }) => startDate <= date && date <= endDate)
    .sort(compareFestivals);
}

export function listFestivals({ year, ...location }: GeoLocation & { year: number }): Festival[] {
  return listFestivalsInRange({
    startDate: `${year}-01-01`,
    endDate: `${year}-12-31`,
    ...location,
  });
}
